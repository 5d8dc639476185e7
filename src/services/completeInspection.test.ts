import { buildInspection, buildProperty } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';
import { readPortfolio } from '../storage/portfolioReader';

import { completeInspection } from './completeInspection';

test('a renewal that was archived as a draft is current once it is complete', async () => {
  const renewal = buildInspection({
    id: 'renewal',
    state: 'draft',
    supersedesInspectionId: 'inspection-1',
    archivedAt: '2026-12-01T10:00:00.000Z',
  });
  const services = await seedDevice(new FakeDevice(), {
    properties: [buildProperty()],
    inspections: [buildInspection(), renewal],
  });

  await completeInspection(services, 'renewal');

  const { inspections } = await services.database.read((db) => readPortfolio(db, '2027-01-09'));
  expect(inspections.filter(({ isCurrent }) => isCurrent)).toMatchObject([{ id: 'renewal' }]);
});
