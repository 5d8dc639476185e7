import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { FormContent } from '../../components/common/ScrollContent';
import { TenantFields } from '../../components/units/TenantFields';
import type { PropertyEntry } from '../../domain/portfolio';
import {
  createTenantFormValues,
  createUnitFormSchema,
  hasTenant,
  type Unit,
} from '../../domain/unit';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useSaveUnit } from '../../hooks/useSaveUnit';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../providers/dialogsContext';
import { useDevice } from '../../providers/servicesContext';

interface UnitEditorProps {
  title: string;
  property: PropertyEntry;
  unit: Unit | null;
}

function UnitEditor({ title, property, unit }: UnitEditorProps): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { system } = useDevice();
  const saveUnit = useSaveUnit();
  const otherUnits = property.units.filter(({ id }) => id !== unit?.id);
  const form = useForm({
    resolver: zodResolver(createUnitFormSchema(otherUnits)),
    defaultValues: { label: unit?.label ?? '', ...createTenantFormValues(unit) },
    mode: 'onTouched',
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (fields) => {
      await saveUnit({ id: unit?.id ?? system.createId(), propertyId: property.id, fields });
      allowLeaving();
      navigation.goBack();
      dialogs.showSuccess(t('units.form.saved'));
    }),
  );

  return (
    <Screen
      header={<StackHeader isForm title={title} subtitle={property.name} />}
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <FormContent>
        <Card>
          <FormTextField
            control={form.control}
            name="label"
            label={t('units.form.label')}
            placeholder={t('units.form.labelPlaceholder')}
            autoCapitalize="words"
          />
        </Card>
        <FormProvider {...form}>
          <TenantFields
            nameHint={unit && hasTenant(unit) ? t('units.form.tenantChangeHint') : undefined}
          />
        </FormProvider>
      </FormContent>
    </Screen>
  );
}

export function UnitFormScreen({ route }: RootScreenProps<'UnitForm'>): ReactElement {
  const { propertyId, unitId } = route.params;
  const query = usePortfolio();
  const property = query.data?.propertiesById.get(propertyId);
  const unit = unitId === undefined ? null : query.data?.unitsById.get(unitId);
  const title = unitId === undefined ? t('units.form.addTitle') : t('units.form.editTitle');

  if (!property || unit === undefined) return <FallbackScreen title={title} query={query} />;
  return <UnitEditor title={title} property={property} unit={unit} />;
}
