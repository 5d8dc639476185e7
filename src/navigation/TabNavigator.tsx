import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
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

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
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
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(
          t('common.tabs.dashboard'),
          'view-dashboard',
          'view-dashboard-outline',
        )}
      />
      <Tabs.Screen
        name="Properties"
        component={PropertyListScreen}
        options={createTabOptions(t('common.tabs.properties'), 'home-city', 'home-city-outline')}
      />
      <Tabs.Screen
        name="Inspections"
        component={InspectionListScreen}
        options={createTabOptions(
          t('common.tabs.inspections'),
          'clipboard-check',
          'clipboard-check-outline',
        )}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'cog', 'cog-outline')}
      />
    </Tabs.Navigator>
  );
}
