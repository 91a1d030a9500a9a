import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Divider } from '@components/atoms/Divider';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { useStyles } from '@context/ThemeContext';
import { findNearestFields } from '@domain/fieldIndex';
import { useMapFields } from '@hooks/useMapFields';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { createStyles } from './MapScreen.styles';
import { NearbyFieldRow } from './NearbyFieldRow';
import { NoNearbyFields } from './NoNearbyFields';
import { PositionNotice } from '../shared/PositionNotice';

const PAGE_SIZE = 30;

/** Lists the fields within the radius, nearest first. Without a position it lists all, from the home point outward. */
export function NearbyFields({ List, mapState, positionState, headerButton }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const fields = useMapFields();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const { position } = positionState;
  const { workspacePosition, radiusMeters } = mapState;
  const nearbyFields = useMemo(
    () =>
      position
        ? findNearestFields(fields, position, { radiusMeters, maxCount })
        : findNearestFields(fields, workspacePosition, { maxCount }),
    [fields, position, workspacePosition, radiusMeters, maxCount],
  );

  function renderRow({ item: { field, distanceMeters } }) {
    return (
      <NearbyFieldRow
        field={field}
        distanceMeters={position ? distanceMeters : null}
        isSelected={field === mapState.selectedField}
        onPress={() => mapState.showField(field)}
      />
    );
  }

  return (
    <>
      <Row gap="none" style={styles.listHeader}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.listTitle}>
          {t(position ? 'nearby.title' : 'nearby.allTitle')}
        </AppText>
        {isOwner && (
          <IconButton icon={faPlus} label={t('field.add')} variant="text" onPress={() => openScreen('FieldEdit')} />
        )}
        {headerButton}
      </Row>
      <Divider />
      <List
        testID="nearby-fields"
        data={nearbyFields}
        renderItem={renderRow}
        keyExtractor={({ field }) => field.id}
        windowSize={5}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          position ? null : (
            <View style={styles.listMessage}>
              <PositionNotice positionState={positionState} purpose={t('location.mapPurpose')} />
            </View>
          )
        }
        ListEmptyComponent={position && <NoNearbyFields position={position} onShowField={mapState.showField} />}
        onEndReached={() => setMaxCount(nearbyFields.length + PAGE_SIZE)}
      />
    </>
  );
}
