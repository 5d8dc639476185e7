import type { ReactElement } from 'react';

import { CardList } from '../../components/common/CardList';
import { StackHeader } from '../../components/common/Header';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { InspectionRow } from '../../components/inspections/InspectionRow';
import { SearchEmptyState } from '../../components/search/SearchEmptyState';
import type { Portfolio } from '../../domain/portfolio';
import { filterByInspector, type InspectorNames } from '../../domain/search';
import { usePortfolio } from '../../hooks/usePortfolio';
import { formatInspector } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';

interface InspectorInspectionsProps {
  portfolio: Portfolio;
  inspector: InspectorNames;
}

function InspectorInspections({ portfolio, inspector }: InspectorInspectionsProps): ReactElement {
  const inspections = filterByInspector(portfolio.inspections, inspector);
  if (inspections.length === 0) return <SearchEmptyState reason="noneLeft" />;
  return (
    <CardList
      items={inspections}
      renderRow={(inspection) => <InspectionRow inspection={inspection} />}
    />
  );
}

/** One inspector's inspections, newest first. */
export function InspectorScreen({ route }: RootScreenProps<'Inspector'>): ReactElement {
  const inspector = route.params;
  const query = usePortfolio();
  const title = formatInspector(inspector);

  return (
    <Screen header={<StackHeader title={title} subtitle={t('search.inspectorSubtitle')} />}>
      {query.data ? (
        <InspectorInspections portfolio={query.data} inspector={inspector} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
