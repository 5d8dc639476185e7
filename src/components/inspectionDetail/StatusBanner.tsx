import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { InspectionEntry, Portfolio } from '../../domain/portfolio';
import { listHistory } from '../../domain/renewalChain';
import { getRepairDueDate } from '../../domain/repair';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { Banner } from '../common/Banner';

interface StatusBannerProps {
  inspection: InspectionEntry;
  portfolio: Portfolio;
}

/** Explains a status that the expiry date does not: renewed, no longer needed, or failed. */
export function StatusBanner({ inspection, portfolio }: StatusBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const { renewedDate, archivedAt, status } = inspection;
  const { region } = inspection.property;

  function openLatestRecord(): void {
    const latest = listHistory(portfolio, inspection)
      .filter(({ state }) => state === 'complete')
      .at(-1);
    if (latest)
      navigation.dispatch(StackActions.push('InspectionDetail', { inspectionId: latest.id }));
  }

  if (renewedDate !== null) {
    return (
      <Banner
        tone="primary"
        icon="history"
        title={t('labels.renewed', { date: formatDate(renewedDate, region) })}
        message={t('renewal.history.renewedMessage')}
        action={{ label: t('renewal.history.openLatest'), onPress: openLatestRecord }}
      />
    );
  }
  if (archivedAt !== null) {
    return (
      <Banner
        tone="primary"
        icon="archive-outline"
        title={t('renewal.archive.bannerTitle')}
        message={t('renewal.archive.bannerMessage', { date: formatDate(archivedAt, region) })}
      />
    );
  }
  if (status !== 'failed') return null;

  const repairDueDate = getRepairDueDate(inspection);
  const title =
    repairDueDate === null
      ? t('renewal.repair.needed')
      : t('labels.repairsDue', { date: formatDate(repairDueDate, region) });
  return (
    <Banner
      tone="danger"
      icon="wrench-outline"
      title={title}
      message={t('renewal.repair.neededMessage')}
    />
  );
}
