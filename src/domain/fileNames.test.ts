import { createFileName, reserveUniqueFileName } from './fileNames';

test.each([
  ['Flat 1/2 [rear]', 'Flat 1 2 rear.pdf'],
  ['../../secret', 'secret.pdf'],
  ['Siân; Łódź, 北京', 'Siân; Łódź, 北京.pdf'],
  ['a\nb|c: 100%?', 'a b c 100.pdf'],
  ['///', 'Certday.pdf'],
])('turns %j into %j', (text, expectedName) => {
  expect(createFileName([text], 'pdf')).toBe(expectedName);
});

test('keeps a name of long multi-byte parts within 255 bytes', () => {
  const part = '🏠'.repeat(200);

  expect(Buffer.byteLength(createFileName([part, part, part], 'pdf'))).toBeLessThanOrEqual(255);
});

test('numbers names that differ only in case', () => {
  const usedNames = new Set();

  const names = ['Gas.pdf', 'gas.pdf', 'Gas.pdf'].map((name) =>
    reserveUniqueFileName(name, usedNames),
  );

  expect(names).toEqual(['Gas.pdf', 'gas (2).pdf', 'Gas (3).pdf']);
});
