import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Shows the system dialog while mounted. The library's component opens the dialog again whenever a callback prop
 * changes, which discards the user's selection, so this uses the imperative API.
 */
export function AndroidDateTimePicker({ mode, value, onConfirm, onDismiss }) {
  const handleValueChange = useEffectEvent((event, selectedValue) => onConfirm(selectedValue));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
