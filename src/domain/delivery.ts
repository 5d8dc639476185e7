import { z } from 'zod';

import {
  calendarDateSchema,
  createDefaultedSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from './fields';

export const DELIVERY_METHODS = ['email', 'hand', 'post', 'displayed'] as const;

/** A tenant's copy. The unit label and the recipients are copied as they were on that day. */
export const deliverySchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  /** Null once the unit has been deleted. */
  unitId: createOptionalSchema(idSchema),
  unitLabel: createOptionalTextSchema(),
  deliveredDate: calendarDateSchema,
  method: z.enum(DELIVERY_METHODS),
  recipientName: createOptionalTextSchema(),
  recipientEmails: createDefaultedSchema(z.array(emailSchema), []),
  createdAt: timestampSchema,
});
export type Delivery = z.output<typeof deliverySchema>;
