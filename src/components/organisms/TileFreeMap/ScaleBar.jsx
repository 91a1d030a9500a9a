import { View } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { useLengthFormatter } from '@i18n/useLengthFormatter';

import { roundDownToScaleStep } from './camera';
import { styles } from './TileFreeMap.styles';
import { AppText } from '../../atoms/AppText';

const MAX_BAR_WIDTH_DP = 88;

export function ScaleBar({ metersPerDp, mapColors }) {
  const { colors } = useTheme();
  const formatLength = useLengthFormatter();
  const lengthMeters = roundDownToScaleStep(MAX_BAR_WIDTH_DP * metersPerDp);

  return (
    <View aria-hidden style={[styles.scale, { backgroundColor: mapColors.scaleBackground }]}>
      <View style={[styles.scaleBar, { width: lengthMeters / metersPerDp, borderColor: colors.onSurface }]} />
      <AppText variant="pill" allowFontScaling={false}>
        {formatLength(lengthMeters)}
      </AppText>
    </View>
  );
}
