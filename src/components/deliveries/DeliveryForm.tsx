import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { DELIVERY_METHODS, type DeliveryFields } from '../../domain/delivery';
import type { Region } from '../../domain/region';
import type { Unit } from '../../domain/unit';
import { getDeliveryMethodName } from '../../i18n/describeTenantCopies';
import { t } from '../../i18n/translate';
import { Card, RowCard } from '../common/Card';
import { DateField } from '../common/DateField';
import { FieldError } from '../common/Field';
import { RadioRow, SwitchRow } from '../common/Row';
import { Section } from '../common/Section';

import { METHOD_ICONS } from './appearance';

interface DeliveryFormProps {
  control: Control<DeliveryFields>;
  units: readonly Unit[];
  region: Region;
}

export function DeliveryForm({ control, units, region }: DeliveryFormProps): ReactElement {
  const date = useController({ control, name: 'deliveredDate' });
  const method = useController({ control, name: 'method' });
  const unitIds = useController({ control, name: 'unitIds' });
  const unitError = unitIds.fieldState.error?.message;

  function toggleUnit(unitId: string): void {
    const { value, onChange } = unitIds.field;
    onChange(value.includes(unitId) ? value.filter((id) => id !== unitId) : [...value, unitId]);
  }

  return (
    <>
      <Card>
        <DateField
          label={t('deliveries.form.date')}
          region={region}
          value={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
      </Card>
      <Section title={t('deliveries.form.units')}>
        {unitError !== undefined && <FieldError message={unitError} />}
        <RowCard>
          {units.map((unit) => (
            <SwitchRow
              key={unit.id}
              title={unit.label}
              subtitle={unit.tenantName}
              value={unitIds.field.value.includes(unit.id)}
              onChange={() => toggleUnit(unit.id)}
            />
          ))}
        </RowCard>
      </Section>
      <Section title={t('deliveries.form.method')}>
        <RowCard>
          {DELIVERY_METHODS.map((option) => (
            <RadioRow
              key={option}
              icon={METHOD_ICONS[option]}
              title={getDeliveryMethodName(option, region)}
              isSelected={option === method.field.value}
              onPress={() => method.field.onChange(option)}
            />
          ))}
        </RowCard>
      </Section>
    </>
  );
}
