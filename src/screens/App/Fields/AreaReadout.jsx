import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { useFormatters } from '@context/FormattersContext';
import { useStyles } from '@context/ThemeContext';

import { createStyles } from './BoundaryEditor.styles';

/** The live area above the map. areaHa is null while the boundary is incomplete or invalid. */
export function AreaReadout({ areaHa, vertexCount }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { formatArea } = useFormatters();

  return (
    <View aria-live="polite" style={styles.readout}>
      {areaHa !== null && <AppText variant="figure">{formatArea(areaHa)}</AppText>}
      <AppText variant="caption">{t('field.cornerCount', { count: vertexCount })}</AppText>
    </View>
  );
}
