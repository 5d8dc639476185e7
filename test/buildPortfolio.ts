import { buildProperty } from '../dev/builders';
import { countResults } from '../src/domain/checklistItem';
import { createPortfolio } from '../src/domain/portfolio';
import type { Records } from '../src/domain/records';

/** A portfolio for domain tests, without a database. */
export function buildPortfolio(records: Partial<Records>, today = '2027-01-09') {
  const {
    properties = [buildProperty()],
    units = [],
    inspections = [],
    checklistItems = [],
    deliveries = [],
  } = records;
  const summaries = inspections.map((inspection) => ({
    ...inspection,
    resultCounts: countResults(
      checklistItems.filter((item) => item.inspectionId === inspection.id),
    ),
  }));
  return createPortfolio({ properties, units, inspections: summaries, deliveries }, today);
}
