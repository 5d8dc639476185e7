import { screen } from '@testing-library/react-native';

import {
  buildChecklistItem,
  buildDelivery,
  buildInspection,
  buildPhoto,
  buildProperty,
  buildUnit,
} from '../../../dev/builders';
import { openUnit } from '../../../test/propertyActions';
import { chooseMenuAction } from '../../../test/recordActions';
import { readRecords, renderApp } from '../../../test/renderApp';
import { pressButton, pressRadio } from '../../../test/userActions';
import { AppError } from '../../domain/errors';

const UNITS = [
  buildUnit({
    tenantName: 'Priya Nair',
    tenantPhone: '07700 900123',
    tenantEmail: 'priya@example.com',
    additionalTenantEmails: ['sam@example.com'],
  }),
  buildUnit({ id: 'unit-2', label: 'Flat 2' }),
];

async function openUnitDetail(records = {}) {
  const device = await renderApp({ properties: [buildProperty()], units: UNITS, ...records });
  await openUnit();
  return device;
}

test.each([
  [/^07700 900123/, 'tel:07700900123'],
  [/^priya@example.com/, 'mailto:priya@example.com'],
  [/^sam@example.com/, 'mailto:sam@example.com'],
])('opens %s as %s', async (rowName, expectedUrl) => {
  const device = await openUnitDetail();

  await pressButton(rowName);

  expect(device.system.openedLinks).toEqual([expectedUrl]);
});

test('says so when the device cannot make a call', async () => {
  const device = await openUnitDetail();
  device.system.openLink = () => Promise.reject(new AppError('linkUnsupported', 'No handler'));

  await pressButton(/^07700 900123/);

  expect(screen.getByText('No app can open this')).toBeOnTheScreen();
});

test('lists the unit’s records and those that cover it, and no others', async () => {
  await openUnitDetail({
    inspections: [
      buildInspection({ id: 'own', unitId: 'unit-1', type: 'gas' }),
      buildInspection({ id: 'covering', type: 'alarm' }),
      buildInspection({ id: 'other-unit', unitId: 'unit-2', type: 'eicr' }),
      buildInspection({ id: 'common-areas', isCommonAreaOnly: true, type: 'periodic' }),
    ],
  });

  const titles = screen.getAllByText(/^(Gas safety|EICR|Smoke & CO alarm|General periodic)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Gas safety', 'Smoke & CO alarm']);
});

test('starts a new inspection of the unit', async () => {
  const device = await openUnitDetail();

  await pressButton('New inspection');
  await pressRadio(/^Gas safety/);
  await pressButton('Start inspection');

  expect((await readRecords(device)).inspections).toMatchObject([{ unitId: 'unit-1' }]);
});

describe('deleting', () => {
  async function requestDeletion() {
    const device = await openUnitDetail({
      inspections: [buildInspection({ unitId: 'unit-1' }), buildInspection({ id: 'inspection-2' })],
      checklistItems: [
        buildChecklistItem(),
        buildChecklistItem({ id: 'item-2', inspectionId: 'inspection-2' }),
      ],
      photos: [buildPhoto(), buildPhoto({ id: 'photo-2', itemId: 'item-2' })],
      deliveries: [
        buildDelivery(),
        buildDelivery({ id: 'delivery-2', inspectionId: 'inspection-2' }),
      ],
    });
    await chooseMenuAction('Delete unit');
    return device;
  }

  test('names the counts', async () => {
    await requestDeletion();

    expect(screen.getByText(/removes 1 inspection and 1 photo/)).toBeOnTheScreen();
  });

  test('removes only the unit’s rows', async () => {
    const device = await requestDeletion();

    await pressButton('Delete');

    expect(await readRecords(device)).toMatchObject({
      units: [{ id: 'unit-2' }],
      inspections: [{ id: 'inspection-2' }],
      checklistItems: [{ id: 'item-2' }],
      photos: [{ id: 'photo-2' }],
      deliveries: [{ id: 'delivery-2', unitId: null, unitLabel: 'Flat 1' }],
    });
  });

  test('removes only the unit’s files', async () => {
    const { fileSystem } = await requestDeletion();

    await pressButton('Delete');

    expect(fileSystem.listFileUris(fileSystem.documentDirectoryUri)).toEqual([
      'file:///documents/photos/photo-2.jpg',
    ]);
  });

  test('removes only the unit’s reminders', async () => {
    const { reminderScheduler } = await requestDeletion();

    await pressButton('Delete');

    expect(reminderScheduler.pending.map(({ inspectionId }) => inspectionId)).toEqual([
      'inspection-2',
      'inspection-2',
      'inspection-2',
    ]);
  });
});
