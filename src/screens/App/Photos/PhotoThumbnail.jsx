import { useTranslation } from 'react-i18next';

import { Pill } from '@components/atoms/Pill';
import { Row } from '@components/atoms/Row';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@context/ThemeContext';
import { useRecordSyncState } from '@hooks/useSyncStatus';

import { Photo } from './Photo';
import { createStyles } from './Photo.styles';

export function PhotoThumbnail({ photoId, label, onPress }) {
  const { t } = useTranslation('record');
  const styles = useStyles(createStyles);
  const syncState = useRecordSyncState(photoId);

  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Photo photoId={photoId} />
      {Boolean(syncState) && (
        <Row style={styles.uploadMark}>
          <Pill label={t(`states.${syncState}`)} tone={syncState === 'pending' ? 'warning' : 'error'} />
        </Row>
      )}
    </Touchable>
  );
}
