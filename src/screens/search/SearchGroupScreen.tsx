import type { ReactElement } from 'react';

import { CardList } from '../../components/common/CardList';
import { StackHeader } from '../../components/common/Header';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { SearchEmptyState } from '../../components/search/SearchEmptyState';
import { SearchResultRow } from '../../components/search/SearchResultRow';
import type { Portfolio } from '../../domain/portfolio';
import { findSearchResults, getSearchIndex } from '../../domain/search';
import { usePortfolio } from '../../hooks/usePortfolio';
import { t } from '../../i18n/translate';
import type { RootParams, RootScreenProps } from '../../navigation/routes';

type GroupResultsProps = RootParams['SearchGroup'] & { portfolio: Portfolio };

function GroupResults({ portfolio, kind, searchText }: GroupResultsProps): ReactElement {
  const allResults = findSearchResults(getSearchIndex(portfolio), searchText);
  const results = allResults.filter((result) => result.kind === kind);
  if (results.length === 0) return <SearchEmptyState reason="noneLeft" />;
  return <CardList items={results} renderRow={(result) => <SearchResultRow result={result} />} />;
}

/** Every result of one kind. */
export function SearchGroupScreen({ route }: RootScreenProps<'SearchGroup'>): ReactElement {
  const { kind, searchText } = route.params;
  const query = usePortfolio();
  const subtitle = t('search.resultsFor', { searchText: searchText.trim() });

  return (
    <Screen header={<StackHeader title={t(`search.groups.${kind}`)} subtitle={subtitle} />}>
      {query.data ? (
        <GroupResults portfolio={query.data} kind={kind} searchText={searchText} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
