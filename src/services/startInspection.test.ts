import {
  buildChecklistItem,
  buildInspection,
  buildPhoto,
  buildProperty,
  buildSignature,
  buildUnit,
} from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';
import { readAllRecords } from '../storage/allRecords';
import { findInspectionRecord } from '../storage/inspectionRecord';

import { startInspection, startRenewal } from './startInspection';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00') }));

function seedRecords(records) {
  return seedDevice(new FakeDevice(), {
    properties: [buildProperty()],
    units: [buildUnit()],
    ...records,
  });
}

async function createRenewalDraft(records) {
  const services = await seedRecords(records);
  const draftId = await startRenewal(services, 'inspection-1');
  return services.database.read((db) => findInspectionRecord(db, draftId));
}

test('a new inspection copies the edited template', async () => {
  const services = await seedRecords({
    templates: [{ id: 'UK-gas', region: 'UK', type: 'gas', items: ['Flue'], isBuiltIn: false }],
  });

  await startInspection(services, {
    propertyId: 'property-1',
    unitId: null,
    isCommonAreaOnly: false,
    type: 'gas',
    customTypeName: null,
    inspectionDate: '2027-01-09',
  });

  const { checklistItems } = await services.database.read(readAllRecords);
  expect(checklistItems).toMatchObject([{ text: 'Flue', result: null }]);
});

describe('startRenewal', () => {
  test('copies the target, type and inspector into a draft dated today', async () => {
    const copiedFields = {
      unitId: 'unit-1',
      type: 'custom',
      customTypeName: 'Legionella',
      inspectorName: 'Dev Anand',
      inspectorCompany: 'Northern Surveys',
      inspectorRegNo: '123',
    };

    const { inspection } = await createRenewalDraft({
      inspections: [buildInspection(copiedFields)],
    });

    expect(inspection).toMatchObject({
      ...copiedFields,
      state: 'draft',
      inspectionDate: '2027-01-09',
      supersedesInspectionId: 'inspection-1',
    });
  });

  test('copies item text, but no results, notes, photos, reference or signature', async () => {
    const record = await createRenewalDraft({
      inspections: [buildInspection({ certificateRef: 'LGSR-1', signature: buildSignature() })],
      checklistItems: [buildChecklistItem({ result: 'fail', note: 'Painted over' })],
      photos: [buildPhoto()],
    });

    expect(record).toMatchObject({
      inspection: { certificateRef: null, signature: null, overallResult: null, expiryDate: null },
      items: [{ text: 'Ventilation is adequate', result: null, note: null }],
      photos: [],
    });
  });

  test('uses the template when the predecessor has no items', async () => {
    const { items } = await createRenewalDraft({ inspections: [buildInspection()] });

    expect(items).toHaveLength(16);
  });

  test('is not dated before a predecessor with a future date', async () => {
    const { inspection } = await createRenewalDraft({
      inspections: [buildInspection({ inspectionDate: '2027-02-01' })],
    });

    expect(inspection.inspectionDate).toBe('2027-02-01');
  });

  test('returns one draft to two concurrent calls', async () => {
    const services = await seedRecords({ inspections: [buildInspection()] });

    const [firstId, secondId] = await Promise.all([
      startRenewal(services, 'inspection-1'),
      startRenewal(services, 'inspection-1'),
    ]);

    expect(secondId).toBe(firstId);
  });
});
