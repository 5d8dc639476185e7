import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { DELIVERY_METHODS, type DeliveryFields } from '../../domain/delivery';
import type { Region } from '../../domain/region';
import type { Unit } from '../../domain/unit';
import { getDeliveryMethodName } from '../../i18n/describeTenantCopies';
import { joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { Card } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';

interface DeliveryFormProps {
  control: Control<DeliveryFields>;
  units: readonly Unit[];
  region: Region;
}

export function DeliveryForm({ control, units, region }: DeliveryFormProps): ReactElement {
  const date = useController({ control, name: 'deliveredDate' });
  const method = useController({ control, name: 'method' });
  const unitIds = useController({ control, name: 'unitIds' });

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
        <Field label={t('deliveries.form.method')}>
          <ChipGroup>
            {DELIVERY_METHODS.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={getDeliveryMethodName(option, region)}
                isSelected={option === method.field.value}
                onPress={() => method.field.onChange(option)}
              />
            ))}
          </ChipGroup>
        </Field>
      </Card>
      <Card>
        <Field label={t('deliveries.form.units')} error={unitIds.fieldState.error?.message}>
          <ChipGroup>
            {units.map((unit) => (
              <Chip
                key={unit.id}
                role="checkbox"
                label={joinParts([unit.label, unit.tenantName])}
                isSelected={unitIds.field.value.includes(unit.id)}
                onPress={() => toggleUnit(unit.id)}
              />
            ))}
          </ChipGroup>
        </Field>
      </Card>
    </>
  );
}
