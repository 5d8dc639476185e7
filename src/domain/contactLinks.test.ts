import { createEmailUrl, createPhoneUrl } from './contactLinks';

test.each([
  ['07700 900123', 'tel:07700900123'],
  ['+44 (0)7700 900123', 'tel:+447700900123'],
  ['(202) 555-0143', 'tel:2025550143'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});

test('escapes the characters of an email address that have a meaning in a URL', () => {
  expect(createEmailUrl('tom?cc=x&y@example.com')).toBe('mailto:tom%3Fcc%3Dx%26y@example.com');
});
