import { ActivityIndicator } from 'react-native';

import { useTheme } from '@context/ThemeContext';

import { AppText } from './AppText';
import { styles } from './Button.styles';
import { BUTTON_VARIANTS } from './buttonVariants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  flex,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[size], { backgroundColor: colors[background], flex }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={size === 'large' ? 18 : 16} />}
      <AppText variant={size === 'large' ? 'rowTitle' : 'label'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
