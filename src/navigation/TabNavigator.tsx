import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/common/Icon';
import { t } from '../i18n/translate';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InspectionListScreen } from '../screens/inspections/InspectionListScreen';
import { PropertyListScreen } from '../screens/properties/PropertyListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/typography';

import type { TabParams } from './routes';
import { useMountedTabCount } from './useMountedTabCount';

const TAB_BAR_HEIGHT = 56;

interface TabDefinition {
  name: keyof TabParams;
  component: ComponentType;
  title: string;
  icon: IconName;
  focusedIcon: IconName;
}

const TABS: TabDefinition[] = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    title: t('common.tabs.dashboard'),
    icon: 'view-dashboard-outline',
    focusedIcon: 'view-dashboard',
  },
  {
    name: 'Properties',
    component: PropertyListScreen,
    title: t('common.tabs.properties'),
    icon: 'home-city-outline',
    focusedIcon: 'home-city',
  },
  {
    name: 'Inspections',
    component: InspectionListScreen,
    title: t('common.tabs.inspections'),
    icon: 'clipboard-check-outline',
    focusedIcon: 'clipboard-check',
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    title: t('common.tabs.settings'),
    icon: 'cog-outline',
    focusedIcon: 'cog',
  },
];

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions({ title, icon, focusedIcon }: TabDefinition): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={focusedIcon} size={24} color="primary" />
      ) : (
        <Icon name={icon} size={24} />
      ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const mountedTabCount = useMountedTabCount(TABS.length);
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.badge, fontSize: 11, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map((tab, tabIndex) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={{ ...createTabOptions(tab), lazy: tabIndex >= mountedTabCount }}
        />
      ))}
    </Tabs.Navigator>
  );
}
