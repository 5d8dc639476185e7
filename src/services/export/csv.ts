import Papa from 'papaparse';

import type { SharedFile } from '../../device/documents';
import { getToday } from '../../domain/dates';
import { createFileName } from '../../domain/fileNames';
import type { InspectionEntry } from '../../domain/portfolio';
import { getInspectionName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { readPortfolio } from '../../storage/portfolioReader';
import type { Services } from '../services';

import { writeTextExport } from './writeTextExport';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// A matching cell gets a leading apostrophe. Papa Parse's own pattern misses multi-line cells.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS: Record<string, (inspection: InspectionEntry) => string | number | null> = {
  property: ({ property }) => property.name,
  unit: ({ unit }) => unit?.label ?? null,
  type: (inspection) => getInspectionName(inspection, inspection.property.region),
  inspection_date: ({ inspectionDate }) => inspectionDate,
  expiry_date: ({ expiryDate }) => expiryDate,
  // A failure is in overall_result.
  status: ({ status, dateStatus }) => (status === 'failed' ? dateStatus : status),
  overall_result: ({ overallResult }) => overallResult,
  inspector_name: ({ inspectorName }) => inspectorName,
  inspector_company: ({ inspectorCompany }) => inspectorCompany,
  certificate_ref: ({ certificateRef }) => certificateRef,
  items_pass: ({ resultCounts }) => resultCounts.pass,
  items_fail: ({ resultCounts }) => resultCounts.fail,
  items_na: ({ resultCounts }) => resultCounts.na,
};

export function formatCsv(inspections: readonly InspectionEntry[]): string {
  const cellGetters = Object.values(COLUMNS);
  const rows = inspections.map((inspection) => cellGetters.map((getCell) => getCell(inspection)));
  const csv = Papa.unparse([Object.keys(COLUMNS), ...rows], {
    newline: '\r\n',
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Returns null when there are no inspections. */
export async function createCsvFile({ device, database }: Services): Promise<SharedFile | null> {
  const today = getToday();
  const { properties, inspections } = await database.read((db) => readPortfolio(db, today));
  if (inspections.length === 0) return null;

  const csv = formatCsv(properties.flatMap((property) => property.inspections));
  return writeTextExport(
    device,
    createFileName([t('dataExport.csv.fileName'), today], 'csv'),
    'text/csv',
    csv,
  );
}
