import type { ReactElement } from 'react';

import type { InspectionSubject } from '../../domain/inspection';
import type { PropertyEntry } from '../../domain/portfolio';
import { t } from '../../i18n/translate';
import { RowCard } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { FieldError } from '../common/Field';
import { SwitchRow } from '../common/Row';
import { Section } from '../common/Section';

interface SubjectFieldProps {
  value: InspectionSubject;
  onChange: (subject: InspectionSubject) => void;
}

interface PropertyFieldProps extends SubjectFieldProps {
  properties: readonly PropertyEntry[];
  error?: string;
}

export function PropertyField({
  properties,
  value,
  onChange,
  error,
}: PropertyFieldProps): ReactElement {
  function selectProperty(propertyId: string): void {
    if (propertyId === value.propertyId) return;
    onChange({ ...value, propertyId, unitId: null, isCommonAreaOnly: false });
  }

  return (
    <Section title={t('newInspection.property')}>
      {error !== undefined && <FieldError message={error} />}
      <ChipGroup>
        {properties.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === value.propertyId}
            onPress={() => selectProperty(id)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

interface UnitFieldProps extends SubjectFieldProps {
  property: PropertyEntry;
}

/** The whole property or one unit. Renders nothing for a property without units. */
export function UnitField({ property, value, onChange }: UnitFieldProps): ReactElement | null {
  const { units } = property;
  if (units.length === 0) return null;

  const targets = [{ id: null, label: t('labels.wholeProperty') }, ...units];
  return (
    <Section title={t('newInspection.where')}>
      <ChipGroup>
        {targets.map(({ id, label }) => (
          <Chip
            key={id ?? property.id}
            role="radio"
            label={label}
            isSelected={id === value.unitId}
            onPress={() =>
              onChange({
                ...value,
                unitId: id,
                isCommonAreaOnly: id === null && value.isCommonAreaOnly,
              })
            }
          />
        ))}
      </ChipGroup>
      {value.unitId === null && units.length > 1 && (
        <RowCard>
          <SwitchRow
            title={t('newInspection.commonAreasOnly')}
            subtitle={t('newInspection.commonAreasHint')}
            value={value.isCommonAreaOnly}
            onChange={(isCommonAreaOnly) => onChange({ ...value, isCommonAreaOnly })}
          />
        </RowCard>
      )}
    </Section>
  );
}
