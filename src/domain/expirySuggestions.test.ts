import { type ExpiryBasis, suggestExpiryDates } from './expirySuggestions';

function listDates(overrides: Partial<ExpiryBasis>, inspectionDate = '2027-01-09') {
  const basis = {
    region: 'UK',
    type: 'gas',
    customTypeName: null,
    previousExpiryDate: null,
  } as const;
  return suggestExpiryDates({ ...basis, ...overrides }, inspectionDate).map(
    ({ expiryDate }) => expiryDate,
  );
}

test.each([
  ['2027-03-15', '2027-01-15', '2028-01-15'],
  ['2027-03-15', '2027-01-16', '2028-03-15'],
  ['2027-03-15', '2027-03-15', '2028-03-15'],
  ['2027-03-15', '2027-03-16', '2028-03-16'],
  [null, '2028-02-29', '2029-02-28'],
])(
  'UK gas with previous expiry %s, checked %s, suggests %s first',
  (previousExpiryDate, inspectionDate, expected) => {
    expect(listDates({ previousExpiryDate }, inspectionDate)[0]).toBe(expected);
  },
);

test('offers plain 12 months beside the anniversary', () => {
  expect(listDates({ previousExpiryDate: '2027-03-15' }, '2027-01-16')).toEqual([
    '2028-03-15',
    '2028-01-16',
  ]);
});

test('offers one date when the anniversary equals 12 months', () => {
  expect(listDates({ previousExpiryDate: '2027-03-15' }, '2027-03-15')).toEqual(['2028-03-15']);
});

test.each([
  ['US', 'gas'],
  ['UK', 'alarm'],
] as const)('keeps no anniversary for %s %s', (region, type) => {
  expect(listDates({ region, type, previousExpiryDate: '2027-02-01' })).toEqual(['2028-01-09']);
});

test.each([
  ['UK', 'eicr', '2032-01-09'],
  ['UK', 'periodic', '2027-07-09'],
  ['US', 'eicr', '2032-01-09'],
  ['US', 'periodic', '2028-01-09'],
] as const)('suggests the usual period for %s %s', (region, type, expected) => {
  expect(listDates({ region, type })).toEqual([expected]);
});

test.each([
  ['UK', ' epc ', ['2037-01-09']],
  ['UK', 'Legionella', ['2029-01-09']],
  ['UK', 'Roof survey', []],
  ['US', 'Lead paint disclosure', []],
] as const)('suggests by name for the %s custom type "%s"', (region, customTypeName, expected) => {
  expect(listDates({ region, type: 'custom', customTypeName })).toEqual(expected);
});
