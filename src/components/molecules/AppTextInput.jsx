import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useStyles, useTheme } from '@context/ThemeContext';

import { InputFrame } from './InputFrame';
import { createStyles } from './InputFrame.styles';
import { AppText } from '../atoms/AppText';

/** A labelled text input. onChange receives the text; `suffix` is a unit and `trailing` a button. */
export function AppTextInput({ label, hint, error, flex, value, suffix, trailing, onChange, onBlur, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputFrame label={label} hint={hint} error={error} flex={flex}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
          inputProps.readOnly && styles.readOnly,
        ]}
      >
        <TextInput
          aria-label={label}
          value={value ?? ''}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          style={[styles.text, inputProps.multiline && styles.multiline]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <AppText color="onSurfaceVariant" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
    </InputFrame>
  );
}
