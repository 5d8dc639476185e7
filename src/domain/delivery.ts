import { z } from 'zod';

import { t } from '../i18n/translate';

import { type CalendarDate, compareDates } from './dates';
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

export interface DeliveryFields extends Pick<Delivery, 'deliveredDate' | 'method'> {
  unitIds: string[];
}

export function createDeliveryFormSchema(
  inspectionDate: CalendarDate,
  today: CalendarDate,
): z.ZodType<DeliveryFields, DeliveryFields> {
  return z.object({
    deliveredDate: calendarDateSchema
      .refine((date) => date <= today, t('deliveries.form.dateInFuture'))
      .refine((date) => date >= inspectionDate, t('deliveries.form.dateBeforeInspection')),
    method: deliverySchema.shape.method,
    unitIds: z.array(idSchema).min(1, t('deliveries.form.unitRequired')),
  });
}

export function compareLatestFirst(first: Delivery, second: Delivery): number {
  return (
    compareDates(second.deliveredDate, first.deliveredDate) ||
    compareDates(second.createdAt, first.createdAt)
  );
}
