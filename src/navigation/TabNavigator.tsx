import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { useMountedTabCount } from './useMountedTabCount';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const mountedTabCount = useMountedTabCount(TABS.length);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map((tab, tabIndex) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={{ lazy: tabIndex >= mountedTabCount }}
        />
      ))}
    </Tabs.Navigator>
  );
}
