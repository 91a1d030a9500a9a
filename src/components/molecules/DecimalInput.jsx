import { AppTextInput } from './AppTextInput';
import { useDecimalText } from './useDecimalText';

/** Edits a decimal string, typed with a comma or a point. */
export function DecimalInput({ value, error, onChange, ...inputProps }) {
  const { text, ambiguityError, changeText } = useDecimalText(value, onChange);

  return (
    <AppTextInput
      inputMode="decimal"
      selectTextOnFocus
      value={text}
      error={ambiguityError ?? error}
      onChange={changeText}
      {...inputProps}
    />
  );
}
