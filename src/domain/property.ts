import { z } from 'zod';

import { t } from '../i18n/translate';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  timestampSchema,
} from './fields';
import { type StandardType, standardTypeSchema } from './inspectionType';
import { type Region, regionSchema } from './region';

export const DEFAULT_REQUIRED_TYPES: Record<Region, StandardType[]> = {
  UK: ['gas', 'eicr', 'alarm'],
  US: ['alarm'],
};

export const propertyFormSchema = z.object({
  name: createRequiredTextSchema(t('validation.propertyNameRequired')),
  addressLine1: createOptionalTextSchema(),
  addressLine2: createOptionalTextSchema(),
  city: createOptionalTextSchema(),
  postcode: createOptionalTextSchema(),
  region: regionSchema,
  requiredTypes: z.array(standardTypeSchema),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
export type PropertyFormInput = z.input<typeof propertyFormSchema>;
export type PropertyFields = z.output<typeof propertyFormSchema>;

export const propertySchema = propertyFormSchema
  .extend({
    id: idSchema,
    requiredTypes: propertyFormSchema.shape.requiredTypes.nullish(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .transform((property) => ({
    ...property,
    requiredTypes: property.requiredTypes ?? DEFAULT_REQUIRED_TYPES[property.region],
  }));
export type Property = z.output<typeof propertySchema>;
