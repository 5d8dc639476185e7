import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FakeDevice } from '../dev/fakes/fakeDevice';
import { sqlJsPromise } from '../dev/fakes/fakeSqlConnection';
import { seedDevice } from '../dev/seedDevice';
import { App } from '../src/App';
import type { Records } from '../src/domain/records';
import { openServices } from '../src/services/services';
import { readAllRecords } from '../src/storage/allRecords';

/** The local time at which every screen test starts: a Saturday. */
const DEFAULT_NOW = '2027-01-09T12:00';

const FLUSH_STEP_MS = 10;
const FLUSH_STEP_COUNT = 4;

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets pending writes, queries and renders finish. Too short to trigger an autosave. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceTime(FLUSH_STEP_MS);
  }
}

/** Starts the whole app on the device as it is. A new `FakeDevice` gives a first launch. */
export async function launchApp(device: FakeDevice) {
  await sqlJsPromise;
  render(<App device={device} />);
  await flushUpdates();
}

/** Starts the whole app past first launch, with these records in real SQLite. */
export async function renderApp(records: Partial<Records> = {}, device = new FakeDevice()) {
  await seedDevice(device, records);
  await launchApp(device);
  return device;
}

export async function restartApp(device: FakeDevice) {
  screen.unmount();
  await launchApp(device);
}

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  await act(async () => {
    for (const listener of [...appStateListeners]) listener(state);
  });
  await flushUpdates();
}

export async function readRecords(device: FakeDevice) {
  const { database } = await openServices(device);
  return database.read(readAllRecords);
}
