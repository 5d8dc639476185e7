import { buildSignature } from '../../dev/builders';

import { createSignaturePath, getSignatureViewBox } from './signaturePath';

function buildStroke(...coordinates: [number, number][]) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

test.each([
  ['no points', buildStroke(), ''],
  ['one point as a dot', buildStroke([5, 6]), 'M5 6h0.1'],
  ['two points as a line', buildStroke([0, 0], [10, 20]), 'M0 0L10 20'],
  ['three points as a curve', buildStroke([0, 0], [10, 20], [30, 0]), 'M0 0Q10 20 20 10L30 0'],
])('draws %s', (_name, stroke, expectedPath) => {
  expect(createSignaturePath([stroke])).toBe(expectedPath);
});

test('starts a subpath for each stroke', () => {
  const strokes = [buildStroke([0, 0], [1, 1]), buildStroke([5, 5], [6, 6])];

  expect(createSignaturePath(strokes)).toBe('M0 0L1 1M5 5L6 6');
});

test('crops the view box to the strokes and a margin', () => {
  const signature = buildSignature({ strokes: [buildStroke([50, 40], [250, 160])] });

  expect(getSignatureViewBox(signature)).toBe('42 32 216 136');
});

test('gives a dot a view box of the minimum height', () => {
  const signature = buildSignature({ strokes: [buildStroke([100, 100])] });

  expect(getSignatureViewBox(signature)).toBe('92 60 16 80');
});

test('uses the whole canvas as the view box when there are no strokes', () => {
  expect(getSignatureViewBox(buildSignature({ strokes: [] }))).toBe('0 0 330 240');
});
