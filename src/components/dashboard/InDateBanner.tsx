import type { ReactElement } from 'react';

import type { ExpiryMonth } from '../../domain/upcomingExpiries';
import { formatDate } from '../../i18n/format';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Banner } from '../common/Banner';

function describeNextExpiry(months: ExpiryMonth[]): string | undefined {
  const [inspection] = months.flatMap((month) => month.inspections);
  if (!inspection?.expiryDate) return undefined;
  const { region } = inspection.property;
  return t('dashboard.inDate.message', {
    name: getInspectionName(inspection, region),
    target: getTargetName(inspection, ', '),
    date: formatDate(inspection.expiryDate, region),
  });
}

export function InDateBanner({ months }: { months: ExpiryMonth[] }): ReactElement {
  return (
    <Banner
      tone="success"
      icon="check-circle"
      title={t('dashboard.inDate.title')}
      message={describeNextExpiry(months)}
    />
  );
}
