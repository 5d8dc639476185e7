import { type ComponentType, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { CalendarProps } from '../../device/datePicker';
import type { CalendarDate } from '../../domain/dates';
import type { Region } from '../../domain/region';
import { useAction } from '../../hooks/useAction';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { useDevice } from '../../providers/servicesContext';
import { useToday } from '../../providers/todayContext';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';

import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CalendarFormProps {
  Calendar: ComponentType<CalendarProps>;
  initialDate: CalendarDate;
  onDone: (date: CalendarDate) => void;
}

// iOS emits no change when the date already shown is chosen, so Done commits the shown date.
function CalendarForm({ Calendar, initialDate, onDone }: CalendarFormProps): ReactElement {
  const { isDark, colors } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <Calendar
        value={date}
        onChange={setDate}
        isDark={isDark}
        accentColor={colors.tones.primary.color}
      />
      <Button label={t('common.done')} onPress={() => onDone(date)} />
    </>
  );
}

/** Returns a function that opens the platform's date picker, and resolves to null on cancel. */
export function usePickDate(): (
  title: string,
  initialDate: CalendarDate,
) => Promise<CalendarDate | null> {
  const { datePicker } = useDevice();
  const dialogs = useDialogs();
  return function pickDate(title, initialDate) {
    if (datePicker.kind === 'dialog') return datePicker.pickDate(initialDate);
    return dialogs.openSheet<CalendarDate>({
      title,
      renderContent: (close) => (
        <CalendarForm Calendar={datePicker.Calendar} initialDate={initialDate} onDone={close} />
      ),
    });
  };
}

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  region: Region;
  onChange: (date: CalendarDate) => void;
  /** When given, a chosen date can be cleared. */
  onClear?: () => void;
  /** Where the picker starts while there is no value. Defaults to today. */
  initialDate?: CalendarDate | null;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
}

/** Not for use inside a sheet, which the iOS calendar's sheet would replace. */
export function DateField({
  value,
  region,
  onChange,
  onClear,
  initialDate,
  isInvalid = false,
  ...field
}: DateFieldProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const pickDate = usePickDate();
  const pick = useAction(async () => {
    const date = await pickDate(field.label, value ?? initialDate ?? today);
    if (date !== null) onChange(date);
  });
  const text = value === null ? t('common.chooseDate') : formatDate(value, region);
  const canClear = onClear !== undefined && value !== null;

  return (
    <Field {...field}>
      <View style={[styles.box, (isInvalid || field.error !== undefined) && styles.invalid]}>
        <Touchable aria-label={`${field.label}: ${text}`} onPress={pick.run} style={styles.button}>
          <Text color={value === null ? 'textSecondary' : 'text'} style={styles.text}>
            {text}
          </Text>
          {!canClear && <Icon name="calendar-blank-outline" size={20} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close"
            label={t('common.clearField', { label: field.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, margin: -1, borderColor: colors.tones.danger.color },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
}));
