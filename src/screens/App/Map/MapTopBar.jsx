import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';
import { RadiusSlider } from '@components/molecules/RadiusSlider';
import { useStyles, useTheme } from '@context/ThemeContext';

import { createStyles } from './MapScreen.styles';
import { RadiusButton } from './RadiusButton';
import { SyncStatusPill } from '../shared/SyncStatusPill';

export function MapTopBar({ mapState, positionState, left }) {
  const { t } = useTranslation('map');
  const { isWideLayout } = useTheme();
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const hasRadiusButton = mapState.hasFields || positionState.positionStatus === 'denied';

  return (
    <View style={[styles.overlay, styles.topBar, { top, left }]}>
      <Row justify={hasRadiusButton ? 'space-between' : 'flex-end'} style={styles.topRow}>
        {hasRadiusButton && (
          <RadiusButton
            position={positionState.position}
            radiusMeters={mapState.radiusMeters}
            isExpanded={mapState.isRadiusOpen}
            onPress={mapState.toggleRadius}
          />
        )}
        <View>
          {positionState.isSamplePosition && <Pill label={t('location.sample')} tone="surface" style={styles.shadow} />}
          {!isWideLayout && <SyncStatusPill idleTone="surface" style={styles.shadow} />}
        </View>
      </Row>
      {mapState.isRadiusOpen && (
        <View style={styles.radiusCard}>
          <RadiusSlider label={t('radius.label')} radiusKm={mapState.radiusKm} onChange={mapState.setRadiusKm} />
        </View>
      )}
    </View>
  );
}
