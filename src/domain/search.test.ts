import { buildInspection, buildProperty, buildUnit } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { filterByInspector, findSearchResults, getSearchIndex } from './search';

function searchRecords(records, query: string) {
  return findSearchResults(getSearchIndex(buildPortfolio(records)), query);
}

function searchIds(records, query: string) {
  return searchRecords(records, query).map(({ id }) => id);
}

test.each([
  ['sian', 'SIÂN'],
  ['SIÂN', 'Sian'],
  ["o'brien", 'O’Brien'],
  ['o’brien', "O'Brien"],
  ['obrien', 'O’Brien'],
  ['lukasz', 'Łukasz'],
  ['  brien   sia ', 'Siân O’Brien'],
])('"%s" finds the tenant %s', (query, tenantName) => {
  expect(searchIds({ units: [buildUnit({ tenantName })] }, query)).toEqual(['unit-1']);
});

test.each(['%', '_', '.*', '[', "'", ' ', 'sian jones'])(
  '"%s" does not find SIÂN O’Brien',
  (query) => {
    expect(searchIds({ units: [buildUnit({ tenantName: 'SIÂN O’Brien' })] }, query)).toEqual([]);
  },
);

test.each([
  ['ls62qf', 'LS6 2QF'],
  ['ls6 2qf', 'LS62QF'],
])('"%s" finds the postcode %s', (query, postcode) => {
  expect(searchIds({ properties: [buildProperty({ postcode })] }, query)).toEqual(['property-1']);
});

test.each([
  ['name', 'Mill Cottage'],
  ['addressLine1', '3 Mill Lane'],
  ['addressLine2', 'Mill Yard'],
  ['city', 'Millom'],
])('finds a property by its %s', (field, value) => {
  const properties = [buildProperty({ [field]: value })];

  expect(searchIds({ properties }, 'mill')).toEqual(['property-1']);
});

test.each([
  ['eicr', { type: 'eicr' }],
  ['electrical', { type: 'eicr' }],
  ['legionella', { type: 'custom', customTypeName: 'Legionella' }],
  ['gs-104', { certificateRef: 'GS-10432' }],
  ['100%', { certificateRef: '100% checked' }],
  ['alder gas', {}],
  ['draft', { state: 'draft' }],
  ['failed', { overallResult: 'fail' }],
  ['overdue', { overallResult: 'fail', expiryDate: '2027-01-08' }],
  ['expiring', { state: 'draft', expiryDate: '2027-01-20' }],
  ['no longer needed', { archivedAt: '2026-12-01T09:00:00.000Z' }],
])('"%s" finds an inspection with %j', (query, fields) => {
  expect(searchIds({ inspections: [buildInspection(fields)] }, query)).toEqual(['inspection-1']);
});

test('"overdue" does not find an expired inspection that has been renewed', () => {
  const inspections = [
    buildInspection({ id: 'old', expiryDate: '2027-01-05' }),
    buildInspection({ id: 'new', supersedesInspectionId: 'old' }),
  ];

  expect(searchIds({ inspections }, 'overdue')).toEqual([]);
});

test('ranks a match of the whole phrase first', () => {
  const units = [
    buildUnit({ id: 'flat-1', label: 'Flat 1, floor 2' }),
    buildUnit({ id: 'flat-2', label: 'Flat 2' }),
  ];

  expect(searchIds({ units }, 'flat 2')).toEqual(['flat-2', 'flat-1']);
});

test('treats two spellings of a name as one inspector', () => {
  const inspections = [
    buildInspection({ id: 'first', inspectorName: 'Siân O’Brien' }),
    buildInspection({ id: 'second', inspectorName: "sian o'brien" }),
  ];

  const results = searchRecords({ inspections }, 'sian');

  expect(results.map(({ kind }) => kind)).toEqual(['inspection', 'inspection', 'inspector']);
});

test.each([
  ['another spelling', { inspectorName: "sian o'brien", inspectorCompany: 'Hale' }, 1],
  ['another company', { inspectorName: 'Siân O’Brien', inspectorCompany: 'Okafor' }, 0],
  ['no company', { inspectorName: 'Siân O’Brien', inspectorCompany: null }, 0],
])('filters by an inspector with %s', (_description, inspector, expectedCount) => {
  const { inspections } = buildPortfolio({
    inspections: [buildInspection({ inspectorName: 'Siân O’Brien', inspectorCompany: 'Hale' })],
  });

  expect(filterByInspector(inspections, inspector)).toHaveLength(expectedCount);
});
