import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n/translate';
import { readableColumn, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const EDITOR_TABS = ['checklist', 'details', 'signature'] as const;
export type EditorTab = (typeof EDITOR_TABS)[number];

interface EditorTabBarProps {
  selectedTab: EditorTab;
  onSelect: (tab: EditorTab) => void;
}

export function EditorTabBar({ selectedTab, onSelect }: EditorTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {EDITOR_TABS.map((tab) => {
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <Text
                variant="action"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {t(`editor.tabs.${tab}`)}
              </Text>
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** Mounts on its first visit, and then keeps its state while hidden. */
export function TabPanel({
  isSelected,
  children,
}: PropsWithChildren<{ isSelected: boolean }>): ReactElement | null {
  const styles = useStyles();
  const [hasBeenSelected, setHasBeenSelected] = useState(isSelected);
  if (isSelected && !hasBeenSelected) setHasBeenSelected(true);

  if (!hasBeenSelected) return null;
  return <View style={isSelected ? styles.panel : styles.hidden}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.md },
  underline: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.tones.primary.color,
  },
  panel: { flex: 1 },
  hidden: { display: 'none' },
}));
