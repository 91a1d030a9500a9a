import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { FigureRow } from '@components/molecules/FigureRow';
import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { countRecordsBySyncState, getErrorState, getSyncSummary } from '@domain/syncStates';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { translateErrorCode } from '@i18n/errorMessages';

import { SYNC_STATE_APPEARANCES } from '../shared/SyncStatusPill';

export function SyncSummaryCard() {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormatters();
  const syncStatus = useSyncStatus();
  const errorState = getErrorState(syncStatus.lastErrorCode);
  const state = errorState ?? getSyncSummary(syncStatus).state;
  const { icon, tone = errorState ? 'warning' : 'primary' } = SYNC_STATE_APPEARANCES[state];
  const counts = countRecordsBySyncState(syncStatus.syncItems);
  const figures = ['pending', 'conflict', 'failed'].map((status) => ({
    label: t(`counts.${status}`),
    value: formatNumber(counts[status]),
    color: status !== 'pending' && counts[status] > 0 ? 'error' : undefined,
  }));

  return (
    <Card>
      <ListRow
        title={t(`summary.${state}.title`)}
        subtitle={
          state === 'unreachable' ? translateErrorCode(t, syncStatus.lastErrorCode) : t(`summary.${state}.message`)
        }
        leading={<IconTile icon={icon} tone={tone} />}
      />
      <FigureRow figures={figures} />
    </Card>
  );
}
