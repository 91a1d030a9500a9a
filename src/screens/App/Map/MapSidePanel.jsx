import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@components/atoms/Button';
import { useStyles } from '@context/ThemeContext';

import { EmptyWorkspaceCard } from './EmptyWorkspaceCard';
import { FieldCard } from './FieldCard';
import { createStyles } from './MapScreen.styles';
import { NearbyFields } from './NearbyFields';

/** The cards that stand beside the map in the wide layout. The field's card is last, so that no row moves. */
export function MapSidePanel({ mapState, positionState }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { position } = positionState;
  const field = mapState.selectedField ?? mapState.currentField;
  const closeButton = mapState.selectedField && (
    <Button label={t('actions.close')} icon={faXmark} variant="plain" size="medium" onPress={mapState.goBack} />
  );

  return (
    <View style={[styles.overlay, styles.sidePanel, { top }]}>
      {mapState.hasFields ? (
        <View style={styles.sideList}>
          <NearbyFields List={FlatList} mapState={mapState} positionState={positionState} />
        </View>
      ) : (
        <View style={styles.sideCard}>
          <EmptyWorkspaceCard positionState={positionState} />
        </View>
      )}
      {field && (
        <View style={styles.sideCard}>
          <FieldCard
            field={field}
            position={position}
            isCurrent={field === mapState.currentField}
            dismissButton={closeButton}
          />
        </View>
      )}
    </View>
  );
}
