import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FloatingButton } from '../../components/common/FloatingButton';
import { TabHeader } from '../../components/common/Header';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { FilteredInspections } from '../../components/inspectionList/FilteredInspections';
import { NoInspections } from '../../components/inspectionList/NoInspections';
import { usePortfolio } from '../../hooks/usePortfolio';
import { t } from '../../i18n/translate';

export function InspectionListScreen(): ReactElement {
  const navigation = useNavigation();
  const query = usePortfolio();
  const portfolio = query.data;
  const recordCount = portfolio?.inspections.length ?? 0;
  const overline = portfolio ? t('inspectionList.recordCount', { count: recordCount }) : '';

  return (
    <Screen header={<TabHeader title={t('common.tabs.inspections')} overline={overline} />}>
      {!portfolio && <QueryFallback query={query} />}
      {portfolio && recordCount === 0 && (
        <NoInspections hasProperties={portfolio.properties.length > 0} />
      )}
      {portfolio && recordCount > 0 && (
        <>
          <FilteredInspections portfolio={portfolio} />
          <FloatingButton
            label={t('inspectionList.add')}
            onPress={() => navigation.navigate('NewInspection')}
          />
        </>
      )}
    </Screen>
  );
}
