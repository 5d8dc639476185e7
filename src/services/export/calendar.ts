import {
  ICalAlarmType,
  ICalCalendar,
  type ICalEventData,
  ICalEventTransparency,
} from 'ical-generator';

import type { SharedFile } from '../../device/documents';
import { addDays, type CalendarDate, getToday } from '../../domain/dates';
import { createFileName } from '../../domain/fileNames';
import type { InspectionEntry } from '../../domain/portfolio';
import { REMINDER_HOUR, REMINDER_OFFSETS_DAYS } from '../../domain/reminders';
import { formatAddress, getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { readPortfolio } from '../../storage/portfolioReader';
import type { Services } from '../services';

import { writeTextExport } from './writeTextExport';

const SECONDS_PER_HOUR = 3600;
const MILLISECONDS_PER_MINUTE = 60_000;

function createExpiryEvent(inspection: InspectionEntry, expiryDate: CalendarDate): ICalEventData {
  const type = getInspectionName(inspection, inspection.property.region);
  const target = getTargetName(inspection, ', ');
  return {
    // With the same UID and a higher sequence, a second import updates the event.
    id: `${encodeURIComponent(inspection.id)}@certday`,
    sequence: Math.floor(Date.now() / MILLISECONDS_PER_MINUTE),
    allDay: true,
    // The library parses and prints a date string in UTC, so the day never shifts.
    start: expiryDate,
    end: addDays(expiryDate, 1),
    summary: t('dataExport.calendar.eventTitle', { type, target }),
    location: formatAddress(inspection.property) || null,
    transparency: ICalEventTransparency.TRANSPARENT,
    alarms: REMINDER_OFFSETS_DAYS.map((dayCount) => ({
      type: ICalAlarmType.display,
      triggerBefore: (dayCount * 24 - REMINDER_HOUR) * SECONDS_PER_HOUR,
      description: t('reminders.body', { type, target, count: dayCount }),
    })),
  };
}

/** One all-day event for each current expiry. Returns null when there is none. */
export async function createCalendarFile({
  device,
  database,
}: Services): Promise<SharedFile | null> {
  const today = getToday();
  const { inspections } = await database.read((db) => readPortfolio(db, today));
  const events = inspections.flatMap((inspection) =>
    inspection.isCurrent && inspection.expiryDate !== null
      ? [createExpiryEvent(inspection, inspection.expiryDate)]
      : [],
  );
  if (events.length === 0) return null;

  const appName = t('common.appName');
  const calendar = new ICalCalendar({
    prodId: { company: appName, product: appName, language: 'EN' },
    events,
  });
  const name = createFileName([t('dataExport.calendar.fileName'), today], 'ics');
  return writeTextExport(device, name, 'text/calendar', `${calendar.toString()}\r\n`);
}
