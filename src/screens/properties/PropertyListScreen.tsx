import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/common/Card';
import { FloatingButton } from '../../components/common/FloatingButton';
import { TabHeader } from '../../components/common/Header';
import { CardGap, List } from '../../components/common/List';
import { QueryFallback } from '../../components/common/QueryFallback';
import { RowContent } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { StatusPill } from '../../components/inspections/StatusPill';
import { getWorstStatus } from '../../domain/status';
import { usePortfolio } from '../../hooks/usePortfolio';
import { t } from '../../i18n/translate';

export function PropertyListScreen(): ReactElement {
  const navigation = useNavigation();
  const query = usePortfolio();
  const properties = query.data?.properties;
  const overline = t('common.counts.property', { count: properties?.length ?? 0 });

  return (
    <Screen header={<TabHeader title={t('common.tabs.properties')} overline={overline} />}>
      {properties ? (
        <List
          data={properties}
          keyExtractor={(property) => property.id}
          ItemSeparatorComponent={CardGap}
          renderItem={({ item }) => (
            <Card onPress={() => navigation.navigate('PropertyDetail', { propertyId: item.id })}>
              <RowContent
                icon="home-city"
                title={item.name}
                subtitle={t('common.counts.unit', { count: item.units.length })}
                badge={<StatusPill status={getWorstStatus(item.inspections)} />}
              />
            </Card>
          )}
        />
      ) : (
        <QueryFallback query={query} />
      )}
      <FloatingButton
        label={t('propertyForm.addTitle')}
        onPress={() => navigation.navigate('PropertyForm')}
      />
    </Screen>
  );
}
