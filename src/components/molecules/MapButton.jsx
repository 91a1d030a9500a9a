import { useStyles } from '@context/ThemeContext';

import { createStyles } from './MapButton.styles';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';

/** An icon button that floats above a map. Screen readers announce `label`. */
export function MapButton({ icon, label, color = 'onSurfaceVariant', ...touchableProps }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon icon={icon} color={color} size={20} />
    </Touchable>
  );
}
