import type { ComponentType } from 'react';

import type { IconName } from '../components/common/Icon';
import { t } from '../i18n/translate';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InspectionListScreen } from '../screens/inspections/InspectionListScreen';
import { PropertyListScreen } from '../screens/properties/PropertyListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

import type { TabParams } from './routes';

interface TabDefinition {
  name: keyof TabParams;
  component: ComponentType;
  title: string;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: TabDefinition[] = [
  {
    name: 'Dashboard',
    component: DashboardScreen,
    title: t('common.tabs.dashboard'),
    icon: 'view-dashboard-outline',
    selectedIcon: 'view-dashboard',
  },
  {
    name: 'Properties',
    component: PropertyListScreen,
    title: t('common.tabs.properties'),
    icon: 'home-city-outline',
    selectedIcon: 'home-city',
  },
  {
    name: 'Inspections',
    component: InspectionListScreen,
    title: t('common.tabs.inspections'),
    icon: 'clipboard-check-outline',
    selectedIcon: 'clipboard-check',
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    title: t('common.tabs.settings'),
    icon: 'cog-outline',
    selectedIcon: 'cog',
  },
];

export function getTab(routeName: string): TabDefinition {
  const tab = TABS.find(({ name }) => name === routeName);
  if (!tab) throw new Error(`Tab not found: routeName=${routeName}`);
  return tab;
}
