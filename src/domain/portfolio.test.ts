import { buildInspection, buildUnit } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

/** One chain with a record for each state, a year apart from 2024 on. */
function buildChain(states) {
  const inspections = states.map((state, index) =>
    buildInspection({
      id: `record-${index}`,
      state,
      inspectionDate: `${2024 + index}-06-01`,
      expiryDate: `${2025 + index}-06-01`,
      supersedesInspectionId: index === 0 ? null : `record-${index - 1}`,
    }),
  );
  return buildPortfolio({ inspections }).inspections.reverse();
}

test.each([
  [
    ['complete', 'complete'],
    [false, true],
  ],
  [
    ['complete', 'draft'],
    [true, true],
  ],
  [
    ['complete', 'draft', 'complete'],
    [false, false, true],
  ],
  [
    ['complete', 'complete', 'draft'],
    [false, true, true],
  ],
])('in the chain %j, the current records are %j', (states, expectedFlags) => {
  expect(buildChain(states).map((entry) => entry.isCurrent)).toEqual(expectedFlags);
});

test('a record is renewed on the date of its next complete successor', () => {
  const entries = buildChain(['complete', 'complete', 'complete']);

  expect(entries.map((entry) => entry.renewedDate)).toEqual(['2025-06-01', '2026-06-01', null]);
});

test('sorts unit labels by their numbers', () => {
  const units = ['Flat 10', 'Flat 2'].map((label) => buildUnit({ id: label, label }));

  expect(buildPortfolio({ units }).units.map((unit) => unit.label)).toEqual(['Flat 2', 'Flat 10']);
});
