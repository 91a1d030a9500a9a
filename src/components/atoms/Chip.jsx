import { useStyles } from '@context/ThemeContext';

import { AppText } from './AppText';
import { createStyles } from './Chip.styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A filter that is toggled, opened or removed by a tap. */
export function Chip({ label, count, icon, trailingIcon, isSelected = false, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'onSurface';

  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={2}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={color} size={15} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="secondaryAmount" color={isSelected ? color : 'onSurfaceVariant'} style={styles.count}>
          {count}
        </AppText>
      )}
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={14} />}
    </Touchable>
  );
}
