import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { useState } from 'react';

import { useFormatters } from '@context/FormattersContext';
import { usePlatform } from '@context/PlatformContext';
import { parseCalendarDate, convertToCalendarDate } from '@domain/calendarDates';

import { SelectInput } from './SelectInput';

/** Edits a calendar date (YYYY-MM-DD, or null) with the platform's picker. */
export function DateInput({ label, value, isClearable = false, onChange, ...selectProps }) {
  const { DateTimePicker } = usePlatform();
  const { formatFullDate } = useFormatters();
  const [pickerDate, setPickerDate] = useState(null);

  function handleConfirm(date) {
    setPickerDate(null);
    onChange(convertToCalendarDate(date));
  }

  return (
    <>
      <SelectInput
        label={label}
        text={value && formatFullDate(value)}
        icon={faCalendar}
        onPress={() => setPickerDate(value ? parseCalendarDate(value) : new Date())}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...selectProps}
      />
      {pickerDate && (
        <DateTimePicker
          mode="date"
          title={label}
          value={pickerDate}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
