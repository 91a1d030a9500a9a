import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { CardList } from '@components/organisms/CardList';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@context/FormattersContext';
import { getSyncItemsByRecordId } from '@domain/syncStates';
import { useRecords } from '@hooks/useRecords';
import { useSyncNow, useSyncStatus } from '@hooks/useSyncStatus';
import { sizes } from '@themes/layout';

import { BlockedItemRow } from './BlockedItemRow';
import { DeliveryRow } from './DeliveryRow';
import { DraftsNotice } from './DraftsNotice';
import { PendingItemRow } from './PendingItemRow';
import { SyncSummaryCard } from './SyncSummaryCard';

/** Each record has one row, for its first item: only that one can be sent, failed or in conflict. */
function buildSections(t, records, syncItems, deliveries) {
  const itemsByRecordId = getSyncItemsByRecordId(syncItems);
  const isCurrent = ({ table, recordId }) => records[table].has(recordId) && !itemsByRecordId.has(recordId);
  const rows = [...itemsByRecordId].map(([id, [syncItem, ...laterItems]]) => ({
    id,
    syncItem,
    laterItems,
  }));
  return [
    { title: t('sections.blocked'), items: rows.filter(({ syncItem }) => syncItem.status !== 'pending') },
    { title: t('sections.pending'), items: rows.filter(({ syncItem }) => syncItem.status === 'pending') },
    {
      title: t('sections.delivered'),
      items: deliveries.filter(isCurrent).map((delivery) => ({ id: `delivery:${delivery.recordId}`, delivery })),
    },
  ];
}

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatters();
  const { syncItems, deliveries, isSyncing, lastSyncAt } = useSyncStatus();
  const syncNow = useSyncNow();
  const records = useRecords();
  const sections = useMemo(() => buildSections(t, records, syncItems, deliveries), [t, records, syncItems, deliveries]);
  const header = (
    <>
      <SyncSummaryCard />
      <DraftsNotice />
    </>
  );

  function renderRow({ syncItem, laterItems, delivery }) {
    if (delivery) {
      return <DeliveryRow delivery={delivery} />;
    }
    return syncItem.status === 'pending' ? (
      <PendingItemRow syncItem={syncItem} syncItems={syncItems} />
    ) : (
      <BlockedItemRow syncItem={syncItem} laterItemCount={laterItems.length} />
    );
  }

  return (
    <Screen
      title={t('more:links.SyncStatus')}
      subtitle={lastSyncAt && t('more:sync.lastSync', { time: formatDateTime(lastSyncAt) })}
      maxWidth={sizes.formWidth}
      isScrollable={false}
      footer={
        <Button label={t('syncNow')} icon={faArrowsRotate} variant="tonal" isLoading={isSyncing} onPress={syncNow} />
      }
    >
      <CardList header={header} sections={sections} renderItem={renderRow} onRefresh={syncNow} />
    </Screen>
  );
}
