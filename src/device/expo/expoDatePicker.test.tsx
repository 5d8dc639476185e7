import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { setPlatform } from '../../../test/nativeModules';

import { createDatePicker } from './expoDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// In London this is 30 June in UTC.
const EARLY_ON_FIRST_OF_JULY = new Date('2027-07-01T00:30');

describe('ios', () => {
  function renderCalendar(props = {}) {
    setPlatform('ios');
    const { Calendar } = createDatePicker();
    render(<Calendar value="2027-03-28" isDark={false} accentColor="blue" {...props} />);
    return screen.UNSAFE_getByType(DateTimePicker);
  }

  test('shows the date at local noon', () => {
    expect(renderCalendar().props.value).toEqual(new Date('2027-03-28T12:00'));
  });

  test('follows the app’s theme', () => {
    expect(renderCalendar({ isDark: true }).props.themeVariant).toBe('dark');
  });

  test('reports the local calendar date', () => {
    const onChange = jest.fn();

    fireEvent(renderCalendar({ onChange }), 'valueChange', {}, EARLY_ON_FIRST_OF_JULY);

    expect(onChange).toHaveBeenCalledWith('2027-07-01');
  });
});

describe('android', () => {
  function openDialog() {
    setPlatform('android');
    const result = createDatePicker().pickDate('2027-03-28');
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    return { result, dialog };
  }

  test('opens on the date at local noon', () => {
    expect(openDialog().dialog.value).toEqual(new Date('2027-03-28T12:00'));
  });

  test('returns the local calendar date', async () => {
    const { result, dialog } = openDialog();

    dialog.onValueChange({}, EARLY_ON_FIRST_OF_JULY);

    expect(await result).toBe('2027-07-01');
  });

  test('returns null on cancel', async () => {
    const { result, dialog } = openDialog();

    dialog.onDismiss();

    expect(await result).toBeNull();
  });

  test('rejects when the dialog cannot open', async () => {
    const { result, dialog } = openDialog();

    dialog.onError(new Error('No activity'));

    await expect(result).rejects.toThrow('No activity');
  });
});
