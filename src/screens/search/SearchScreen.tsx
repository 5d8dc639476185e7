import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { QueryFallback } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { InspectorInspections } from '../../components/search/InspectorInspections';
import { SearchHeader } from '../../components/search/SearchHeader';
import { SearchResults } from '../../components/search/SearchResults';
import { createSearchIndex, findInspector } from '../../domain/search';
import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';
import { usePortfolio } from '../../hooks/usePortfolio';

export function SearchScreen(): ReactElement {
  const query = usePortfolio();
  // The screen opens first, and the index follows while the keyboard slides in.
  const canBuildIndex = useIsPastFirstFrame();
  const index = useMemo(
    () => query.data && (canBuildIndex ? createSearchIndex(query.data) : []),
    [query.data, canBuildIndex],
  );
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const [inspectorId, setInspectorId] = useState<string | null>(null);
  const inspector = index && inspectorId !== null ? findInspector(index, inspectorId) : null;

  function changeSearchText(text: string): void {
    setSearchText(text);
    setInspectorId(null);
  }

  return (
    <Screen header={<SearchHeader searchText={searchText} onChangeText={changeSearchText} />}>
      {!index && <QueryFallback query={query} />}
      {index && !inspector && (
        <SearchResults
          index={index}
          searchText={deferredSearchText}
          onSelectInspector={setInspectorId}
        />
      )}
      {inspector && (
        <InspectorInspections inspector={inspector} onClose={() => setInspectorId(null)} />
      )}
    </Screen>
  );
}
