import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/translate';
import { readableColumn, spacing } from '../../theme/metrics';
import { HeaderButton, HeaderSurface } from '../common/Header';

import { SearchInput } from './SearchBar';

interface SearchHeaderProps {
  searchText: string;
  onChangeText: (text: string) => void;
}

export function SearchHeader({ searchText, onChangeText }: SearchHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <View style={styles.content}>
        <HeaderButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <SearchInput value={searchText} onChangeText={onChangeText} />
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
});
