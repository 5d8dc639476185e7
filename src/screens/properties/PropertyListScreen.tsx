import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { FloatingButton } from '../../components/common/FloatingButton';
import { TabHeader } from '../../components/common/Header';
import { CardGap, List } from '../../components/common/List';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { PropertyCard } from '../../components/properties/PropertyCard';
import type { Portfolio, PropertyEntry } from '../../domain/portfolio';
import { usePortfolio } from '../../hooks/usePortfolio';
import { joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';

function describeCounts({ properties, units }: Portfolio): string {
  return joinParts([
    t('common.counts.property', { count: properties.length }),
    units.length > 0 ? t('common.counts.unit', { count: units.length }) : null,
  ]);
}

function PropertyList({ properties }: { properties: PropertyEntry[] }): ReactElement {
  const navigation = useNavigation();
  const addAction = {
    label: t('propertyForm.addTitle'),
    onPress: () => navigation.navigate('PropertyForm'),
  };

  if (properties.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="home-city"
          title={t('properties.empty.title')}
          message={t('properties.empty.message')}
          action={{ ...addAction, icon: 'plus' }}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <List
        data={properties}
        keyExtractor={(property) => property.id}
        ItemSeparatorComponent={CardGap}
        renderItem={({ item }) => <PropertyCard property={item} />}
      />
      <FloatingButton {...addAction} />
    </>
  );
}

export function PropertyListScreen(): ReactElement {
  const query = usePortfolio();
  const portfolio = query.data;
  const overline = portfolio ? describeCounts(portfolio) : t('common.appName');

  return (
    <Screen header={<TabHeader title={t('common.tabs.properties')} overline={overline} />}>
      {portfolio ? (
        <PropertyList properties={portfolio.properties} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
