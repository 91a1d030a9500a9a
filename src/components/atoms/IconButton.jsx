import { useTheme } from '@context/ThemeContext';

import { BUTTON_VARIANTS } from './buttonVariants';
import { Icon } from './Icon';
import { styles } from './IconButton.styles';
import { Touchable } from './Touchable';

/** A square button. Screen readers announce `label`. */
export function IconButton({ icon, label, variant = 'plain', size = 'medium', isRound, style, ...touchableProps }) {
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[size], isRound && styles.round, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={foreground} size={size === 'large' ? 22 : 20} />
    </Touchable>
  );
}
