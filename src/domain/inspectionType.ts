import { z } from 'zod';

/** The types that have a checklist template. */
export const STANDARD_TYPES = ['gas', 'eicr', 'alarm', 'periodic'] as const;
export const standardTypeSchema = z.enum(STANDARD_TYPES);
export type StandardType = z.infer<typeof standardTypeSchema>;

export const INSPECTION_TYPES = [...STANDARD_TYPES, 'custom'] as const;
export const inspectionTypeSchema = z.enum(INSPECTION_TYPES);
export type InspectionType = z.infer<typeof inspectionTypeSchema>;
