import { type ReactElement, useDeferredValue, useState } from 'react';

import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { SearchHeader } from '../../components/search/SearchHeader';
import { SearchResults } from '../../components/search/SearchResults';
import { usePortfolio } from '../../hooks/usePortfolio';

export function SearchScreen(): ReactElement {
  const query = usePortfolio();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  return (
    <Screen header={<SearchHeader searchText={searchText} onChangeText={setSearchText} />}>
      {query.data ? (
        <SearchResults portfolio={query.data} searchText={deferredSearchText} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
