import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty } from '../../dev/builders';
import { advanceTime, renderApp } from '../../test/renderApp';
import { openTab, pressButton } from '../../test/userActions';

const RECORDS = {
  properties: [buildProperty()],
  inspections: [buildInspection({ expiryDate: '2027-01-08' })],
};

async function waitForBackgroundTabs() {
  for (let tabIndex = 1; tabIndex < 4; tabIndex += 1) await advanceTime(400);
}

function querySettingsRow() {
  return screen.queryByText('Export CSV', { includeHiddenElements: true });
}

test('launches without the other tabs', async () => {
  await renderApp(RECORDS);

  expect(querySettingsRow()).toBeNull();
});

test('mounts the other tabs out of sight after launch', async () => {
  await renderApp(RECORDS);

  await waitForBackgroundTabs();

  expect(querySettingsRow()).not.toBeNull();
  expect(screen.queryByText('Export CSV')).toBeNull();
});

test('keeps the filter of a tab that was opened before its turn', async () => {
  await renderApp(RECORDS);
  await pressButton(/^Overdue:/);

  await waitForBackgroundTabs();

  expect(screen.getByRole('button', { name: 'Status: Overdue' })).toBeOnTheScreen();
});

test('marks only the open tab as selected', async () => {
  await renderApp(RECORDS);

  await openTab('Settings');

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Settings');
});

test('keeps a tab’s filter during a visit to another tab', async () => {
  await renderApp(RECORDS);
  await pressButton(/^Overdue:/);
  await openTab('Settings');

  await openTab('Inspections');

  expect(screen.getByRole('button', { name: 'Status: Overdue' })).toBeOnTheScreen();
});

test('does not bring back a cleared filter after a visit to another tab', async () => {
  await renderApp(RECORDS);
  await pressButton(/^Overdue:/);
  await pressButton('Clear filters');
  await openTab('Settings');

  await openTab('Inspections');

  expect(screen.getByRole('button', { name: 'Status: All statuses' })).toBeOnTheScreen();
});
