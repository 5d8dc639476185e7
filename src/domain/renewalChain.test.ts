import { buildInspection, buildUnit } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { findChain, listLinkCandidates } from './renewalChain';

function listCandidateIds(others, overrides = {}) {
  const inspection = buildInspection({
    id: 'new',
    inspectionDate: '2027-01-09',
    expiryDate: '2028-01-09',
    ...overrides,
  });
  const portfolio = buildPortfolio({
    units: [buildUnit()],
    inspections: [inspection, ...others.map(buildInspection)],
  });
  return listLinkCandidates(portfolio, portfolio.inspectionsById.get('new')).map(({ id }) => id);
}

describe('findChain', () => {
  test.each(['a', 'b', 'c'])('returns the whole chain, oldest first, from record %s', (id) => {
    const records = [
      { id: 'c', supersedesInspectionId: 'b' },
      { id: 'unrelated', supersedesInspectionId: null },
      { id: 'a', supersedesInspectionId: null },
      { id: 'b', supersedesInspectionId: 'a' },
    ];

    expect(findChain(records, id).map((record) => record.id)).toEqual(['a', 'b', 'c']);
  });

  test('terminates on a cycle', () => {
    const records = [
      { id: 'a', supersedesInspectionId: 'b' },
      { id: 'b', supersedesInspectionId: 'a' },
    ];

    expect(findChain(records, 'a')).toHaveLength(2);
  });
});

describe('listLinkCandidates', () => {
  test.each([
    ['an earlier complete record', {}],
    ['a later complete record', { inspectionDate: '2027-02-01' }],
    ['a draft with an expiry', { state: 'draft' }],
  ])('offers %s', (_description, overrides) => {
    expect(listCandidateIds([{ id: 'other', ...overrides }])).toEqual(['other']);
  });

  test.each([
    ['a draft without an expiry', { state: 'draft', expiryDate: null }],
    ['a record of the same day', { inspectionDate: '2027-01-09' }],
    ['another type', { type: 'eicr' }],
    ['another target', { unitId: 'unit-1' }],
    ['a record of the shared areas', { isCommonAreaOnly: true }],
    ['an archived record', { archivedAt: '2026-12-01T09:00:00.000Z' }],
  ])('does not offer %s', (_description, overrides) => {
    expect(listCandidateIds([{ id: 'other', ...overrides }])).toEqual([]);
  });

  test('matches a custom name ignoring case', () => {
    const others = [
      { id: 'epc', type: 'custom', customTypeName: 'EPC' },
      { id: 'pat', type: 'custom', customTypeName: 'PAT' },
    ];

    expect(listCandidateIds(others, { type: 'custom', customTypeName: 'epc' })).toEqual(['epc']);
  });

  test('offers one record for each chain', () => {
    const others = [
      { id: 'superseded', inspectionDate: '2025-06-01' },
      { id: 'current', supersedesInspectionId: 'superseded' },
      { id: 'draft', state: 'draft', supersedesInspectionId: 'current' },
    ];

    expect(listCandidateIds(others)).toEqual(['current']);
  });

  test('lists the soonest expiry first', () => {
    const others = [{ id: 'later' }, { id: 'sooner', expiryDate: '2027-01-20' }];

    expect(listCandidateIds(others)).toEqual(['sooner', 'later']);
  });

  test('offers nothing to a record that is already linked', () => {
    const others = [{ id: 'predecessor' }, { id: 'second-boiler' }];

    expect(listCandidateIds(others, { supersedesInspectionId: 'predecessor' })).toEqual([]);
  });
});
