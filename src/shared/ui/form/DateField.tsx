import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState } from 'react';
import { type CalendarDate, MAX_RECORD_DATE, MIN_RECORD_DATE } from '../../calendarDate';
import { formatDateInput, getDateInputPattern, parseDateInput } from '../../dateInput';
import { t } from '../../i18n/translate';
import { IconButton } from '../IconButton';
import { CalendarSheet } from './CalendarSheet';
import { inputPresets } from './inputPresets';
import { TextField, type TextFieldProps } from './TextField';

export type DateFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  locale: string;
  /** These bound the calendar. The form's schema validates typed text. */
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
};

/** A date that can be typed or picked. `value` is the text; `createDateField` parses it. */
export const DateField = memo(
  ({
    locale,
    minDate = MIN_RECORD_DATE,
    maxDate = MAX_RECORD_DATE,
    ...fieldProps
  }: DateFieldProps) => {
    const [isCalendarOpen, setIsCalendarOpen] = useState(false);
    const { label, value, onChangeText } = fieldProps;
    const parsedValue = parseDateInput(value, locale);
    const isInRange =
      'date' in parsedValue && parsedValue.date >= minDate && parsedValue.date <= maxDate;
    return (
      <>
        <TextField
          {...inputPresets.date}
          placeholder={getDateInputPattern(locale).toUpperCase()}
          {...fieldProps}
          trailing={
            <IconButton
              icon={CalendarDays}
              color="accent"
              label={t('common.openCalendar', { label })}
              onPress={() => setIsCalendarOpen(true)}
            />
          }
        />
        {isCalendarOpen && (
          <CalendarSheet
            title={label}
            date={isInRange ? parsedValue.date : null}
            minDate={minDate}
            maxDate={maxDate}
            onSelect={date => {
              onChangeText(formatDateInput(date, locale));
              setIsCalendarOpen(false);
            }}
            onClose={() => setIsCalendarOpen(false)}
          />
        )}
      </>
    );
  },
);
