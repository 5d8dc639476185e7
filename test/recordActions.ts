// The ways to New Inspection and to the actions of Inspection Detail.
import { screen } from '@testing-library/react-native';

import { buildProperty } from '../dev/builders';
import type { FakeDevice } from '../dev/fakes/fakeDevice';
import type { Records } from '../src/domain/records';

import { renderApp } from './renderApp';
import { openTab, pressButton, pressElement, tapReminder } from './userActions';

export async function openNewInspection(records: Partial<Records> = {}) {
  const device = await renderApp({ properties: [buildProperty()], ...records });
  await openTab('Inspections');
  await pressElement(screen.getAllByRole('button', { name: 'New inspection' })[0]);
  return device;
}

/** Opens `inspection-1`. */
export async function openInspectionDetail(records: Partial<Records>, device?: FakeDevice) {
  const launchedDevice = await renderApp({ properties: [buildProperty()], ...records }, device);
  await tapReminder(launchedDevice);
  return launchedDevice;
}

export async function chooseMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}
