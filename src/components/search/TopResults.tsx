import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { SearchGroup } from '../../domain/search';
import { t } from '../../i18n/translate';
import { CappedSection } from '../common/CappedSection';
import { ScrollContent } from '../common/ScrollContent';

import { SearchResultRow } from './SearchResultRow';

const MAX_ROW_COUNT = 3;
// About one screen of inspections.
const MAX_SINGLE_GROUP_ROW_COUNT = 6;

interface TopResultsProps {
  groups: SearchGroup[];
  searchText: string;
}

/** The first results of each group, so that a long group cannot push the next out of reach. */
export function TopResults({ groups, searchText }: TopResultsProps): ReactElement {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [searchText]);
  const maxRowCount = groups.length === 1 ? MAX_SINGLE_GROUP_ROW_COUNT : MAX_ROW_COUNT;

  return (
    <ScrollContent ref={scrollRef} keyboardDismissMode="on-drag">
      {groups.map(({ kind, results }) => (
        <CappedSection
          key={kind}
          title={t(`search.groups.${kind}`)}
          items={results}
          maxRowCount={maxRowCount}
          onSeeAll={() => navigation.navigate('SearchGroup', { kind, searchText })}
          renderRow={(result) => <SearchResultRow key={result.id} result={result} />}
        />
      ))}
    </ScrollContent>
  );
}
