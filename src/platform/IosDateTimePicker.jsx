import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { Column } from '@components/atoms/Column';
import { DateTimeDialog } from '@components/organisms/DateTimeDialog';
import { useFormatters } from '@context/FormattersContext';
import { useTheme } from '@context/ThemeContext';

export function IosDateTimePicker({ mode, title, value, onConfirm, onDismiss }) {
  const { colors, isDark } = useTheme();
  const { locale } = useFormatters();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <DateTimeDialog title={title} onConfirm={() => onConfirm(selectedValue)} onDismiss={onDismiss}>
      <Column align="center">
        <NativeDateTimePicker
          testID="date-time-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          locale={locale}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(event, changedValue) => setSelectedValue(changedValue)}
        />
      </Column>
    </DateTimeDialog>
  );
}
