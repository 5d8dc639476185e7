import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { groupBy } from '../../domain/collections';
import { findSearchResults, SEARCH_KINDS, type SearchIndexEntry } from '../../domain/search';
import { splitSearchWords } from '../../domain/searchText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n/translate';
import { EmptyState } from '../common/EmptyState';
import { GroupedList } from '../common/GroupedList';
import { ScrollContent } from '../common/ScrollContent';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  index: SearchIndexEntry[];
  searchText: string;
  onSelectInspector: (inspectorId: string) => void;
}

/** Memoized, so that the input can show a keystroke before the results follow. */
export const SearchResults = memo(function SearchResults({
  index,
  searchText,
  onSelectInspector,
}: SearchResultsProps): ReactElement {
  const hasWords = splitSearchWords(searchText).length > 0;
  const results = findSearchResults(index, searchText);
  useAnnouncement(hasWords ? t('search.resultCount', { count: results.length }) : undefined);

  if (results.length === 0) {
    const state = hasWords ? 'noResults' : 'prompt';
    return (
      <ScrollContent>
        {/* The wrapper keeps the message at the top, clear of the keyboard. */}
        <View>
          <EmptyState
            icon={hasWords ? 'magnify-close' : 'magnify'}
            title={t(`search.${state}.title`)}
            message={t(`search.${state}.message`)}
          />
        </View>
      </ScrollContent>
    );
  }

  const resultsByKind = groupBy(results, (result) => result.kind);
  const groups = SEARCH_KINDS.map((kind) => ({
    title: t(`search.groups.${kind}`),
    items: resultsByKind.get(kind) ?? [],
  }));
  return (
    <GroupedList
      groups={groups}
      scrollResetKey={searchText}
      renderItem={(result) => (
        <SearchResultRow result={result} onSelectInspector={onSelectInspector} />
      )}
    />
  );
});
