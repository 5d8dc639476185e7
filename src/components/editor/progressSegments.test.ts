import { buildChecklistItem } from '../../../dev/builders';

import { listProgressSegments } from './progressSegments';

function buildItems(results) {
  return results.map((result) => buildChecklistItem({ result }));
}

test('gives each of up to 30 items a segment', () => {
  const items = buildItems(Array(30).fill('pass'));

  expect(listProgressSegments(items)).toHaveLength(30);
});

test('merges neighbors with one result above 30 items', () => {
  const items = buildItems(['pass', 'pass', 'fail', 'pass', ...Array(27).fill(null)]);

  expect(listProgressSegments(items)).toEqual([
    { result: 'pass', itemCount: 2 },
    { result: 'fail', itemCount: 1 },
    { result: 'pass', itemCount: 1 },
    { result: null, itemCount: 27 },
  ]);
});
