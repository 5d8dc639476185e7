import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { GroupedList } from '../../components/common/GroupedList';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { InspectionRow } from '../../components/inspections/InspectionRow';
import { countExpiries, listExpiryMonths } from '../../domain/upcomingExpiries';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';

export function UpcomingScreen(): ReactElement {
  const navigation = useNavigation();
  const { region } = useSettings();
  const query = usePortfolio();
  const months = useMemo(() => query.data && listExpiryMonths(query.data), [query.data]);
  const title = t('dashboard.upcoming.title');
  if (!months) return <FallbackScreen title={title} query={query} />;

  const expiryCount = countExpiries(months);
  if (expiryCount === 0) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <ScrollContent>
          <EmptyState
            icon="calendar-check"
            title={t('dashboard.upcoming.emptyTitle')}
            message={t('dashboard.upcoming.emptyMessage')}
            action={{
              icon: 'plus',
              label: t('inspectionList.add'),
              onPress: () => navigation.navigate('NewInspection'),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const subtitle = t('dashboard.upcoming.count', { count: expiryCount });
  const groups = months.map((month) => ({
    title: formatDate(month.startDate, region, 'longMonth'),
    items: month.inspections,
  }));
  return (
    <Screen header={<StackHeader title={title} subtitle={subtitle} />}>
      <GroupedList
        groups={groups}
        renderItem={(inspection) => <InspectionRow inspection={inspection} />}
      />
    </Screen>
  );
}
