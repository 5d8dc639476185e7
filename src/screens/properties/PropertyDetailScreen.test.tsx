import { screen } from '@testing-library/react-native';

import {
  buildAttachment,
  buildChecklistItem,
  buildDelivery,
  buildInspection,
  buildPhoto,
  buildProperty,
  buildUnit,
  createEmptyRecords,
} from '../../../dev/builders';
import { openProperty } from '../../../test/propertyActions';
import { chooseMenuAction } from '../../../test/recordActions';
import { readRecords, renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

async function openPropertyDetail(records = {}) {
  const device = await renderApp({ properties: [buildProperty()], ...records });
  await openProperty();
  return device;
}

describe('matrix', () => {
  test.each([
    ['Overdue', { expiryDate: '2027-01-08' }],
    ['Overdue', { expiryDate: '2027-01-08', overallResult: 'fail' }],
    ['Today', { expiryDate: '2027-01-09' }],
    ['21 days', { expiryDate: '2027-01-30' }],
    ['2 Sep', { expiryDate: '2027-09-02' }],
    ['Jan 2028', { expiryDate: '2028-01-03' }],
    ['Failed', { overallResult: 'fail' }],
    ['Draft', { state: 'draft' }],
  ])('shows "%s" for %j', async (expectedText, overrides) => {
    await openPropertyDetail({ inspections: [buildInspection(overrides)] });

    const cell = screen.getByRole('button', { name: /^Whole property, Gas safety:/ });
    expect(cell).toHaveTextContent(expectedText, { exact: false });
  });

  test('warns only of the required types that are missing', async () => {
    await openPropertyDetail({ properties: [buildProperty({ requiredTypes: ['eicr'] })] });

    expect(screen.getByRole('button', { name: /Missing/ })).toHaveAccessibleName(
      'Whole property, EICR: Missing. Add',
    );
  });

  test('opens a cell’s record', async () => {
    await openPropertyDetail({
      units: [buildUnit()],
      inspections: [buildInspection({ certificateRef: 'GS-1042' })],
    });

    await pressButton('Flat 1, Gas safety: Valid. Expires 1 Jun 2027');

    expect(screen.getByText('GS-1042')).toBeOnTheScreen();
  });

  test('starts an empty cell’s record with its unit and type', async () => {
    const device = await openPropertyDetail({
      units: [buildUnit(), buildUnit({ id: 'unit-2', label: 'Flat 2' })],
    });

    await pressButton('Flat 2, EICR: Missing. Add');
    await pressButton(/^Start an inspection/);
    await pressButton('Start inspection');

    const { inspections } = await readRecords(device);
    expect(inspections).toMatchObject([{ unitId: 'unit-2', type: 'eicr' }]);
  });
});

test('shows a unit with its tenant and worst status', async () => {
  await openPropertyDetail({
    units: [buildUnit({ tenantName: 'Priya Nair' })],
    inspections: [buildInspection({ unitId: 'unit-1', expiryDate: '2027-01-30' })],
  });

  expect(screen.getByRole('button', { name: /Priya Nair/ })).toHaveTextContent(/Expiring soon/);
});

test('names the required types that a unit lacks', async () => {
  await openPropertyDetail({ units: [buildUnit()], inspections: [buildInspection()] });

  expect(screen.getByText('EICR and Alarms missing')).toBeOnTheScreen();
});

test('lists a record of the shared areas under its own heading', async () => {
  await openPropertyDetail({ inspections: [buildInspection({ isCommonAreaOnly: true })] });

  expect(screen.getByRole('heading', { name: 'Shared areas' })).toBeOnTheScreen();
});

test('shows the address and notes', async () => {
  const details = { addressLine1: '14 Alder Road', postcode: 'LS6 2QF', notes: 'Key safe by door' };
  await openPropertyDetail({ properties: [buildProperty(details)] });

  expect(screen.getByText('14 Alder Road, LS6 2QF')).toBeOnTheScreen();
  expect(screen.getByText('Key safe by door')).toBeOnTheScreen();
});

describe('history', () => {
  const inspections = Array.from({ length: 12 }, (_, index) =>
    buildInspection({ id: `inspection-${index}`, archivedAt: '2026-12-01T09:00:00Z' }),
  );

  test('is hidden at first', async () => {
    await openPropertyDetail({ inspections });

    expect(screen.queryByText('No longer needed')).not.toBeOnTheScreen();
  });

  test('is shown ten records at a time', async () => {
    await openPropertyDetail({ inspections });

    await pressButton('Show 10 earlier records');
    await pressButton('Show 2 earlier records');

    expect(screen.getAllByText('No longer needed')).toHaveLength(12);
  });
});

test('puts a new property name in the reminders', async () => {
  const device = await openPropertyDetail({ inspections: [buildInspection()] });

  await pressButton('Edit');
  await enterText('Property name', 'Birch House');
  await pressButton('Save');

  expect(device.reminderScheduler.pending.map(({ body }) => body)).toEqual([
    'Gas safety at Birch House expires in 30 days',
    'Gas safety at Birch House expires in 14 days',
    'Gas safety at Birch House expires in 7 days',
  ]);
});

describe('deleting', () => {
  async function requestDeletion() {
    const device = await openPropertyDetail({
      units: [buildUnit()],
      inspections: [buildInspection({ unitId: 'unit-1' }), buildInspection({ id: 'inspection-2' })],
      checklistItems: [buildChecklistItem()],
      photos: [buildPhoto()],
      attachments: [buildAttachment({ inspectionId: 'inspection-2' })],
      deliveries: [buildDelivery()],
    });
    await chooseMenuAction('Delete property');
    return device;
  }

  test('names the counts', async () => {
    await requestDeletion();

    expect(
      screen.getByText(/removes 1 unit, 2 inspections, 1 photo and 1 attachment/),
    ).toBeOnTheScreen();
  });

  test('keeps the property when cancelled', async () => {
    const device = await requestDeletion();

    await pressButton('Cancel');

    expect((await readRecords(device)).properties).toHaveLength(1);
  });

  test('returns to the list', async () => {
    await requestDeletion();

    await pressButton('Delete');

    expect(screen.getByText('No properties yet')).toBeOnTheScreen();
  });

  test('leaves no row', async () => {
    const device = await requestDeletion();

    await pressButton('Delete');

    expect(await readRecords(device)).toEqual(createEmptyRecords());
  });

  test('leaves no file', async () => {
    const { fileSystem } = await requestDeletion();
    expect(fileSystem.listFileUris(fileSystem.documentDirectoryUri)).toHaveLength(2);

    await pressButton('Delete');

    expect(fileSystem.listFileUris(fileSystem.documentDirectoryUri)).toEqual([]);
  });

  test('leaves no reminder', async () => {
    const { reminderScheduler } = await requestDeletion();
    expect(reminderScheduler.pending).toHaveLength(6);

    await pressButton('Delete');

    expect(reminderScheduler.pending).toEqual([]);
  });
});
