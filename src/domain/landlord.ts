import { z } from 'zod';

import { createOptionalTextSchema, optionalEmailSchema } from './fields';

const MAX_ADDRESS_LENGTH = 500;

export const landlordSchema = z.object({
  name: createOptionalTextSchema(),
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  phone: createOptionalTextSchema(),
  email: optionalEmailSchema,
});
export type Landlord = z.output<typeof landlordSchema>;

export const EMPTY_LANDLORD: Landlord = { name: null, address: null, phone: null, email: null };
