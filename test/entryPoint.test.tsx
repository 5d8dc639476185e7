// Runs index.ts on the Expo adapters, over mocked native modules and an in-memory database.
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { FakeSqlConnection } from '../dev/fakes/fakeSqlConnection';

import { flushUpdates } from './renderApp';
import '../index';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../src/device/expo/expoSqlConnection', () => ({
  createSqlConnectionOpener: () => async () => mockConnection,
}));

const mockConnection = new FakeSqlConnection();

// SQLite's WebAssembly loads in real time, which fake timers do not wait for.
beforeAll(() => mockConnection.executeSql('SELECT 1', []));

async function launchRootComponent() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await flushUpdates();
}

test('opens first launch on a fresh install', async () => {
  await launchRootComponent();

  expect(screen.getByText('Where are your properties?')).toBeOnTheScreen();
});

test('holds the splash screen until the app hides it', async () => {
  hide.mockClear();

  await launchRootComponent();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).toHaveBeenCalledTimes(1);
});
