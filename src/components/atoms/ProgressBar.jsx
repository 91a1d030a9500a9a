import { View } from 'react-native';

import { useStyles } from '@context/ThemeContext';

import { createStyles } from './ProgressBar.styles';

/** Shows value as a share of max. Screen readers announce `label`. */
export function ProgressBar({ label, value, max }) {
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / max}%` }]} />
    </View>
  );
}
