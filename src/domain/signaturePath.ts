import { type Drawing, type Point, roundCoordinate, type Stroke } from './signature';

/** In canvas units. Draw the path with no fill, and with round caps and joins. */
export const SIGNATURE_STROKE_WIDTH = 2.5;

const CROP_MARGIN = 8;
// Keeps a dot or a small mark from being enlarged to fill its frame.
const MIN_CROP_HEIGHT = 80;

function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Each point is the control point of a curve that ends midway to the next point. */
function createStrokePath([firstPoint, ...otherPoints]: Stroke): string {
  if (!firstPoint) return '';
  // Not every renderer draws the caps of a line of zero length.
  if (otherPoints.length === 0) return `M${formatPoint(firstPoint)}h0.1`;

  const segments = otherPoints.map((point, pointIndex) => {
    const nextPoint = otherPoints[pointIndex + 1];
    if (!nextPoint) return `L${formatPoint(point)}`;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(firstPoint)}${segments.join('')}`;
}

/** Returns the `d` attribute of the SVG path, for the pad, Inspection Detail and the report. */
export function createSignaturePath(strokes: readonly Stroke[]): string {
  return strokes.map(createStrokePath).join('');
}

/** Returns an SVG `viewBox` that is cropped to the strokes, whatever the size of the canvas. */
export function getSignatureViewBox({ strokes, canvasWidth, canvasHeight }: Drawing): string {
  const points = strokes.flat();
  if (points.length === 0) return `0 0 ${canvasWidth} ${canvasHeight}`;

  const left = points.reduce((min, { x }) => Math.min(min, x), Infinity) - CROP_MARGIN;
  const right = points.reduce((max, { x }) => Math.max(max, x), -Infinity) + CROP_MARGIN;
  const top = points.reduce((min, { y }) => Math.min(min, y), Infinity) - CROP_MARGIN;
  const bottom = points.reduce((max, { y }) => Math.max(max, y), -Infinity) + CROP_MARGIN;
  const height = Math.max(bottom - top, MIN_CROP_HEIGHT);
  return [left, (top + bottom - height) / 2, right - left, height].map(roundCoordinate).join(' ');
}
