import dayjs from 'dayjs';

import type { CalendarDate } from '../domain/dates';
import type { Region } from '../domain/region';

import { t } from './translate';

// Every style has a month name, because 03/04 is a different day in each region.
const DATE_FORMATS = {
  short: { UK: 'D MMM YYYY', US: 'MMM D, YYYY' },
  long: { UK: 'D MMMM YYYY', US: 'MMMM D, YYYY' },
  dayAndMonth: { UK: 'D MMM', US: 'MMM D' },
  weekday: { UK: 'dddd D MMMM', US: 'dddd, MMMM D' },
  shortMonth: { UK: 'MMM YYYY', US: 'MMM YYYY' },
  longMonth: { UK: 'MMMM YYYY', US: 'MMMM YYYY' },
  withTime: { UK: 'D MMM YYYY, HH:mm', US: 'MMM D, YYYY, h:mm A' },
};

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Also takes a timestamp, which it shows in local time. */
export function formatDate(
  date: CalendarDate,
  region: Region,
  style: keyof typeof DATE_FORMATS = 'short',
): string {
  return dayjs(date).format(DATE_FORMATS[style][region]);
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return t('common.listEnd', { start: items.slice(0, -1).join(', '), last });
}

/** Joins the parts that are present. */
export function joinParts(
  parts: readonly (string | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? t('common.kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KILOBYTE) })
    : t('common.megabytes', { size: (byteCount / BYTES_PER_MEGABYTE).toFixed(1) });
}
