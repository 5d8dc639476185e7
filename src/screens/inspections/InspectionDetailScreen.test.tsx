import { screen } from '@testing-library/react-native';

import { buildChecklistItem, buildInspection, buildSignature } from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { chooseMenuAction, openInspectionDetail } from '../../../test/recordActions';
import { readRecords } from '../../../test/renderApp';
import { confirmDate, doublePressButton, pressButton, pressRadio } from '../../../test/userActions';
import { updateSettings } from '../../storage/settingsStore';

const OVERDUE_GAS = buildInspection({ inspectionDate: '2026-01-05', expiryDate: '2027-01-05' });
const GAS_RENEWAL = buildInspection({
  id: 'renewal',
  inspectionDate: '2027-01-04',
  expiryDate: '2028-01-05',
  supersedesInspectionId: 'inspection-1',
});
const FAILED_EICR = buildInspection({
  type: 'eicr',
  inspectionDate: '2026-12-20',
  expiryDate: '2031-12-20',
  overallResult: 'fail',
});

async function readInspection(device) {
  return (await readRecords(device)).inspections[0];
}

describe('summary', () => {
  test('counts the item results', async () => {
    const checklistItems = ['pass', 'pass', 'fail'].map((result, order) =>
      buildChecklistItem({ id: `item-${order}`, order, result }),
    );

    await openInspectionDetail({ inspections: [buildInspection()], checklistItems });

    expect(screen.getByLabelText('Pass: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fail: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('N/A: 0')).toBeOnTheScreen();
  });

  test('shows an item with its note', async () => {
    await openInspectionDetail({
      inspections: [buildInspection()],
      checklistItems: [buildChecklistItem({ result: 'fail', note: 'Vent painted over' })],
    });

    expect(screen.getByText('Ventilation is adequate')).toBeOnTheScreen();
    expect(screen.getByText('Vent painted over')).toBeOnTheScreen();
  });

  test('says when the inspection was edited after signing', async () => {
    const signed = { signature: buildSignature(), editedAfterSigningAt: '2026-06-02T09:00:00Z' };

    await openInspectionDetail({ inspections: [buildInspection(signed)] });

    expect(screen.getByText('Edited after signing')).toBeOnTheScreen();
  });

  test('shows a not-found state for a deleted inspection', async () => {
    await openInspectionDetail({ inspections: [] });

    expect(screen.getByText('This record is gone')).toBeOnTheScreen();
  });

  test.each([
    ['a draft', buildInspection({ state: 'draft' })],
    ['an overdue record', OVERDUE_GAS],
    ['a failed record', FAILED_EICR],
    ['a valid record', buildInspection()],
  ])('offers the PDF, Share and Email for %s', async (_description, inspection) => {
    await openInspectionDetail({ inspections: [inspection] });

    for (const name of ['Generate PDF', 'Share', 'Email to tenant']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });
});

describe('reminder dates', () => {
  const inspections = [buildInspection({ expiryDate: '2027-01-30' })];

  test('lists those still ahead', async () => {
    await openInspectionDetail({ inspections });

    expect(screen.getByText('16 Jan and 23 Jan 2027')).toBeOnTheScreen();
  });

  test.each([
    ['permission is denied', (device) => (device.reminderScheduler.permission = 'denied')],
    ['scheduling fails', (device) => (device.reminderScheduler.isFailing = true)],
    ['reminders are off', (device) => updateSettings(device, { remindersEnabled: false })],
  ])('lists none when %s', async (_description, configureDevice) => {
    const device = new FakeDevice();
    await configureDevice(device);

    await openInspectionDetail({ inspections }, device);

    expect(screen.getByText('Inspection date')).toBeOnTheScreen();
    expect(screen.queryByText('Reminders')).toBeNull();
  });
});

describe('renewal', () => {
  const checklistItems = [buildChecklistItem({ result: 'pass' })];

  test('creates one draft on a double tap', async () => {
    const device = await openInspectionDetail({ inspections: [OVERDUE_GAS], checklistItems });

    await doublePressButton('Renew');

    expect((await readRecords(device)).inspections).toMatchObject([
      { id: 'inspection-1' },
      { state: 'draft', supersedesInspectionId: 'inspection-1' },
    ]);
  });

  test('opens the draft that was already begun', async () => {
    await openInspectionDetail({
      inspections: [OVERDUE_GAS, { ...GAS_RENEWAL, state: 'draft' }],
      checklistItems: [buildChecklistItem({ inspectionId: 'renewal', text: 'New hob is secure' })],
    });

    await pressButton('Continue renewal');

    expect(screen.getByText('New hob is secure')).toBeOnTheScreen();
  });

  test.each(['See latest', '4 Jan 2027'])('"%s" opens the renewal', async (buttonName) => {
    await openInspectionDetail({ inspections: [OVERDUE_GAS, GAS_RENEWAL] });

    await pressButton(buttonName);

    expect(screen.getByText('Expires 5 Jan 2028')).toBeOnTheScreen();
  });

  test('unlinking makes a renewed record overdue again', async () => {
    await openInspectionDetail({ inspections: [OVERDUE_GAS, GAS_RENEWAL] });

    await chooseMenuAction('Unlink from history');
    await pressButton('Unlink');

    expect(screen.getByText('Pass · 4 days overdue')).toBeOnTheScreen();
  });

  test('links to the chosen one of two boilers’ records', async () => {
    const device = await openInspectionDetail({
      inspections: [
        buildInspection({ inspectionDate: '2027-01-09', expiryDate: '2028-01-09' }),
        { ...OVERDUE_GAS, id: 'kitchen', certificateRef: 'KITCHEN' },
        buildInspection({ id: 'loft', certificateRef: 'LOFT' }),
      ],
    });

    await chooseMenuAction('Link to another record');
    await pressRadio('LOFT');
    await pressButton('Replace it');

    expect((await readInspection(device)).supersedesInspectionId).toBe('loft');
  });
});

describe('a failed EICR', () => {
  async function recordRepairToday() {
    const device = await openInspectionDetail({ inspections: [FAILED_EICR] });
    await pressButton('Record repair');
    await pressButton('Today, 9 Jan 2027');
    return device;
  }

  async function recordRepairOnDate(date) {
    const device = await openInspectionDetail({ inspections: [FAILED_EICR] });
    await pressButton('Record repair');
    await pressButton('Another day');
    await confirmDate(date);
    return device;
  }

  test('shows Failed, with repairs due 28 days after the inspection', async () => {
    await openInspectionDetail({ inspections: [FAILED_EICR] });

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText('Repairs due by 17 Jan 2027')).toBeOnTheScreen();
  });

  test('loses its warning once the repair is recorded', async () => {
    await recordRepairToday();

    expect(screen.getByText('Fail · Repaired 9 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByText(/Failed|Repairs due/)).toBeNull();
  });

  test('keeps its result and expiry after the repair', async () => {
    const device = await recordRepairOnDate('2027-01-04');

    expect(await readInspection(device)).toMatchObject({
      remediatedDate: '2027-01-04',
      overallResult: 'fail',
      expiryDate: '2031-12-20',
    });
  });

  test('refuses a repair date before the inspection', async () => {
    const device = await recordRepairOnDate('2026-12-19');

    expect(screen.getByText('Check the repair date')).toBeOnTheScreen();
    expect((await readInspection(device)).remediatedDate).toBeNull();
  });

  test('is failed again when the repair is undone', async () => {
    await recordRepairToday();

    await chooseMenuAction('Undo repair');
    await pressButton('Undo repair');

    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  const inspections = [buildInspection()];

  test('"No longer needed" cancels the reminders', async () => {
    const device = await openInspectionDetail({ inspections });

    await chooseMenuAction('No longer needed');

    expect(device.reminderScheduler.pending).toEqual([]);
  });

  test('Undo after "No longer needed" restores the reminders', async () => {
    const device = await openInspectionDetail({ inspections });
    await chooseMenuAction('No longer needed');

    await pressButton('Undo');

    expect(device.reminderScheduler.pending).toHaveLength(3);
  });

  test('Reopen opens the editor on a draft', async () => {
    await openInspectionDetail({ inspections });

    await chooseMenuAction('Reopen');

    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
  });

  test('Delete leaves no row or reminder', async () => {
    const device = await openInspectionDetail({
      inspections,
      checklistItems: [buildChecklistItem()],
    });

    await chooseMenuAction('Delete');
    await pressButton('Delete');

    expect(await readRecords(device)).toMatchObject({ inspections: [], checklistItems: [] });
    expect(device.reminderScheduler.pending).toEqual([]);
  });
});
