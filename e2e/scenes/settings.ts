import { enterText, openTab, pressButton } from '../preview';
import type { Scene } from '../scene';

function openSettingsRow(name: RegExp) {
  return async (page) => {
    await openTab(page, 'Settings');
    await pressButton(page, name);
  };
}

const openSettings = (page) => openTab(page, 'Settings');

export const settingsScenes: Scene[] = [
  { name: 'onboarding-region', isMain: true },
  { name: 'onboarding-reminders', isMain: true, open: (page) => pressButton(page, 'Continue') },
  { name: 'settings', data: 'sample', isMain: true, open: openSettings },
  {
    name: 'settings-permission-denied',
    data: 'sample',
    beforeLaunch: (device) => {
      device.reminderScheduler.permission = 'blocked';
    },
    open: openSettings,
  },
  {
    name: 'settings-reminders-failed',
    data: 'sample',
    beforeLaunch: (device) => {
      device.reminderScheduler.isFailing = true;
    },
    open: openSettings,
  },
  { name: 'settings-region', data: 'empty', open: openSettingsRow(/^Region/) },
  { name: 'settings-appearance', data: 'empty', open: openSettingsRow(/^Appearance/) },
  { name: 'settings-export-empty', data: 'empty', open: openSettingsRow(/^Export CSV/) },
  { name: 'landlord-form', data: 'sample', open: openSettingsRow(/^Landlord details/) },
  {
    name: 'landlord-form-error',
    data: 'empty',
    open: async (page) => {
      await openSettingsRow(/^Landlord details/)(page);
      await enterText(page, 'Email', 'sian at example');
      await pressButton(page, 'Save');
    },
  },
  { name: 'about', data: 'empty', open: openSettingsRow(/^About/) },
  {
    name: 'launch-error',
    beforeLaunch: (device) => {
      device.openSqlConnection = () => Promise.reject(new Error('database is locked'));
    },
  },
  {
    name: 'launch-loading',
    data: 'sample',
    beforeLaunch: (device) => {
      const { sqlConnection } = device;
      const executeSql = sqlConnection.executeSql.bind(sqlConnection);
      sqlConnection.executeSql = (sql, params) =>
        sql.startsWith('select') ? new Promise(() => undefined) : executeSql(sql, params);
    },
  },
];
