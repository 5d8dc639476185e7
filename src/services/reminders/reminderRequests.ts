import { groupBy } from '../../domain/collections';
import { toCalendarDate } from '../../domain/dates';
import { planReminders } from '../../domain/reminders';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { Db } from '../../storage/database';
import { readPortfolio } from '../../storage/portfolioReader';

export interface ReminderRequest {
  inspectionId: string;
  fireAt: Date;
  title: string;
  body: string;
}

/** Returns the planned reminders with their text, by inspection id. */
export async function readReminderRequests(
  db: Db,
  now: Date,
): Promise<Map<string, ReminderRequest[]>> {
  const { inspections } = await readPortfolio(db, toCalendarDate(now));
  const requests = planReminders(inspections, now).map(
    ({ inspection, daysBeforeExpiry, fireAt }) => {
      const type = getInspectionName(inspection, inspection.property.region);
      const target = getTargetName(inspection, ', ');
      return {
        inspectionId: inspection.id,
        fireAt,
        title: t('reminders.title', { type }),
        body: t('reminders.body', { type, target, count: daysBeforeExpiry }),
      };
    },
  );
  return groupBy(requests, (request) => request.inspectionId);
}
