import { View } from 'react-native';

import { useFormatters } from '@context/FormattersContext';
import { useTheme } from '@context/ThemeContext';

import { roundDownToScaleStep } from './camera';
import { styles } from './TileFreeMap.styles';
import { AppText } from '../../atoms/AppText';

const MAX_BAR_WIDTH_DP = 88;

export function ScaleBar({ metersPerDp }) {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const lengthMeters = roundDownToScaleStep(MAX_BAR_WIDTH_DP * metersPerDp);

  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.scaleBar, { width: lengthMeters / metersPerDp, borderColor: colors.onSurface }]} />
      <AppText variant="pill" allowFontScaling={false}>
        {formatDistance(lengthMeters)}
      </AppText>
    </View>
  );
}
