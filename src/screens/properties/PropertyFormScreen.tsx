import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { FormContent } from '../../components/common/ScrollContent';
import { PropertyForm } from '../../components/properties/PropertyForm';
import {
  DEFAULT_REQUIRED_TYPES,
  type Property,
  type PropertyFormInput,
  propertyFormSchema,
} from '../../domain/property';
import type { Region } from '../../domain/region';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useSaveProperty } from '../../hooks/useSaveProperty';
import { useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../providers/dialogsContext';
import { useDevice } from '../../providers/servicesContext';

function createFormValues(property: Property | null, defaultRegion: Region): PropertyFormInput {
  return {
    name: property?.name ?? '',
    addressLine1: property?.addressLine1 ?? '',
    addressLine2: property?.addressLine2 ?? '',
    city: property?.city ?? '',
    postcode: property?.postcode ?? '',
    region: property?.region ?? defaultRegion,
    requiredTypes: property?.requiredTypes ?? DEFAULT_REQUIRED_TYPES[defaultRegion],
    notes: property?.notes ?? '',
  };
}

function PropertyEditor({ property }: { property: Property | null }): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { system } = useDevice();
  const { region } = useSettings();
  const saveProperty = useSaveProperty();
  const form = useForm({
    resolver: zodResolver(propertyFormSchema),
    defaultValues: createFormValues(property, region),
    mode: 'onTouched',
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const save = useAction(
    form.handleSubmit(async (fields) => {
      const propertyId = property?.id ?? system.createId();
      await saveProperty({ id: propertyId, fields });
      allowLeaving();
      navigation.dispatch(
        property ? StackActions.pop() : StackActions.replace('PropertyDetail', { propertyId }),
      );
      dialogs.showSuccess(t('propertyForm.saved'));
    }),
  );

  const title = property ? t('propertyForm.editTitle') : t('propertyForm.addTitle');
  return (
    <Screen
      header={<StackHeader isForm title={title} subtitle={property?.name} />}
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <FormContent>
        <PropertyForm form={form} />
      </FormContent>
    </Screen>
  );
}

export function PropertyFormScreen({ route }: RootScreenProps<'PropertyForm'>): ReactElement {
  const query = usePortfolio();
  if (!route.params) return <PropertyEditor property={null} />;

  const property = query.data?.propertiesById.get(route.params.propertyId);
  if (!property) return <FallbackScreen title={t('propertyForm.editTitle')} query={query} />;
  return <PropertyEditor property={property} />;
}
