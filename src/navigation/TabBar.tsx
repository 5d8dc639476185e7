import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { readableColumn } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

import { getTab } from './tabs';

// VoiceOver has no trait for a single tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: Route<string>;
  isSelected: boolean;
}

function TabButton({ navigation, route, isSelected }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const tab = getTab(route.name);
  const color = isSelected ? 'primary' : 'textSecondary';

  function selectTab(): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={tab.title}
      aria-selected={isSelected}
      // The label keeps its size. With large text, iOS magnifies it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
      <Text variant="tab" color={color} allowFontScaling={false}>
        {tab.title}
      </Text>
    </Touchable>
  );
}

/** React Navigation's own bar renders more components on each change of tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = insets;
  return (
    <View style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, routeIndex) => (
          <TabButton
            key={route.key}
            navigation={navigation}
            route={route}
            isSelected={routeIndex === state.index}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
