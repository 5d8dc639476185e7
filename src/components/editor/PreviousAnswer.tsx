import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChecklistItem } from '../../domain/checklistItem';
import { joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** What the renewed inspection recorded for the same item. */
export function PreviousAnswer({ item }: { item: ChecklistItem }): ReactElement {
  const styles = useStyles();
  const answer = joinParts([t(`labels.itemResult.${item.result ?? 'unanswered'}`), item.note]);
  return (
    <View style={styles.inset}>
      <Icon name="history" size={18} color="primary" />
      <Text variant="secondary" color="primary" style={styles.text}>
        {t('editor.lastTime', { answer })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inset: {
    flexDirection: 'row',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.tones.primary.tint,
  },
  text: { flex: 1 },
}));
