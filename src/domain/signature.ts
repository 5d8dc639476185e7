import { z } from 'zod';

import { timestampSchema } from './fields';

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.output<typeof pointSchema>;
export type Stroke = Point[];

/** Coordinates are in canvas units. */
export const signatureSchema = z.object({
  strokes: z.array(z.array(pointSchema)),
  canvasWidth: z.number().positive(),
  canvasHeight: z.number().positive(),
  signedAt: timestampSchema,
});
export type Signature = z.output<typeof signatureSchema>;

/** A signature that has not been saved. */
export type Drawing = Omit<Signature, 'signedAt'>;

export interface Size {
  width: number;
  height: number;
}

/** One decimal is finer than a finger can draw, and keeps the stored JSON small. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Inverts SVG's default `viewBox` transform, which fits and centers the canvas in the pad. */
function toCanvasPoint(point: Point, padSize: Size, { canvasWidth, canvasHeight }: Drawing): Point {
  const scale = Math.min(padSize.width / canvasWidth, padSize.height / canvasHeight);
  const x = (point.x - padSize.width / 2) / scale + canvasWidth / 2;
  const y = (point.y - padSize.height / 2) / scale + canvasHeight / 2;
  return {
    x: roundCoordinate(Math.min(Math.max(x, 0), canvasWidth)),
    y: roundCoordinate(Math.min(Math.max(y, 0), canvasHeight)),
  };
}

/**
 * Appends a stroke that is given in the pad's coordinates. The first stroke sets the canvas to
 * `padSize`, so strokes drawn after a rotation line up with the earlier ones.
 */
export function addStroke(drawing: Drawing | null, stroke: Stroke, padSize: Size): Drawing {
  const base = drawing ?? { strokes: [], canvasWidth: padSize.width, canvasHeight: padSize.height };
  const canvasStroke = stroke.map((point) => toCanvasPoint(point, padSize, base));
  return { ...base, strokes: [...base.strokes, canvasStroke] };
}
