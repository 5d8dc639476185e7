import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty, buildUnit } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { getTileCounts } from '../dashboardQueries';
import { selectEditorTab } from '../editorActions';
import { chooseMenuAction } from '../recordActions';
import { launchApp, renderApp } from '../renderApp';
import { openTab, pickDate, pressButton, pressRadio, tapReminder } from '../userActions';

// In 5 days, in 60 days, and yesterday.
const EXPIRY_DATES = ['2027-01-14', '2027-03-10', '2027-01-08'];

function renderInspections(inspections) {
  return renderApp({ properties: [buildProperty()], units: [buildUnit()], inspections });
}

/** From the Inspections tab to the Details tab of a new gas draft with every item passed. */
async function enterGasInspection(expiryDate: string) {
  await pressButton('New inspection');
  await pressRadio('Flat 1');
  await pressRadio('Gas safety');
  await pressButton('Start inspection');
  await pressButton('Pass the rest');
  await selectEditorTab('Details');
  // The inspection date is still today, so a past expiry is invalid until the next step.
  await pickDate('Expiry date', expiryDate);
  await pickDate('Inspection date', '2026-06-01');
}

test('check 1: a fresh install shows 0, 0, 0 and "Add your first property"', async () => {
  const device = new FakeDevice();
  device.reminderScheduler.permission = 'askable';
  await launchApp(device);

  await pressButton('Continue');
  await pressButton('Not now');

  expect(getTileCounts()).toEqual({ overdue: 0, expiringSoon: 0, total: 0 });
  expect(screen.getByRole('button', { name: 'Add your first property' })).toBeOnTheScreen();
});

test.each(['draft', 'complete'])(
  'check 7: counts three %s records of one type, unit and inspection date',
  async (state) => {
    await renderInspections(
      EXPIRY_DATES.map((expiryDate) =>
        buildInspection({ id: expiryDate, unitId: 'unit-1', state, expiryDate }),
      ),
    );

    expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 1, total: 3 });
  },
);

test('check 7: counts three drafts created through the screens', async () => {
  await renderInspections([]);
  await openTab('Inspections');

  for (const expiryDate of EXPIRY_DATES) {
    await enterGasInspection(expiryDate);
    await pressButton('Finish later');
  }
  await openTab('Dashboard');

  expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 1, total: 3 });
});

test('check 7: counts three inspections completed through the screens', async () => {
  await renderInspections([]);
  await openTab('Inspections');

  for (const expiryDate of EXPIRY_DATES) {
    await enterGasInspection(expiryDate);
    await pressRadio(/^Pass$/);
    await pressButton('Mark complete');
    await pressButton('Back');
  }
  await openTab('Dashboard');

  expect(screen.queryByText('In progress')).not.toBeOnTheScreen();
  expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 1, total: 3 });
});

describe('an expired gas record', () => {
  const expiredRecord = buildInspection({
    id: 'gas-a',
    inspectionDate: '2026-01-05',
    expiryDate: '2027-01-05',
  });
  const renewal = buildInspection({
    id: 'gas-b',
    inspectionDate: '2027-01-05',
    expiryDate: '2028-01-05',
    supersedesInspectionId: 'gas-a',
  });

  test('is not overdue once its renewal is complete', async () => {
    await renderInspections([expiredRecord, renewal]);

    expect(getTileCounts()).toEqual({ overdue: 0, expiringSoon: 0, total: 2 });
  });

  test('is overdue again once its renewal is deleted', async () => {
    const device = await renderInspections([expiredRecord, renewal]);

    await tapReminder(device, 'gas-b');
    await chooseMenuAction('Delete');
    await pressButton('Delete');

    expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 0, total: 1 });
  });

  test('is overdue while its renewal is a draft', async () => {
    await renderInspections([expiredRecord, { ...renewal, state: 'draft' }]);

    expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 0, total: 2 });
  });
});

test('an EICR with a typed expiry three years after its inspection is overdue', async () => {
  await renderInspections([
    buildInspection({ type: 'eicr', inspectionDate: '2023-12-10', expiryDate: '2026-12-10' }),
  ]);

  expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 0, total: 1 });
});
