import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../i18n/format';
import { useToday } from '../../providers/todayContext';
import { TabHeader } from '../common/Header';
import { SearchButton } from '../search/SearchBar';

export function DashboardHeader({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { region } = useSettings();
  return (
    <TabHeader title={title} overline={formatDate(today, region, 'weekday')}>
      <SearchButton onPress={() => navigation.navigate('Search')} />
    </TabHeader>
  );
}
