import { memo, type ReactElement } from 'react';

import type { Portfolio } from '../../domain/portfolio';
import { findSearchResults, getSearchIndex, groupSearchResults } from '../../domain/search';
import { splitSearchWords } from '../../domain/searchText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';
import { t } from '../../i18n/translate';

import { SearchEmptyState } from './SearchEmptyState';
import { TopResults } from './TopResults';

interface SearchResultsProps {
  portfolio: Portfolio;
  searchText: string;
}

/** Memoized, so that the input can show a keystroke before the results follow. */
export const SearchResults = memo(function SearchResults({
  portfolio,
  searchText,
}: SearchResultsProps): ReactElement {
  // The prompt shows first, and the index follows while the keyboard slides in.
  const hasIndex = useIsPastFirstFrame();
  const index = hasIndex ? getSearchIndex(portfolio) : [];
  const isSearching = hasIndex && splitSearchWords(searchText).length > 0;
  const results = findSearchResults(index, searchText);
  useAnnouncement(isSearching ? t('search.resultCount', { count: results.length }) : undefined);

  if (results.length === 0) {
    return <SearchEmptyState reason={isSearching ? 'noResults' : 'prompt'} />;
  }
  return <TopResults groups={groupSearchResults(results)} searchText={searchText} />;
});
