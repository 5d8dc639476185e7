import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty, buildUnit } from '../../../dev/builders';
import { openProperty, openUnit } from '../../../test/propertyActions';
import { readRecords, renderApp } from '../../../test/renderApp';
import { doublePressButton, enterText, pressButton } from '../../../test/userActions';

async function openAddForm(records = {}) {
  const device = await renderApp({ properties: [buildProperty()], ...records });
  await openProperty();
  await pressButton('Add unit');
  return device;
}

async function openEditForm(unitOverrides = {}) {
  const device = await renderApp({
    properties: [buildProperty()],
    units: [buildUnit(unitOverrides)],
    inspections: [buildInspection({ unitId: 'unit-1' })],
  });
  await openUnit();
  await pressButton('Edit');
  return device;
}

describe('adding', () => {
  test('saves the label and the tenant’s details, trimmed', async () => {
    const device = await openAddForm();

    await enterText('Unit label', ' Flat 1 ');
    await enterText('Tenant name', 'Priya Nair ');
    await enterText('Tenant phone', '07700 900123');
    await enterText('Tenant email', 'priya@example.com ');
    await pressButton('Add a joint tenant’s email');
    await enterText('Joint tenant email 1', ' sam@example.com');
    await pressButton('Save');

    expect((await readRecords(device)).units).toMatchObject([
      {
        label: 'Flat 1',
        tenantName: 'Priya Nair',
        tenantPhone: '07700 900123',
        tenantEmail: 'priya@example.com',
        additionalTenantEmails: ['sam@example.com'],
      },
    ]);
  });

  test('lists the new unit on Property Detail', async () => {
    await openAddForm();

    await enterText('Unit label', 'Flat 1');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Flat 1' })).toHaveTextContent(/No tenant/);
  });

  test('creates one unit on a double tap', async () => {
    const device = await openAddForm();
    await enterText('Unit label', 'Flat 1');

    await doublePressButton('Save');

    expect((await readRecords(device)).units).toHaveLength(1);
  });

  test.each([
    ['  ', 'Enter a label for the unit'],
    [' FLAT 1 ', 'This property already has a unit with that label'],
  ])('refuses the label "%s"', async (label, expectedError) => {
    await openAddForm({ units: [buildUnit()] });

    await enterText('Unit label', label);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('accepts a label that another property uses', async () => {
    const device = await openAddForm({
      properties: [buildProperty(), buildProperty({ id: 'property-2', name: 'Canal View' })],
      units: [buildUnit({ propertyId: 'property-2' })],
    });

    await enterText('Unit label', 'Flat 1');
    await pressButton('Save');

    expect((await readRecords(device)).units).toHaveLength(2);
  });

  test.each([
    ['Tenant email', 'email'],
    ['Tenant phone', 'tel'],
  ])('gives %s the %s keypad', async (label, inputMode) => {
    await openAddForm();

    expect(screen.getByLabelText(label)).toHaveProp('inputMode', inputMode);
  });
});

describe('editing', () => {
  const jointEmails = { additionalTenantEmails: ['sam@example.com', 'lee@example.com'] };

  test.each(['Tenant email', 'Joint tenant email 2'])('refuses an invalid %s', async (label) => {
    await openEditForm(jointEmails);

    await enterText(label, 'priya@example');
    await pressButton('Save');

    expect(screen.getByText('Enter an email address like name@example.com')).toBeOnTheScreen();
  });

  test('removes a joint tenant’s email', async () => {
    const device = await openEditForm(jointEmails);

    await pressButton('Remove joint tenant email 1');
    await pressButton('Save');

    expect((await readRecords(device)).units[0].additionalTenantEmails).toEqual([
      'lee@example.com',
    ]);
  });

  test('drops a joint tenant’s email that is blank', async () => {
    const device = await openEditForm(jointEmails);

    await enterText('Joint tenant email 2', ' ');
    await pressButton('Save');

    expect((await readRecords(device)).units[0].additionalTenantEmails).toEqual([
      'sam@example.com',
    ]);
  });

  test('does not treat a corrected name as a new tenant', async () => {
    const device = await openEditForm({ tenantChangedAt: '2026-07-01T09:00:00.000Z' });

    await enterText('Tenant name', 'Priya Nair');
    await pressButton('Save');

    expect((await readRecords(device)).units).toMatchObject([
      { tenantName: 'Priya Nair', tenantChangedAt: '2026-07-01T09:00:00.000Z' },
    ]);
  });

  test('puts a new label in the reminders', async () => {
    const device = await openEditForm();

    await enterText('Unit label', 'Garden flat');
    await pressButton('Save');

    expect(device.reminderScheduler.pending.map(({ body }) => body)).toEqual([
      'Gas safety at Alder House, Garden flat expires in 30 days',
      'Gas safety at Alder House, Garden flat expires in 14 days',
      'Gas safety at Alder House, Garden flat expires in 7 days',
    ]);
  });

  test('asks before discarding typed text', async () => {
    await openEditForm();
    await enterText('Tenant name', 'Priya Nair');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes without a question when nothing changed', async () => {
    await openEditForm(jointEmails);

    await pressButton('Close');

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });
});
