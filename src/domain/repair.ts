import { addDays, type CalendarDate } from './dates';
import type { Inspection } from './inspection';
import type { InspectionEntry } from './portfolio';

const UK_EICR_REPAIR_DAYS = 28;

/** A repair happens on the day of the inspection or later, and is recorded once it is done. */
export function isValidRepairDate(
  repairDate: CalendarDate,
  inspectionDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return repairDate >= inspectionDate && repairDate <= today;
}

/** A stored date stops applying when the result is edited to a pass. */
export function getRepairDate(
  inspection: Pick<Inspection, 'overallResult' | 'remediatedDate'>,
): CalendarDate | null {
  return inspection.overallResult === 'fail' ? inspection.remediatedDate : null;
}

/** Only a failed UK EICR has a statutory repair deadline. */
export function getRepairDueDate(inspection: InspectionEntry): CalendarDate | null {
  const { status, type, property, inspectionDate } = inspection;
  if (status !== 'failed' || type !== 'eicr' || property.region !== 'UK') return null;
  return addDays(inspectionDate, UK_EICR_REPAIR_DAYS);
}
