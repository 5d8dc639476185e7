import type { ComponentType } from 'react';

import type { CalendarDate } from '../domain/dates';

export interface CalendarProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  isDark: boolean;
  accentColor: string;
}

/** iOS has a calendar view, which the app shows in a sheet. Android has a dialog of its own. */
export type DatePicker =
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> }
  | {
      kind: 'dialog';
      /** Returns null on cancel. */
      pickDate: (initialDate: CalendarDate) => Promise<CalendarDate | null>;
    };
