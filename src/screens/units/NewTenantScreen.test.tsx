import { fireEvent, screen } from '@testing-library/react-native';

import { buildDelivery, buildInspection, buildProperty, buildUnit } from '../../../dev/builders';
import { openUnit } from '../../../test/propertyActions';
import { flushUpdates, readRecords, renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

const INSPECTIONS = [
  buildInspection({ id: 'gas', unitId: 'unit-1', type: 'gas' }),
  buildInspection({ id: 'eicr', type: 'eicr' }),
  buildInspection({ id: 'periodic', unitId: 'unit-1', type: 'periodic' }),
];

async function openNewTenant(records = {}) {
  const unit = buildUnit({
    tenantName: 'Tom Ellis',
    tenantPhone: '07700 900123',
    tenantEmail: 'tom@example.com',
    additionalTenantEmails: ['sam@example.com'],
  });
  const device = await renderApp({ properties: [buildProperty()], units: [unit], ...records });
  await openUnit();
  await pressButton('New tenant');
  return device;
}

async function saveNewTenant(records = {}, email = 'maya@example.com') {
  const device = await openNewTenant(records);
  await enterText('Tenant name', 'Maya Osei');
  await enterText('Tenant email', email);
  await pressButton('Save new tenant');
  return device;
}

async function listDeliveredIds(device) {
  const { deliveries } = await readRecords(device);
  return deliveries.map(({ inspectionId }) => inspectionId).sort();
}

test('replaces every contact detail and records when', async () => {
  const device = await saveNewTenant();

  expect((await readRecords(device)).units).toMatchObject([
    {
      label: 'Flat 1',
      tenantName: 'Maya Osei',
      tenantPhone: null,
      tenantEmail: 'maya@example.com',
      additionalTenantEmails: [],
      tenantChangedAt: expect.stringMatching(/^2027-01-09T12:00/),
    },
  ]);
});

test('requires a name', async () => {
  await openNewTenant();

  await pressButton('Save new tenant');

  expect(screen.getByText('Enter the new tenant’s name')).toBeOnTheScreen();
});

test('shows the new tenant on Unit Detail after Done', async () => {
  await saveNewTenant();

  await pressButton('Done');

  expect(screen.getByText('Maya Osei')).toBeOnTheScreen();
});

test('keeps the previous tenant’s name on an earlier delivery', async () => {
  const device = await saveNewTenant({
    inspections: INSPECTIONS,
    deliveries: [buildDelivery({ inspectionId: 'gas', recipientName: 'Tom Ellis' })],
  });

  expect((await readRecords(device)).deliveries).toMatchObject([{ recipientName: 'Tom Ellis' }]);
});

test('makes a delivered copy due again', async () => {
  await saveNewTenant({
    inspections: INSPECTIONS,
    deliveries: [buildDelivery({ inspectionId: 'gas' })],
  });

  await pressButton('Done');
  await pressButton('Gas safety');

  expect(screen.getByText('New tenant: give them a copy now')).toBeOnTheScreen();
});

test('emails the certificates to the new tenant only', async () => {
  const device = await saveNewTenant({ inspections: INSPECTIONS });

  await pressButton('Email 2 certificates');

  expect(device.mailComposer.drafts).toMatchObject([{ recipients: ['maya@example.com'] }]);
});

test('sends the gas and electrical records by default', async () => {
  const device = await saveNewTenant({ inspections: INSPECTIONS });

  await pressButton('Email 2 certificates');
  await pressButton(/^Yes/);

  expect(await listDeliveredIds(device)).toEqual(['eicr', 'gas']);
});

test('sends another record once it is switched on', async () => {
  const device = await saveNewTenant({ inspections: INSPECTIONS });

  fireEvent(screen.getByRole('switch', { name: 'General periodic' }), 'valueChange', true);
  await flushUpdates();
  await pressButton('Email 3 certificates');
  await pressButton(/^Yes/);

  expect(await listDeliveredIds(device)).toEqual(['eicr', 'gas', 'periodic']);
});

test('does not select an expired certificate', async () => {
  await saveNewTenant({ inspections: [buildInspection({ expiryDate: '2027-01-08' })] });

  expect(screen.getByRole('button', { name: 'Choose certificates to send' })).toBeDisabled();
});

test.each([
  ['a draft', { state: 'draft' }],
  ['an archived record', { archivedAt: '2026-12-01T09:00:00Z' }],
])('does not offer %s', async (_description, overrides) => {
  await saveNewTenant({ inspections: [buildInspection(overrides)] });

  expect(screen.getByText('No certificates to send')).toBeOnTheScreen();
});

test('offers the certificates once a missing email address is added', async () => {
  await saveNewTenant({ inspections: INSPECTIONS }, '');

  await pressButton('Add their email address');
  await enterText('Tenant email', 'maya@example.com');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Email 2 certificates' })).toBeEnabled();
});

test('starts an alarm check of the unit', async () => {
  const device = await saveNewTenant();

  await pressButton('Start an alarm check');
  await pressButton('Start inspection');

  const { inspections } = await readRecords(device);
  expect(inspections).toMatchObject([{ unitId: 'unit-1', type: 'alarm' }]);
});
