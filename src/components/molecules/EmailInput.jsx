import { AppTextInput } from './AppTextInput';

export function EmailInput(inputProps) {
  return <AppTextInput autoCapitalize="none" autoCorrect={false} inputMode="email" {...inputProps} />;
}
