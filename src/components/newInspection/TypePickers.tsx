import type { ReactElement } from 'react';

import { type CalendarDate, MONTHS_PER_YEAR } from '../../domain/dates';
import { suggestExpiryDates } from '../../domain/expirySuggestions';
import {
  INSPECTION_TYPES,
  type InspectionType,
  type StandardType,
} from '../../domain/inspectionType';
import type { Region } from '../../domain/region';
import { resolveTemplate } from '../../domain/template';
import { useStoredTemplates } from '../../hooks/useTemplates';
import { joinParts } from '../../i18n/format';
import { getTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { useToday } from '../../providers/todayContext';
import { RowCard } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { RadioRow } from '../common/Row';
import { TYPE_ICONS } from '../inspections/appearance';

export interface TypePickerProps {
  region: Region;
  value: InspectionType;
  onChange: (type: InspectionType) => void;
}

function describeUsualPeriod(
  region: Region,
  type: StandardType,
  today: CalendarDate,
): string | null {
  const basis = { region, type, customTypeName: null, previousExpiryDate: null };
  const [suggestion] = suggestExpiryDates(basis, today);
  if (!suggestion) return null;
  const { monthCount } = suggestion;
  return monthCount % MONTHS_PER_YEAR === 0
    ? t('newInspection.everyYears', { count: monthCount / MONTHS_PER_YEAR })
    : t('newInspection.everyMonths', { monthCount });
}

/** A row for each type, with the length of its checklist and its usual period. */
export function TypeRows({ region, value, onChange }: TypePickerProps): ReactElement {
  const today = useToday();
  const storedTemplates = useStoredTemplates().data;

  function describeType(type: InspectionType): string {
    if (type === 'custom') return t('newInspection.customDescription');
    const template = storedTemplates && resolveTemplate(storedTemplates, region, type);
    return joinParts([
      template && t('common.counts.check', { count: template.items.length }),
      describeUsualPeriod(region, type, today),
    ]);
  }

  return (
    <RowCard>
      {INSPECTION_TYPES.map((type) => (
        <RadioRow
          key={type}
          icon={TYPE_ICONS[type]}
          title={getTypeName(type, region)}
          subtitle={describeType(type)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </RowCard>
  );
}

export function TypeChips({ region, value, onChange }: TypePickerProps): ReactElement {
  return (
    <ChipGroup>
      {INSPECTION_TYPES.map((type) => (
        <Chip
          key={type}
          role="radio"
          label={getTypeName(type, region)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipGroup>
  );
}
