import { useRef, useState } from 'react';
import { Pressable, TextInput, useWindowDimensions } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { createStyles as createFrameStyles } from '@components/molecules/InputFrame.styles';
import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './FigureInput.styles';

const DIGIT_WIDTH = 12.5;
const CARET_WIDTH = 3;
// A larger text would hide digits of a long quantity between its two buttons.
const MAX_FONT_SCALE = 1.5;

/** A compact decimal input with its unit. Its whole box focuses it, and it grows with its text. */
export function FigureInput({ label, text, unit, isInvalid, onChangeText, onBlur }) {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const frameStyles = useStyles(createFrameStyles);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const textWidth = Math.max(text.length, 1) * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) + CARET_WIDTH;

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[frameStyles.box, styles.box, isFocused && frameStyles.focused, isInvalid && frameStyles.invalid]}
      onPress={() => inputRef.current.focus()}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={unit}
        inputMode="decimal"
        enterKeyHint="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder="0"
        placeholderTextColor={colors.onSurfaceVariant}
        // Android selects all again at each layout while this is set, and the width follows the text.
        selectTextOnFocus={!isFocused}
        style={[styles.text, { width: textWidth }]}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
      <AppText variant="secondary" style={styles.unit}>
        {unit}
      </AppText>
    </Pressable>
  );
}
