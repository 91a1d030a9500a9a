import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faFileInvoice } from '@fortawesome/free-solid-svg-icons/faFileInvoice';
import { use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { ListSkeleton } from '@components/molecules/ListSkeleton';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { CardList } from '@components/organisms/CardList';
import { ListPaneContext } from '@context/ListPaneContext';
import {
  selectReopenableWorkEntries,
  selectSubmittedWorkEntries,
  selectWorkEntriesWithoutWarnings,
} from '@domain/reviewInbox';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useAreWorkEntriesLoaded, useRecords } from '@hooks/useRecords';
import { useSyncNow } from '@hooks/useSyncStatus';

import { AcceptAllButton } from './AcceptAllButton';
import { ReviewRow } from './ReviewRow';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';
import { TabScreen } from '../shared/TabScreen';

/** Beside the list pane, opens workEntryId whenever nothing else is open there. */
function useDefaultDetail(listPane, workEntryId) {
  useEffect(() => {
    if (listPane && !listPane.detailRoute && workEntryId) {
      listPane.openDetail('ReviewDetail', { workEntryId });
    }
  }, [listPane, workEntryId]);
}

export function ReviewListScreen() {
  const { t } = useTranslation('review');
  const records = useRecords();
  const isOwner = useIsOwner();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const openScreen = useOpenScreen();
  const syncNow = useSyncNow();
  const listPane = use(ListPaneContext);
  const [listedStatus, setListedStatus] = useState('submitted');
  const isInbox = listedStatus === 'submitted';
  const submittedWorkEntries = selectSubmittedWorkEntries(records);
  const workEntries = isInbox ? submittedWorkEntries : selectReopenableWorkEntries(records);
  const acceptableWorkEntries = isInbox ? selectWorkEntriesWithoutWarnings(records) : [];
  const sections = useMemo(
    () => [{ title: isInbox ? undefined : t('list.notInvoiced'), items: workEntries }],
    [isInbox, workEntries, t],
  );
  useDefaultDetail(listPane, workEntries[0]?.id);

  if (!isOwner) {
    return <OwnerOnlyScreen title={t('list.title')} />;
  }

  const options = [
    { value: 'submitted', label: t('list.submitted', { count: submittedWorkEntries.length }) },
    { value: 'accepted', label: t('list.accepted') },
  ];
  const emptyState = (
    <EmptyState
      icon={isInbox ? faCheck : faFileInvoice}
      title={t(`list.empty.${listedStatus}.title`)}
      message={t(`list.empty.${listedStatus}.message`)}
    />
  );

  return (
    <TabScreen
      title={t('list.title')}
      isScrollable={false}
      footer={
        acceptableWorkEntries.length > 0 && (
          <AcceptAllButton
            workEntries={acceptableWorkEntries}
            variant={listPane ? 'tonal' : 'primary'}
            onAccepted={() => listPane?.closeDetail()}
          />
        )
      }
    >
      <CardList
        sections={sections}
        header={
          <SegmentedControl label={t('list.title')} options={options} value={listedStatus} onChange={setListedStatus} />
        }
        emptyState={areWorkEntriesLoaded ? emptyState : <ListSkeleton />}
        renderItem={(workEntry) => (
          <ReviewRow
            records={records}
            workEntry={workEntry}
            isSelected={workEntry.id === listPane?.detailRoute?.params?.workEntryId}
            onPress={() => openScreen('ReviewDetail', { workEntryId: workEntry.id })}
          />
        )}
        onRefresh={syncNow}
      />
    </TabScreen>
  );
}
