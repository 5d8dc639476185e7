import type { ReactElement } from 'react';

import type { InspectionFilters, StatusFilter } from '../../domain/inspectionFilters';
import { INSPECTION_TYPES, type InspectionType } from '../../domain/inspectionType';
import type { Property } from '../../domain/property';
import { REGIONS } from '../../domain/region';
import type { InspectionStatus } from '../../domain/status';
import { getTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { Choice } from '../../providers/dialogsContext';
import { ChipGroup } from '../common/Chip';

import { FilterChip } from './FilterChip';

const STATUSES: InspectionStatus[] = [
  'overdue',
  'expiring',
  'failed',
  'draft',
  'valid',
  'no_expiry',
  'superseded',
  'archived',
];

function listStatusChoices(): Choice<StatusFilter>[] {
  return [
    { value: 'all', label: t('inspectionList.status.all') },
    { value: 'attention', label: t('inspectionList.status.attention') },
    ...STATUSES.map((status) => ({ value: status, label: t(`labels.status.${status}`) })),
  ];
}

/** With properties in both regions, a type shows both of its names: "EICR / Electrical". */
function listTypeChoices(properties: readonly Property[]): Choice<InspectionType | 'all'>[] {
  const regions = REGIONS.filter((region) =>
    properties.some((property) => property.region === region),
  );
  return [
    { value: 'all', label: t('inspectionList.type.all') },
    ...INSPECTION_TYPES.map((type) => ({
      value: type,
      label: [...new Set(regions.map((region) => getTypeName(type, region)))].join(' / '),
    })),
  ];
}

function listPropertyChoices(properties: readonly Property[]): Choice<string | null>[] {
  return [
    { value: null, label: t('inspectionList.property.all') },
    ...properties.map((property) => ({ value: property.id, label: property.name })),
  ];
}

interface FilterBarProps {
  filters: InspectionFilters;
  properties: readonly Property[];
  onChange: (filters: InspectionFilters) => void;
}

export function FilterBar({ filters, properties, onChange }: FilterBarProps): ReactElement {
  return (
    <ChipGroup>
      <FilterChip
        name={t('inspectionList.status.name')}
        choices={listStatusChoices()}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterChip
        name={t('inspectionList.type.name')}
        choices={listTypeChoices(properties)}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <FilterChip
        name={t('inspectionList.property.name')}
        choices={listPropertyChoices(properties)}
        value={filters.propertyId}
        onChange={(propertyId) => onChange({ ...filters, propertyId })}
      />
    </ChipGroup>
  );
}
