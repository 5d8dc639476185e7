import { type ReactElement, useMemo } from 'react';

import { BackupReminderRow } from '../../components/backup/BackupReminderRow';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { CountTiles } from '../../components/dashboard/CountTiles';
import { DashboardHeader } from '../../components/dashboard/DashboardHeader';
import { ExpiryChart } from '../../components/dashboard/ExpiryChart';
import { FirstInspectionPrompt, FirstPropertyPrompt } from '../../components/dashboard/FirstSteps';
import { InDateBanner } from '../../components/dashboard/InDateBanner';
import { TaskSections } from '../../components/dashboard/TaskSections';
import { createDashboardSummary } from '../../domain/dashboard';
import { usePortfolio } from '../../hooks/usePortfolio';
import { getHeadline } from '../../i18n/describeDashboard';
import { t } from '../../i18n/translate';

export function DashboardScreen(): ReactElement {
  const query = usePortfolio();
  const portfolio = query.data;
  const summary = useMemo(() => portfolio && createDashboardSummary(portfolio), [portfolio]);

  if (!portfolio || !summary) {
    return (
      <Screen header={<DashboardHeader title={t('common.appName')} />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen header={<DashboardHeader title={getHeadline(summary)} />}>
      <ScrollContent>
        <CountTiles counts={summary.tileCounts} />
        {!summary.hasProperties && <FirstPropertyPrompt />}
        {summary.hasProperties && !summary.hasInspections && <FirstInspectionPrompt />}
        {summary.isEverythingInDate && <InDateBanner months={summary.expiryMonths} />}
        <TaskSections summary={summary} />
        <ExpiryChart months={summary.expiryMonths} />
        <BackupReminderRow portfolio={portfolio} />
      </ScrollContent>
    </Screen>
  );
}
