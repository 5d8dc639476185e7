import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { FormContent } from '../../components/common/ScrollContent';
import { DeliveryForm } from '../../components/deliveries/DeliveryForm';
import type { CalendarDate } from '../../domain/dates';
import { createDeliveryFormSchema, type DeliveryFields } from '../../domain/delivery';
import type { InspectionEntry, Portfolio } from '../../domain/portfolio';
import { isBeforeTenantChange, listRecipientUnits } from '../../domain/tenantCopies';
import type { Unit } from '../../domain/unit';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useWrite } from '../../hooks/useWrite';
import { describeSubject } from '../../i18n/describeTenantCopies';
import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../providers/dialogsContext';
import { logDeliveries } from '../../services/deliveries';

interface DeliveryEditorProps {
  inspection: InspectionEntry;
  portfolio: Portfolio;
  initialUnitId?: string;
}

function DeliveryEditor({
  inspection,
  portfolio,
  initialUnitId,
}: DeliveryEditorProps): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const writeDeliveries = useWrite(logDeliveries);
  const units = listRecipientUnits(inspection, portfolio);
  // The log is evidence, so among several units the user chooses each one.
  const initialUnits = units.filter(({ id }) => units.length === 1 || id === initialUnitId);
  const form = useForm<DeliveryFields>({
    resolver: zodResolver(createDeliveryFormSchema(inspection.inspectionDate, portfolio.today)),
    defaultValues: {
      deliveredDate: portfolio.today,
      method: 'hand',
      unitIds: initialUnits.map(({ id }) => id),
    },
    mode: 'onChange',
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  async function confirmRecipients(
    deliveredDate: CalendarDate,
    chosenUnits: Unit[],
  ): Promise<boolean> {
    const changedUnits = chosenUnits.filter((unit) => isBeforeTenantChange(deliveredDate, unit));
    if (changedUnits.length === 0) return true;
    const names = formatList(changedUnits.map((unit) => unit.tenantName ?? unit.label));
    return dialogs.confirm({
      title: t('deliveries.beforeTenantChange.title', { names }),
      message: t('deliveries.beforeTenantChange.message'),
      confirmLabel: t('deliveries.beforeTenantChange.confirm'),
    });
  }

  async function saveDeliveries({ unitIds, ...fields }: DeliveryFields): Promise<void> {
    const chosenUnits = units.filter(({ id }) => unitIds.includes(id));
    if (!(await confirmRecipients(fields.deliveredDate, chosenUnits))) return;
    await writeDeliveries({ ...fields, inspectionIds: [inspection.id], units: chosenUnits });
    allowLeaving();
    navigation.goBack();
    dialogs.showSuccess(t('deliveries.recorded', { count: unitIds.length }));
  }

  // Both fields that can be invalid are at the top.
  const save = useAction(() =>
    form.handleSubmit(saveDeliveries, () => scrollRef.current?.scrollTo({ y: 0 }))(),
  );

  return (
    <Screen
      header={
        <StackHeader isForm title={t('deliveries.record')} subtitle={describeSubject(inspection)} />
      }
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <FormContent ref={scrollRef}>
        <DeliveryForm control={form.control} units={units} region={inspection.property.region} />
      </FormContent>
    </Screen>
  );
}

export function DeliveryFormScreen({ route }: RootScreenProps<'DeliveryForm'>): ReactElement {
  const { inspectionId, unitId } = route.params;
  const query = usePortfolio();
  const portfolio = query.data;
  const inspection = portfolio?.inspectionsById.get(inspectionId);
  if (!portfolio || !inspection) {
    return <FallbackScreen title={t('deliveries.record')} query={query} />;
  }
  return <DeliveryEditor inspection={inspection} portfolio={portfolio} initialUnitId={unitId} />;
}
