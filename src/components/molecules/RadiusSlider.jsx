import Slider from '@react-native-community/slider';

import { useTheme } from '@context/ThemeContext';
import { METERS_PER_KILOMETER, RADIUS_STEPS_KM } from '@domain/radius';
import { useLengthFormatter } from '@i18n/useLengthFormatter';
import { sizes } from '@themes/layout';

import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { Row } from '../atoms/Row';

/** Selects one of RADIUS_STEPS_KM. */
export function RadiusSlider({ label, radiusKm, isDisabled = false, onChange }) {
  const { colors } = useTheme();
  const formatLength = useLengthFormatter();
  const activeColor = isDisabled ? colors.outline : colors.primary;

  function formatRadius(kilometers) {
    return formatLength(kilometers * METERS_PER_KILOMETER);
  }

  return (
    <Column>
      <Row justify="space-between">
        <AppText color="onSurfaceVariant">{label}</AppText>
        <AppText variant="figure" color={isDisabled ? 'onSurfaceVariant' : 'onSurface'} style={{ flexShrink: 0 }}>
          {formatRadius(radiusKm)}
        </AppText>
      </Row>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: formatRadius(radiusKm) }}
        tapToSeek
        disabled={isDisabled}
        step={1}
        maximumValue={RADIUS_STEPS_KM.length - 1}
        value={RADIUS_STEPS_KM.indexOf(radiusKm)}
        minimumTrackTintColor={activeColor}
        maximumTrackTintColor={colors.border}
        thumbTintColor={activeColor}
        thumbSize={28}
        style={{ height: sizes.touchTarget }}
        onValueChange={(stepIndex) => onChange(RADIUS_STEPS_KM[stepIndex])}
      />
      <Row aria-hidden justify="space-between">
        <AppText variant="caption">{formatRadius(RADIUS_STEPS_KM[0])}</AppText>
        <AppText variant="caption">{formatRadius(RADIUS_STEPS_KM.at(-1))}</AppText>
      </Row>
    </Column>
  );
}
