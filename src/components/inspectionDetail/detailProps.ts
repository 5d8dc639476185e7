import type { InspectionEntry, Portfolio } from '../../domain/portfolio';
import type { InspectionRecord } from '../../domain/records';

/** One inspection as Inspection Detail reads it. */
export interface DetailProps {
  /** Its status, and its counts. */
  inspection: InspectionEntry;
  /** Its items, files, notes and signature. */
  record: InspectionRecord;
  portfolio: Portfolio;
}
