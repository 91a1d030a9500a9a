import { DateTimeDialog } from '@components/organisms/DateTimeDialog';
import { useFormatters } from '@context/FormattersContext';
import { useTheme } from '@context/ThemeContext';
import { convertToCalendarDate } from '@domain/calendarDates';
import { useState } from 'react';

import { createInputStyle } from './BrowserDateTimePicker.styles';
import { formatDateTimeText, parseDateTimeText } from './dateTimeText';

// The years that the server accepts. Without them, a year typed as "26" would mean the year 26.
const RANGES_BY_MODE = { date: { min: '1970-01-01', max: '2199-12-31' }, time: {} };

export function BrowserDateTimePicker({ mode, title, value, onConfirm, onDismiss }) {
  const theme = useTheme();
  const { formatFullDate } = useFormatters();
  const [selectedValue, setSelectedValue] = useState(value);
  // The input orders day and month by the browser's language, which can differ from the app's.
  const dateText = mode === 'date' ? formatFullDate(convertToCalendarDate(selectedValue ?? value)) : undefined;

  function handleChange({ target }) {
    setSelectedValue(target.validity.valid ? parseDateTimeText(target.value, mode, value) : null);
  }

  function handleKeyDown({ key }) {
    if (key === 'Enter' && selectedValue) {
      onConfirm(selectedValue);
    }
  }

  return (
    <DateTimeDialog
      title={title}
      message={dateText}
      isValid={selectedValue !== null}
      onConfirm={() => onConfirm(selectedValue)}
      onDismiss={onDismiss}
    >
      <input
        autoFocus
        type={mode}
        aria-label={title}
        data-testid="date-time-picker"
        defaultValue={formatDateTimeText(value, mode)}
        style={createInputStyle(theme)}
        onChange={handleChange}
        onKeyDown={handleKeyDown}
        {...RANGES_BY_MODE[mode]}
      />
    </DateTimeDialog>
  );
}
