import { fireEvent, screen } from '@testing-library/react-native';

import { buildDelivery, buildInspection, buildUnit } from '../../../dev/builders';
import { openInspectionDetail } from '../../../test/recordActions';
import { readRecords } from '../../../test/renderApp';
import { pickDate, pressButton, pressRadio } from '../../../test/userActions';

const FLAT_1 = buildUnit({ tenantName: 'Priya Nair', tenantEmail: 'priya@example.com' });
const FLAT_2 = buildUnit({
  id: 'unit-2',
  label: 'Flat 2',
  tenantName: 'Tom Ellis',
  tenantEmail: 'tom@example.com',
});
const GAS_CHECK = buildInspection({ inspectionDate: '2027-01-04', expiryDate: '2028-01-04' });
const DELIVERY = buildDelivery({
  deliveredDate: '2027-01-05',
  recipientName: 'Priya Nair',
  createdAt: '2027-01-05T09:00:00.000Z',
});

function openInspection(records = {}) {
  return openInspectionDetail({
    units: [FLAT_1],
    inspections: [GAS_CHECK],
    ...records,
  });
}

async function openDeliveries(records = {}) {
  const device = await openInspection(records);
  await pressButton(/Not sent to|Copy given to|Tenant copies/);
  return device;
}

describe('the due date', () => {
  test('is 1 March for a gas check on 1 February', async () => {
    jest.setSystemTime(new Date('2027-02-01T12:00'));

    await openInspection({ inspections: [{ ...GAS_CHECK, inspectionDate: '2027-02-01' }] });

    expect(screen.getByText('Give them a copy by 1 Mar 2027')).toBeOnTheScreen();
  });

  test('of an EICR is sooner in Wales', async () => {
    await openInspection({ inspections: [{ ...GAS_CHECK, type: 'eicr' }] });

    expect(screen.getByText('Give them a copy by 1 Feb 2027 (sooner in Wales)')).toBeOnTheScreen();
  });

  test('is in the past tense once it has passed', async () => {
    await openInspection({ inspections: [buildInspection()] });

    expect(screen.getByText('A copy was due by 29 Jun 2026')).toBeOnTheScreen();
  });
});

describe('after a tenant change', () => {
  const records = {
    units: [{ ...FLAT_1, tenantName: 'Leo Marsh', tenantChangedAt: '2027-01-08T09:00:00.000Z' }],
    deliveries: [DELIVERY],
  };

  test('the copy is due again', async () => {
    await openDeliveries(records);

    expect(screen.getByText('New tenant: give them a copy now')).toBeOnTheScreen();
  });

  test('the old delivery keeps the old name', async () => {
    await openDeliveries(records);

    expect(screen.getByText('Flat 1 · Priya Nair')).toBeOnTheScreen();
    expect(screen.getByText('Previous tenant')).toBeOnTheScreen();
  });
});

test('emails one unit of a whole-property record', async () => {
  const device = await openDeliveries({ units: [FLAT_1, FLAT_2] });

  await pressButton('Email Flat 2');

  expect(device.mailComposer.drafts).toMatchObject([
    { recipients: ['tom@example.com'], bccRecipients: [] },
  ]);
});

test('offers to add a unit on a property that has none', async () => {
  await openDeliveries({ units: [] });

  expect(screen.getByRole('button', { name: 'Add unit' })).toBeOnTheScreen();
});

describe('deleting an entry', () => {
  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('and answering %s leaves %i', async (answer, expectedCount) => {
    const device = await openDeliveries({ deliveries: [DELIVERY] });

    await pressButton('Delete the copy for Flat 1 · Priya Nair, 5 Jan 2027');
    await pressButton(answer);

    expect((await readRecords(device)).deliveries).toHaveLength(expectedCount);
  });
});

describe('recording a copy', () => {
  async function openForm(records = {}) {
    const device = await openDeliveries(records);
    await pressButton('Record a copy');
    return device;
  }

  test('adds it to the log', async () => {
    await openForm();

    await pickDate('Date given', '2027-01-07');
    await pressRadio(/By post/);
    await pressButton('Save');

    expect(screen.getByText('By post · 7 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByText('Still to send')).toBeNull();
  });

  test('logs only the chosen units', async () => {
    const device = await openForm({ units: [FLAT_1, FLAT_2] });

    fireEvent(screen.getByRole('switch', { name: 'Flat 2' }), 'valueChange', true);
    await pressButton('Save');

    expect((await readRecords(device)).deliveries).toMatchObject([
      { unitId: 'unit-2', recipientName: 'Tom Ellis' },
    ]);
  });

  test('logs no address for a copy given by hand', async () => {
    const device = await openForm({ units: [FLAT_2] });

    await pressButton('Save');

    expect((await readRecords(device)).deliveries).toMatchObject([
      { method: 'hand', recipientEmails: [] },
    ]);
  });

  test('asks who got a copy that is dated before a change of tenant', async () => {
    const device = await openForm({
      units: [{ ...FLAT_2, tenantChangedAt: '2027-01-08T10:00:00.000Z' }],
    });
    await pickDate('Date given', '2027-01-06');

    await pressButton('Save');

    expect(screen.getByText('Did Tom Ellis get this copy?')).toBeOnTheScreen();
    expect((await readRecords(device)).deliveries).toEqual([]);
  });

  test('requires a unit', async () => {
    await openForm({ units: [FLAT_1, FLAT_2] });

    await pressButton('Save');

    expect(screen.getByText('Choose at least one unit')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-10', 'Choose today or an earlier date'],
    ['2027-01-03', 'The copy can’t be given before the inspection date'],
  ])('refuses %s', async (date, expectedError) => {
    await openForm();

    await pickDate('Date given', date);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });
});
