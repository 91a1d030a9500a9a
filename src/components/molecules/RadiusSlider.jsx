import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@context/FormattersContext';
import { useTheme } from '@context/ThemeContext';
import { RADIUS_STEPS_KM } from '@domain/radius';
import { sizes } from '@themes/layout';

import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { Row } from '../atoms/Row';

/** Selects one of RADIUS_STEPS_KM. */
export function RadiusSlider({ label, radiusKm, isDisabled = false, onChange }) {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { formatDecimalInput } = useFormatters();
  const activeColor = isDisabled ? colors.outline : colors.primary;

  function formatRadius(kilometers) {
    return t('view.kilometers', { kilometers: formatDecimalInput(String(kilometers)) });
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
