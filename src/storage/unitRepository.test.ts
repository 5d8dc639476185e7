import { buildProperty, buildUnit } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';

import { saveUnit } from './unitRepository';

test('rejects a label that differs from another unit’s only in case', async () => {
  const { database } = await seedDevice(new FakeDevice(), {
    properties: [buildProperty()],
    units: [buildUnit({ label: 'Étage 1' })],
  });
  const fields = {
    label: 'éTAGE 1',
    tenantName: null,
    tenantEmail: null,
    additionalTenantEmails: [],
    tenantPhone: null,
  };

  const write = database.write((db) =>
    saveUnit(db, { id: 'unit-2', propertyId: 'property-1', fields }),
  );

  await expect(write).rejects.toThrow('Duplicate unit label');
});
