import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CalendarDate, MONTHS_PER_YEAR } from '../../domain/dates';
import {
  type ExpiryBasis,
  type ExpirySuggestion,
  suggestExpiryDates,
} from '../../domain/expirySuggestions';
import type { Inspection } from '../../domain/inspection';
import type { Region } from '../../domain/region';
import { useReminderDates } from '../../hooks/useReminderDates';
import { useReminderStatus } from '../../hooks/useReminderStatus';
import { useSettings } from '../../hooks/useSettings';
import { formatDate, formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { Chip, ChipGroup } from '../common/Chip';
import { DateField } from '../common/DateField';
import { Columns, Field, FieldError } from '../common/Field';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

type DatePair = Pick<Inspection, 'inspectionDate' | 'expiryDate'>;

function describeSuggestion(suggestion: ExpirySuggestion, region: Region): string {
  const { kind, monthCount, expiryDate } = suggestion;
  const date = formatDate(expiryDate, region);
  if (kind === 'anniversary') return t('editor.suggestion.anniversary', { date });
  return monthCount > MONTHS_PER_YEAR
    ? t('editor.suggestion.years', { date, yearCount: monthCount / MONTHS_PER_YEAR })
    : t('editor.suggestion.months', { date, monthCount });
}

interface ReminderLineProps {
  expiryDate: CalendarDate;
  region: Region;
}

function ReminderLine({ expiryDate, region }: ReminderLineProps): ReactElement | null {
  const { remindersEnabled } = useSettings();
  const permission = useReminderStatus()?.permission ?? 'granted';
  const isEnabled = remindersEnabled && permission === 'granted';
  const dates = useReminderDates(expiryDate).map((date) => formatDate(date, region, 'dayAndMonth'));
  if (dates.length === 0) return null;

  return (
    <View style={styles.reminderLine}>
      <Icon name={isEnabled ? 'bell-outline' : 'bell-off-outline'} size={18} />
      <Text variant="secondary" color="textSecondary" style={styles.reminderText}>
        {isEnabled
          ? t('reminders.upcoming', { count: dates.length, dates: formatList(dates) })
          : t('editor.remindersOff')}
      </Text>
    </View>
  );
}

interface DateFieldsProps {
  basis: ExpiryBasis;
  value: DatePair;
  /** Receives both dates, in whatever order they are. */
  onChange: (dates: DatePair) => void;
  errors?: Partial<Record<keyof DatePair, string>>;
}

/** The two dates, with suggestions while the expiry is empty or invalid. For use in a `Card`. */
export function DateFields({ basis, value, onChange, errors }: DateFieldsProps): ReactElement {
  const { region } = basis;
  const { inspectionDate, expiryDate } = value;
  const suggestions = suggestExpiryDates(basis, inspectionDate);
  const error = errors?.inspectionDate ?? errors?.expiryDate;
  const hasValidExpiry = expiryDate !== null && errors?.expiryDate === undefined;
  const isAnniversaryOffered = suggestions.some(({ kind }) => kind === 'anniversary');

  return (
    <>
      <Columns>
        <DateField
          label={t('labels.field.inspectionDate')}
          region={region}
          value={inspectionDate}
          isInvalid={errors?.inspectionDate !== undefined}
          onChange={(date) => onChange({ inspectionDate: date, expiryDate })}
        />
        <DateField
          label={t('labels.field.expiryDate')}
          region={region}
          value={expiryDate}
          initialDate={suggestions[0]?.expiryDate}
          isInvalid={errors?.expiryDate !== undefined}
          onChange={(date) => onChange({ inspectionDate, expiryDate: date })}
          onClear={() => onChange({ inspectionDate, expiryDate: null })}
        />
      </Columns>
      {error !== undefined && <FieldError message={error} />}
      {hasValidExpiry && <ReminderLine expiryDate={expiryDate} region={region} />}
      {!hasValidExpiry && suggestions.length > 0 && (
        <Field
          label={t('editor.suggestion.label')}
          hint={isAnniversaryOffered ? t('editor.suggestion.anniversaryHint') : undefined}
        >
          <ChipGroup>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.kind}
                label={describeSuggestion(suggestion, region)}
                onPress={() => onChange({ inspectionDate, expiryDate: suggestion.expiryDate })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reminderLine: { flexDirection: 'row', gap: spacing.sm },
  reminderText: { flex: 1 },
});
