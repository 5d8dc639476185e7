import { buildInspection, buildProperty, buildUnit } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { createCoverageRows, listMissingRecords, listTypeCoverage } from './coverage';

const UNITS = [buildUnit(), buildUnit({ id: 'unit-2', label: 'Flat 2' })];
const GAS_PROPERTY = buildProperty({ requiredTypes: ['gas'] });

function buildGasPortfolio(inspectionOverrides, units = UNITS) {
  const inspections = inspectionOverrides.map(buildInspection);
  return buildPortfolio({ properties: [GAS_PROPERTY], units, inspections });
}

function listGasCellIds(inspectionOverrides, units = UNITS) {
  const [property] = buildGasPortfolio(inspectionOverrides, units).properties;
  return createCoverageRows(property).map(({ cells }) => cells[0].inspection?.id ?? null);
}

describe('createCoverageRows', () => {
  test('covers only its own unit with a unit’s record', () => {
    expect(listGasCellIds([{ id: 'a', unitId: 'unit-2' }])).toEqual([null, 'a']);
  });

  test('covers every unit with a whole-property record', () => {
    expect(listGasCellIds([{ id: 'a' }])).toEqual(['a', 'a']);
  });

  test('covers no unit with a record of the shared areas only', () => {
    expect(listGasCellIds([{ isCommonAreaOnly: true }])).toEqual([null, null]);
  });

  test('covers no unit with an archived record', () => {
    expect(listGasCellIds([{ archivedAt: '2026-12-01T09:00:00Z' }])).toEqual([null, null]);
  });

  test('has one row for a property without units', () => {
    expect(listGasCellIds([{ id: 'a' }], [])).toEqual(['a']);
  });

  test.each([
    ['an overdue record to a valid one', { expiryDate: '2027-01-08' }, {}],
    ['a failed record to an expiring one', { overallResult: 'fail' }, { expiryDate: '2027-01-20' }],
    ['a complete record to a draft', {}, { state: 'draft', expiryDate: '2027-01-08' }],
    ['the earlier of two valid expiries', { expiryDate: '2027-05-01' }, {}],
    [
      'a renewal to the record it replaces',
      { supersedesInspectionId: 'b' },
      { expiryDate: '2027-01-08' },
    ],
  ])('prefers %s', (_description, preferred, other) => {
    const inspections = [
      { ...other, id: 'b' },
      { ...preferred, id: 'a' },
    ];

    expect(listGasCellIds(inspections, [])).toEqual(['a']);
  });

  test('shows a draft when there is no complete record', () => {
    expect(listGasCellIds([{ id: 'a', state: 'draft' }], [])).toEqual(['a']);
  });

  test('counts a custom record in the row’s status', () => {
    const licence = { type: 'custom', customTypeName: 'Licence', expiryDate: '2027-01-08' };
    const [property] = buildGasPortfolio([{ ...licence, unitId: 'unit-1' }]).properties;

    expect(createCoverageRows(property).map(({ status }) => status)).toEqual(['overdue', null]);
  });
});

describe('listMissingRecords', () => {
  test('reports gas only for the property that requires it', () => {
    const allElectric = { id: 'property-2', name: 'Canal View', requiredTypes: ['eicr', 'alarm'] };
    const portfolio = buildPortfolio({ properties: [buildProperty(), buildProperty(allElectric)] });

    const missingTypes = listMissingRecords(portfolio).map(({ records }) =>
      records.map(({ type }) => type),
    );

    expect(missingTypes).toEqual([
      ['gas', 'eicr', 'alarm'],
      ['eicr', 'alarm'],
    ]);
  });

  test('names the unit that lacks the record', () => {
    const portfolio = buildGasPortfolio([{ unitId: 'unit-1' }]);

    expect(listMissingRecords(portfolio)).toMatchObject([
      { records: [{ unit: { label: 'Flat 2' }, type: 'gas', draft: null }] },
    ]);
  });

  test('does not report an overdue record as missing', () => {
    expect(listMissingRecords(buildGasPortfolio([{ expiryDate: '2027-01-08' }]))).toEqual([]);
  });

  test('reports a record that exists only as a draft, with that draft', () => {
    const portfolio = buildGasPortfolio([{ id: 'a', state: 'draft' }], []);

    expect(listMissingRecords(portfolio)).toMatchObject([{ records: [{ draft: { id: 'a' } }] }]);
  });
});

describe('listTypeCoverage', () => {
  test.each([
    ['missing', 'one unit has no record', [{ unitId: 'unit-1' }]],
    ['overdue', 'one is overdue and one missing', [{ unitId: 'unit-1', expiryDate: '2027-01-08' }]],
    ['valid', 'a renewal is in draft', [{}, { id: 'b', state: 'draft' }]],
    [
      'failed',
      'the shared areas failed',
      [{}, { id: 'b', isCommonAreaOnly: true, overallResult: 'fail' }],
    ],
  ])('summarizes a required type as %s when %s', (status, _description, inspections) => {
    const [property] = buildGasPortfolio(inspections).properties;

    expect(listTypeCoverage(property)).toEqual([{ type: 'gas', status }]);
  });

  test('summarizes an optional type as partial when one unit has no record', () => {
    const [property] = buildGasPortfolio([{ type: 'periodic', unitId: 'unit-1' }]).properties;

    expect(listTypeCoverage(property)).toContainEqual({ type: 'periodic', status: 'partial' });
  });
});
