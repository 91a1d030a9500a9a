import { useRef, useState } from 'react';
import { Pressable, TextInput, useWindowDimensions } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './FigureInput.styles';

const DIGIT_WIDTH = 13;
const MIN_DIGIT_COUNT = 5;
const MAX_DIGIT_COUNT = 9;

/** A compact decimal input with its unit below the number. Its whole box focuses it, and it grows with its text. */
export function FigureInput({ label, text, unit, isInvalid, onChangeText, onBlur }) {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const digitCount = Math.min(Math.max(text.length, MIN_DIGIT_COUNT), MAX_DIGIT_COUNT);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}
      onPress={() => inputRef.current.focus()}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={unit}
        inputMode="decimal"
        enterKeyHint="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholder="0"
        placeholderTextColor={colors.onSurfaceVariant}
        selectTextOnFocus
        style={[styles.text, { width: digitCount * DIGIT_WIDTH * fontScale }]}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
      <AppText variant="caption">{unit}</AppText>
    </Pressable>
  );
}
