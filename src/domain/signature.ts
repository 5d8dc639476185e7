import { z } from 'zod';

import { timestampSchema } from './fields';

/** Coordinates are in canvas units. */
export const signatureSchema = z.object({
  strokes: z.array(z.array(z.object({ x: z.number(), y: z.number() }))),
  canvasWidth: z.number().positive(),
  canvasHeight: z.number().positive(),
  signedAt: timestampSchema,
});
export type Signature = z.output<typeof signatureSchema>;
