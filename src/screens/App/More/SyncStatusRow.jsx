import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { countRecordsBySyncState } from '@domain/syncStates';
import { useDetailRoute, useOpenScreen } from '@hooks/useOpenScreen';
import { useSyncStatus, useSyncSummary } from '@hooks/useSyncStatus';

import { SYNC_STATE_APPEARANCES } from '../shared/SyncStatusPill';

export function SyncStatusRow() {
  const { t } = useTranslation('more');
  const { formatDateTime } = useFormatters();
  const { syncItems, lastSyncAt } = useSyncStatus();
  const { state } = useSyncSummary();
  const openScreen = useOpenScreen();
  const detailRoute = useDetailRoute();
  const { pending, failed, conflict } = countRecordsBySyncState(syncItems);

  return (
    <ListRow
      title={t('links.SyncStatus')}
      subtitle={lastSyncAt ? t('sync.lastSync', { time: formatDateTime(lastSyncAt) }) : t('sync.never')}
      leading={<IconTile {...SYNC_STATE_APPEARANCES[state]} />}
      isSelected={detailRoute?.name === 'SyncStatus'}
      onPress={() => openScreen('SyncStatus')}
    >
      <AppText variant="secondary">{t('sync.pending', { count: pending })}</AppText>
      {failed + conflict > 0 && (
        <AppText variant="label" color="error">
          {t('sync.attention', { count: failed + conflict })}
        </AppText>
      )}
    </ListRow>
  );
}
