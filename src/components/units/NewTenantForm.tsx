import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { createTenantFormValues, hasTenant, newTenantFormSchema } from '../../domain/unit';
import type { UnitEntry } from '../../domain/unitEntry';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReplaceTenant } from '../../hooks/useReplaceTenant';
import { t } from '../../i18n/translate';
import { useDevice } from '../../providers/servicesContext';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { FormContent } from '../common/ScrollContent';

import { TenantFields } from './TenantFields';

interface NewTenantFormProps {
  unit: UnitEntry;
  header: ReactElement;
  onSaved: () => void;
}

export function NewTenantForm({ unit, header, onSaved }: NewTenantFormProps): ReactElement {
  const { system } = useDevice();
  const replaceTenant = useReplaceTenant(unit.id);
  const form = useForm({
    resolver: zodResolver(newTenantFormSchema),
    defaultValues: createTenantFormValues(null),
    mode: 'onTouched',
  });
  useDiscardGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (tenant) => {
      await replaceTenant(tenant);
      system.playHaptic('success');
      onSaved();
    }),
  );

  return (
    <Screen
      header={header}
      footer={
        <Button label={t('units.newTenant.save')} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      <FormContent>
        {hasTenant(unit) && (
          <Banner
            tone="primary"
            icon="account-switch"
            title={
              unit.tenantName === null
                ? t('units.newTenant.replacesDetails')
                : t('units.newTenant.replacesName', { name: unit.tenantName })
            }
            message={t('units.newTenant.replacesMessage')}
          />
        )}
        <FormProvider {...form}>
          <TenantFields />
        </FormProvider>
      </FormContent>
    </Screen>
  );
}
