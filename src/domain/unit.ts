import { z } from 'zod';

import {
  createDefaultedSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  optionalEmailSchema,
  timestampSchema,
} from './fields';
import { t } from '../i18n/translate';

export const tenantSchema = z.object({
  tenantName: createOptionalTextSchema(),
  tenantEmail: optionalEmailSchema,
  additionalTenantEmails: createDefaultedSchema(z.array(emailSchema), []),
  tenantPhone: createOptionalTextSchema(),
});
export type Tenant = z.output<typeof tenantSchema>;

export const unitSchema = tenantSchema.extend({
  id: idSchema,
  propertyId: idSchema,
  label: createRequiredTextSchema(t('validation.unitLabelRequired')),
  tenantChangedAt: createOptionalSchema(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Unit = z.output<typeof unitSchema>;

export function getTenantEmails(tenant: Tenant): string[] {
  const { tenantEmail, additionalTenantEmails } = tenant;
  return tenantEmail === null ? additionalTenantEmails : [tenantEmail, ...additionalTenantEmails];
}

export function hasTenant(tenant: Tenant): boolean {
  return (
    tenant.tenantName !== null || tenant.tenantPhone !== null || getTenantEmails(tenant).length > 0
  );
}
