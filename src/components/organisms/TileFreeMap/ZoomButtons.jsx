import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './TileFreeMap.styles';
import { MapButton } from '../../molecules/MapButton';

export function ZoomButtons({ onZoomIn, onZoomOut }) {
  const { t } = useTranslation('map');

  return (
    <View style={styles.zoomButtons}>
      <MapButton icon={faPlus} label={t('view.zoomIn')} onPress={onZoomIn} />
      <MapButton icon={faMinus} label={t('view.zoomOut')} onPress={onZoomOut} />
    </View>
  );
}
