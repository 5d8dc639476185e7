import type { PropertyMissingRecords } from '../domain/coverage';
import type { DashboardSummary } from '../domain/dashboard';
import { STANDARD_TYPES } from '../domain/inspectionType';

import { summarizeUnits } from './describeTenantCopies';
import { getTypeName } from './names';
import { t } from './translate';

/** The Dashboard's title: the most urgent thing that is true. */
export function getHeadline(summary: DashboardSummary): string {
  const attentionCount = summary.attentionInspections.length;
  const missingCount = summary.missingRecords.flatMap(({ records }) => records).length;
  const dueCopyCount = summary.dueCopies.length;

  if (!summary.hasProperties) return t('dashboard.headline.welcome');
  if (!summary.hasInspections) return t('dashboard.headline.noInspections');
  if (attentionCount > 0) return t('dashboard.headline.attention', { count: attentionCount });
  if (missingCount > 0) return t('dashboard.headline.missing', { count: missingCount });
  if (dueCopyCount > 0) return t('dashboard.headline.copies', { count: dueCopyCount });
  return summary.isEverythingInDate
    ? t('dashboard.headline.inDate')
    : t('dashboard.headline.noCurrentRecords');
}

/** One line for each missing type: "EICR: Flat 1 and Flat 2", "EICR: 5 units", or "EICR". */
export function describeMissingRecords({ property, records }: PropertyMissingRecords): string[] {
  const missingTypes = STANDARD_TYPES.filter((type) =>
    records.some((record) => record.type === type),
  );
  return missingTypes.map((type) => {
    const typeName = getTypeName(type, property.region);
    if (property.units.length <= 1) return typeName;

    const units = records
      .filter((record) => record.type === type)
      .flatMap(({ unit }) => unit ?? []);
    return t('dashboard.missing.typeInUnits', { type: typeName, units: summarizeUnits(units) });
  });
}
