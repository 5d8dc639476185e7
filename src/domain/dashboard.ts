import { listMissingRecords, type PropertyMissingRecords } from './coverage';
import { compareDates } from './dates';
import { filterInspections, sortByExpiry } from './inspectionFilters';
import type { InspectionEntry, Portfolio } from './portfolio';
import { type DueCopy, listDueCopies } from './tenantCopies';
import { type ExpiryMonth, listExpiryMonths } from './upcomingExpiries';

export const TILE_STATUSES = ['overdue', 'expiring', 'all'] as const;
export type TileStatus = (typeof TILE_STATUSES)[number];

export interface DashboardSummary {
  hasProperties: boolean;
  hasInspections: boolean;
  /** There is a current, complete record; nothing needs attention; no required record is missing. */
  isEverythingInDate: boolean;
  tileCounts: Record<TileStatus, number>;
  attentionInspections: InspectionEntry[];
  /** The most recently edited first. */
  drafts: InspectionEntry[];
  missingRecords: PropertyMissingRecords[];
  dueCopies: DueCopy[];
  expiryMonths: ExpiryMonth[];
}

export function createDashboardSummary(portfolio: Portfolio): DashboardSummary {
  const { inspections } = portfolio;
  const attentionInspections = filterInspections(inspections, { status: 'attention' });
  const missingRecords = listMissingRecords(portfolio);
  const hasCurrentRecord = inspections.some(
    (inspection) => inspection.isCurrent && inspection.state === 'complete',
  );

  return {
    hasProperties: portfolio.properties.length > 0,
    hasInspections: inspections.length > 0,
    isEverythingInDate:
      hasCurrentRecord && attentionInspections.length === 0 && missingRecords.length === 0,
    tileCounts: {
      overdue: filterInspections(inspections, { status: 'overdue' }).length,
      expiring: filterInspections(inspections, { status: 'expiring' }).length,
      all: inspections.length,
    },
    attentionInspections: sortByExpiry(attentionInspections),
    drafts: filterInspections(inspections, { status: 'draft' }).sort((first, second) =>
      compareDates(second.updatedAt, first.updatedAt),
    ),
    missingRecords,
    dueCopies: listDueCopies(portfolio),
    expiryMonths: listExpiryMonths(portfolio),
  };
}
