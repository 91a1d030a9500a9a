import { useState } from 'react';

import { PickerSheet } from './PickerSheet';
import { SelectInput } from '../molecules/SelectInput';

/** A form input that shows `text` and opens Picker, which receives the remaining props. */
export function PickerInput({
  Picker = PickerSheet,
  label,
  hint,
  error,
  text,
  placeholder,
  isReadOnly,
  onClear,
  ...pickerProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectProps = { label, hint, error, text, placeholder, isReadOnly, onClear };

  return (
    <>
      <SelectInput {...selectProps} onPress={() => setIsOpen(true)} />
      {isOpen && <Picker title={label} onClose={() => setIsOpen(false)} {...pickerProps} />}
    </>
  );
}
