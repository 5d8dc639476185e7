import { selectSuggestedInspectors } from './inspector';

function buildInspector(inspectorName: string | null, inspectorCompany: string | null = null) {
  return { inspectorName, inspectorCompany, inspectorRegNo: null };
}

test('keeps the first entry of a name, ignoring case', () => {
  const inspectors = [buildInspector('Rosa', 'New firm'), buildInspector('ROSA', 'Old firm')];

  expect(selectSuggestedInspectors(inspectors)).toEqual([buildInspector('Rosa', 'New firm')]);
});

test('skips an entry without a name', () => {
  expect(selectSuggestedInspectors([buildInspector(null, 'Okafor Heating')])).toEqual([]);
});

test('suggests at most five inspectors', () => {
  const inspectors = [...'ABCDEF'].map((name) => buildInspector(name));

  expect(selectSuggestedInspectors(inspectors)).toHaveLength(5);
});
