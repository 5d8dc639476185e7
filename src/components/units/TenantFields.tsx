import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { TenantFormInput } from '../../domain/unit';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

// Autofill is off, because it would offer the landlord's own contact details.
const CONTACT_INPUT = { autoComplete: 'off', autoCorrect: false } as const;
const EMAIL_INPUT = { ...CONTACT_INPUT, inputMode: 'email', autoCapitalize: 'none' } as const;

/** The tenant's contact details. Needs a `FormProvider` whose values include `TenantFormInput`. */
export function TenantFields({ nameHint }: { nameHint?: string }): ReactElement {
  const { control } = useFormContext<TenantFormInput>();
  const jointEmails = useFieldArray({ control, name: 'additionalTenantEmails' });

  return (
    <Card>
      <FormTextField
        {...CONTACT_INPUT}
        control={control}
        name="tenantName"
        label={t('units.tenant.name')}
        hint={nameHint}
        autoCapitalize="words"
      />
      <FormTextField
        {...CONTACT_INPUT}
        control={control}
        name="tenantPhone"
        label={t('units.tenant.phone')}
        inputMode="tel"
      />
      <FormTextField
        {...EMAIL_INPUT}
        control={control}
        name="tenantEmail"
        label={t('units.tenant.email')}
        hint={t('units.tenant.emailHint')}
      />
      {jointEmails.fields.map(({ id }, emailIndex) => (
        <View key={id} style={styles.jointEmail}>
          <View style={styles.input}>
            <FormTextField
              {...EMAIL_INPUT}
              control={control}
              name={`additionalTenantEmails.${emailIndex}.email`}
              label={t('units.tenant.jointEmail', { number: emailIndex + 1 })}
            />
          </View>
          <View style={styles.removeButton}>
            <IconButton
              icon="minus-circle-outline"
              label={t('units.tenant.removeJointEmail', { number: emailIndex + 1 })}
              onPress={() => jointEmails.remove(emailIndex)}
            />
          </View>
        </View>
      ))}
      <Button
        variant="link"
        icon="plus"
        label={t('units.tenant.addJointEmail')}
        onPress={() => jointEmails.append({ email: '' })}
        style={styles.addButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  jointEmail: { flexDirection: 'row' },
  input: { flex: 1 },
  // Skips the field's label, so that the button is level with the input.
  removeButton: { marginTop: spacing.xl, marginRight: -spacing.sm },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm, marginLeft: -spacing.xs },
});
