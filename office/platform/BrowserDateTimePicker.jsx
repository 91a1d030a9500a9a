
import { DateTimeDialog } from '@components/organisms/DateTimeDialog';
import { useTheme } from '@context/ThemeContext';
import { useState } from 'react';

import { createInputStyle } from './BrowserDateTimePicker.styles';
import { formatDateTimeText, parseDateTimeText } from './dateTimeText';

// The years that the server accepts. Without them, a year typed as "26" would mean the year 26.
const RANGES_BY_MODE = { date: { min: '1970-01-01', max: '2199-12-31' }, time: {} };

export function BrowserDateTimePicker({ mode, title, value, onConfirm, onDismiss }) {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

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
