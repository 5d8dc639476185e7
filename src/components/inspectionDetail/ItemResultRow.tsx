import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '../../domain/checklistItem';
import type { Photo } from '../../domain/photo';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { RESULT_APPEARANCES } from '../inspections/appearance';
import { PhotoStrip } from '../photos/PhotoStrip';

interface ItemResultRowProps {
  item: ChecklistItem;
  itemNumber: number;
  photos?: readonly Photo[];
}

export function ItemResultRow({ item, itemNumber, photos }: ItemResultRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const result = item.result ?? 'unanswered';

  return (
    <View style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.number}>
        {itemNumber}
      </Text>
      <View style={styles.content}>
        <View accessible style={[styles.answer, !isCompact && styles.sideBySide]}>
          <Text style={!isCompact && styles.text}>{item.text}</Text>
          <Pill {...RESULT_APPEARANCES[result]} label={t(`labels.itemResult.${result}`)} />
        </View>
        {item.note !== null && (
          <Text variant="secondary" color="textSecondary">
            {item.note}
          </Text>
        )}
        {photos && (
          <PhotoStrip
            inspectionId={item.inspectionId}
            itemId={item.id}
            photos={photos}
            isReadOnly
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  number: { minWidth: 20, marginTop: 2 },
  content: { flex: 1, gap: spacing.sm },
  answer: { alignItems: 'flex-start', gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  text: { flex: 1 },
});
