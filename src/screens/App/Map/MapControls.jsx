import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { Touchable } from '@components/atoms/Touchable';
import { MapButton } from '@components/molecules/MapButton';
import { useStyles } from '@context/ThemeContext';
import { spacing } from '@themes/layout';

import { LayersSheet } from './LayersSheet';
import { createStyles } from './MapScreen.styles';

const SHORT_LEGEND_APPEARANCES = ['in_progress', 'open', 'done'];

/** On a lower map the legend would cover the position. */
const MIN_HEIGHT_FOR_LEGEND = 190;
const MIN_HEIGHT_FOR_STACKED_BUTTONS = 116;

/** The short legend and the buttons along the bottom of the uncovered map. */
export function MapControls({ mapState, positionState, insets, uncoveredHeight, hasTiles, mapColors }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const [isLayersOpen, setIsLayersOpen] = useState(false);

  return (
    <View style={[styles.overlay, insets]}>
      {mapState.hasFields && uncoveredHeight >= MIN_HEIGHT_FOR_LEGEND && (
        <Touchable
          aria-label={t('legend.title')}
          hitSlop={spacing.sm}
          style={styles.legend}
          onPress={() => setIsLayersOpen(true)}
        >
          {SHORT_LEGEND_APPEARANCES.map((appearance) => (
            <Row key={appearance} gap="xs">
              <View style={[styles.legendDot, { backgroundColor: mapColors.fields[appearance].stroke }]} />
              <AppText variant="pill" allowFontScaling={false}>
                {t(`legend.${appearance}`)}
              </AppText>
            </Row>
          ))}
        </Touchable>
      )}
      <View
        style={[
          styles.overlay,
          styles.buttons,
          uncoveredHeight < MIN_HEIGHT_FOR_STACKED_BUTTONS && styles.compactButtons,
        ]}
      >
        <MapButton icon={faLayerGroup} label={t('layers.title')} onPress={() => setIsLayersOpen(true)} />
        {positionState.position ? (
          <MapButton
            icon={faLocationCrosshairs}
            label={t('view.locate')}
            color={mapState.focus.isFollowingClosely ? 'info' : 'onSurfaceVariant'}
            onPress={mapState.resetView}
          />
        ) : (
          <MapButton icon={faHouse} label={t('view.centerHome')} onPress={mapState.resetView} />
        )}
      </View>
      {isLayersOpen && <LayersSheet hasTiles={hasTiles} mapColors={mapColors} onClose={() => setIsLayersOpen(false)} />}
    </View>
  );
}
