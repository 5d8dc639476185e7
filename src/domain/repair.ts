import { addDays, type CalendarDate } from './dates';
import type { InspectionEntry } from './portfolio';

const UK_EICR_REPAIR_DAYS = 28;

/** Only a failed UK EICR has a statutory repair deadline. */
export function getRepairDueDate(inspection: InspectionEntry): CalendarDate | null {
  const { status, type, property, inspectionDate } = inspection;
  if (status !== 'failed' || type !== 'eicr' || property.region !== 'UK') return null;
  return addDays(inspectionDate, UK_EICR_REPAIR_DAYS);
}
