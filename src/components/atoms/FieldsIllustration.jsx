import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './FieldsIllustration.styles';
import { Icon } from './Icon';

/** Two worked fields beside an empty one that holds icon. */
export function FieldsIllustration({ icon }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden>
      <Svg width={184} height={136} viewBox="0 0 184 136">
        <G strokeWidth={2.5} strokeLinejoin="round">
          <Path d="M4 40L75 18L82 76L17 93Z" fill={colors.primaryContainer} stroke={colors.primary} />
          <Path d="M19 100L83 82L89 124L28 131Z" fill={colors.warningContainer} stroke={colors.accent} />
          <Path d="M85 17L167 4L179 104L98 123Z" fill={colors.surface} stroke={colors.outline} strokeDasharray="7 6" />
        </G>
      </Svg>
      <View style={styles.badge}>
        <Icon icon={icon} color="onPrimary" size={20} />
      </View>
    </View>
  );
}
