import { type PropsWithChildren, type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';
import { t } from '../../i18n/translate';
import { IsInertContext } from '../../providers/inertContext';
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

/** The area in which the `TabPanel`s lie on top of each other. */
export function TabPanels({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().panels}>{children}</View>;
}

/**
 * A hidden panel mounts in the background after the first frame. It then keeps its state and its
 * layout, which `display: 'none'` would discard, so that selecting it only has to show it.
 */
export function TabPanel({
  isSelected,
  children,
}: PropsWithChildren<{ isSelected: boolean }>): ReactElement {
  const styles = useStyles();
  const isPastFirstFrame = useIsPastFirstFrame();
  // The background render can come later than a change of tab.
  const [hasBeenSelected, setHasBeenSelected] = useState(isSelected);
  if (isSelected && !hasBeenSelected) setHasBeenSelected(true);
  // Deferred, because it renders every control in the panel.
  const isInert = useDeferredValue(!isSelected);
  return (
    // Not collapsable: otherwise a change of opacity would re-parent the content.
    <View
      collapsable={false}
      role="tabpanel"
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hidden]}
    >
      <IsInertContext value={isInert}>
        {(hasBeenSelected || isPastFirstFrame) && children}
      </IsInertContext>
    </View>
  );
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
  panels: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
