import { addStroke } from './signature';

const PORTRAIT_PAD = { width: 300, height: 200 };
const drawing = { strokes: [[{ x: 10, y: 20 }]], canvasWidth: 300, canvasHeight: 200 };

test('takes the canvas size from the pad at the first stroke', () => {
  expect(addStroke(null, [{ x: 10, y: 20 }], PORTRAIT_PAD)).toEqual(drawing);
});

test('keeps the canvas and its earlier strokes when the pad is resized', () => {
  const result = addStroke(drawing, [{ x: 300, y: 100 }], { width: 600, height: 200 });

  expect(result).toEqual({ ...drawing, strokes: [[{ x: 10, y: 20 }], [{ x: 150, y: 100 }]] });
});

test.each([
  ['wider', { width: 600, height: 200 }, { x: 160, y: 20 }],
  ['taller', { width: 300, height: 400 }, { x: 10, y: 120 }],
  ['half-size', { width: 150, height: 100 }, { x: 5, y: 10 }],
])('maps a point on a %s pad to the canvas', (_name, padSize, point) => {
  expect(addStroke(drawing, [point], padSize).strokes[1]).toEqual([{ x: 10, y: 20 }]);
});

test('clamps a point outside the pad to the edge of the canvas', () => {
  expect(addStroke(null, [{ x: -30, y: 260 }], PORTRAIT_PAD).strokes).toEqual([[{ x: 0, y: 200 }]]);
});

test('rounds coordinates to one decimal', () => {
  const { strokes } = addStroke(null, [{ x: 10.3333, y: 20.6667 }], PORTRAIT_PAD);

  expect(strokes).toEqual([[{ x: 10.3, y: 20.7 }]]);
});
