import { z } from 'zod';

import { t } from '../i18n/translate';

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

export const tenantSchema = z.object({
  tenantName: createOptionalTextSchema(),
  tenantEmail: optionalEmailSchema,
  additionalTenantEmails: createDefaultedSchema(z.array(emailSchema), []),
  tenantPhone: createOptionalTextSchema(),
});
export type Tenant = z.output<typeof tenantSchema>;

const unitLabelSchema = createRequiredTextSchema(t('validation.unitLabelRequired'));

export const unitSchema = tenantSchema.extend({
  id: idSchema,
  propertyId: idSchema,
  label: unitLabelSchema,
  tenantChangedAt: createOptionalSchema(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Unit = z.output<typeof unitSchema>;

export type UnitFields = Tenant & Pick<Unit, 'label'>;

const tenantFormSchema = tenantSchema.extend({
  // The form's field array holds objects, not strings. Blank entries are dropped.
  additionalTenantEmails: z
    .array(z.object({ email: optionalEmailSchema }))
    .transform((entries) => entries.flatMap(({ email }) => email ?? [])),
});
export type TenantFormInput = z.input<typeof tenantFormSchema>;

export const newTenantFormSchema = tenantFormSchema.extend({
  tenantName: createRequiredTextSchema(t('units.tenant.nameRequired')),
});

type UnitFormInput = TenantFormInput & Pick<Unit, 'label'>;

/** Two units of a property cannot have labels with the same normalized form. */
function normalizeUnitLabel(label: string): string {
  return label.trim().toLowerCase();
}

export function hasUnitWithLabel(units: readonly Pick<Unit, 'label'>[], label: string): boolean {
  return units.some((unit) => normalizeUnitLabel(unit.label) === normalizeUnitLabel(label));
}

/** `otherUnits` are the property's units, without the one that is being edited. */
export function createUnitFormSchema(
  otherUnits: readonly Unit[],
): z.ZodType<UnitFields, UnitFormInput> {
  return tenantFormSchema.extend({
    label: unitLabelSchema.refine(
      (label) => !hasUnitWithLabel(otherUnits, label),
      t('units.form.duplicateLabel'),
    ),
  });
}

export function createTenantFormValues(
  tenant: Tenant | null,
): TenantFormInput & { tenantName: string } {
  return {
    tenantName: tenant?.tenantName ?? '',
    tenantEmail: tenant?.tenantEmail ?? '',
    additionalTenantEmails: tenant?.additionalTenantEmails.map((email) => ({ email })) ?? [],
    tenantPhone: tenant?.tenantPhone ?? '',
  };
}

export function getTenantEmails(tenant: Tenant): string[] {
  const { tenantEmail, additionalTenantEmails } = tenant;
  return tenantEmail === null ? additionalTenantEmails : [tenantEmail, ...additionalTenantEmails];
}

export function hasTenant(tenant: Tenant): boolean {
  return (
    tenant.tenantName !== null || tenant.tenantPhone !== null || getTenantEmails(tenant).length > 0
  );
}
