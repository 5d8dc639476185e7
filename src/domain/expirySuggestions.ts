import { addMonths, type CalendarDate } from './dates';
import type { InspectionType, StandardType } from './inspectionType';
import type { Region } from './region';

// Only the UK gas and EICR periods are law. The others are common practice.
const USUAL_PERIOD_MONTHS: Record<Region, Record<StandardType, number>> = {
  UK: { gas: 12, eicr: 60, alarm: 12, periodic: 6 },
  US: { gas: 12, eicr: 60, alarm: 12, periodic: 12 },
};

const SUGGESTED_CUSTOM_TYPES: Record<Region, { name: string; monthCount: number | null }[]> = {
  UK: [
    { name: 'EPC', monthCount: 120 },
    { name: 'HMO licence', monthCount: 60 },
    { name: 'Legionella', monthCount: 24 },
    { name: 'Fire risk assessment', monthCount: 12 },
    { name: 'PAT', monthCount: 12 },
  ],
  US: [
    { name: 'Rental license', monthCount: 12 },
    { name: 'Lead paint disclosure', monthCount: null },
  ],
};

// Gas Safety (Installation and Use) Regulations 1998, regulation 36A.
const GAS_ANNIVERSARY_WINDOW_MONTHS = 2;

/** What the suggestions depend on, besides the inspection date. */
export interface ExpiryBasis {
  region: Region;
  type: InspectionType;
  customTypeName: string | null;
  /** The expiry date of the record that is being renewed. */
  previousExpiryDate: CalendarDate | null;
}

export interface ExpirySuggestion {
  /** `anniversary` counts `monthCount` from the previous expiry, `period` from the inspection. */
  kind: 'anniversary' | 'period';
  monthCount: number;
  expiryDate: CalendarDate;
}

export function listSuggestedCustomNames(region: Region): string[] {
  return SUGGESTED_CUSTOM_TYPES[region].map(({ name }) => name);
}

function findUsualPeriodMonths({ region, type, customTypeName }: ExpiryBasis): number | null {
  if (type !== 'custom') return USUAL_PERIOD_MONTHS[region][type];
  const normalizedName = customTypeName?.trim().toLowerCase();
  const customType = SUGGESTED_CUSTOM_TYPES[region].find(
    ({ name }) => name.toLowerCase() === normalizedName,
  );
  return customType?.monthCount ?? null;
}

/**
 * The first day is excluded, because sources differ on it. So is the expiry date itself, on which
 * the anniversary equals the usual period.
 */
function isInAnniversaryWindow(inspectionDate: CalendarDate, expiryDate: CalendarDate): boolean {
  const windowStartDate = addMonths(expiryDate, -GAS_ANNIVERSARY_WINDOW_MONTHS);
  return inspectionDate > windowStartDate && inspectionDate < expiryDate;
}

/** Returns the best suggestion first, and none for a custom type without a usual period. */
export function suggestExpiryDates(
  basis: ExpiryBasis,
  inspectionDate: CalendarDate,
): ExpirySuggestion[] {
  const monthCount = findUsualPeriodMonths(basis);
  if (monthCount === null) return [];

  const { region, type, previousExpiryDate } = basis;
  const suggestions: ExpirySuggestion[] = [];
  if (
    region === 'UK' &&
    type === 'gas' &&
    previousExpiryDate !== null &&
    isInAnniversaryWindow(inspectionDate, previousExpiryDate)
  ) {
    const expiryDate = addMonths(previousExpiryDate, monthCount);
    suggestions.push({ kind: 'anniversary', monthCount, expiryDate });
  }
  const expiryDate = addMonths(inspectionDate, monthCount);
  return [...suggestions, { kind: 'period', monthCount, expiryDate }];
}
