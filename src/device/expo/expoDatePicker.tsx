import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { type CalendarDate, toCalendarDate, toLocalTime } from '../../domain/dates';
import type { CalendarProps, DatePicker } from '../datePicker';

// The pickers take an instant. Unlike midnight, noon exists on every day in every time zone.
const NOON = 12;

function Calendar({ value, onChange, isDark, accentColor }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalTime(value, NOON)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      style={styles.calendar}
    />
  );
}

function pickDate(initialDate: CalendarDate): Promise<CalendarDate | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalTime(initialDate, NOON),
      // `onChange` would also fire on Cancel.
      onValueChange: (_event, date) => resolve(toCalendarDate(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'ios' ? { kind: 'inline', Calendar } : { kind: 'dialog', pickDate };
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
