import { ActivityIndicator } from 'react-native';

import { useTheme } from '@context/ThemeContext';

import { AppText } from './AppText';
import { styles } from './Button.styles';
import { BUTTON_VARIANTS } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** With large text, a button with `flex` starts from its label's width, so that a wrapping Row can stack it. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  flex,
  isLoading = false,
  isDisabled = false,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = BUTTON_VARIANTS[variant];
  const flexStyle = flex && isLargeText ? { flexGrow: flex, flexShrink: 1 } : { flex };

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, flexStyle, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={size === 'large' ? 18 : 16} />}
      <AppText
        variant={size === 'large' ? 'rowTitle' : 'label'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
