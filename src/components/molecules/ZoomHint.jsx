import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './ZoomHint.styles';
import { Pill } from '../atoms/Pill';

/** Says that a map has more fields in view than it draws. */
export function ZoomHint({ insets }) {
  const { t } = useTranslation('map');

  return (
    <View style={[styles.container, insets]}>
      <Pill icon={faMagnifyingGlassPlus} label={t('view.zoomHint')} style={styles.pill} />
    </View>
  );
}
