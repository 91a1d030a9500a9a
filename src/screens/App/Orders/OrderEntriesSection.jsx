import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@components/molecules/EmptyRow';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { compareStrings } from '@domain/collections';
import { getOrderWorkEntries } from '@domain/orderRules';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { useAuthorName } from '../shared/useAuthorName';
import { WorkEntryRow } from '../shared/WorkEntryRow';

export function OrderEntriesSection({ order }) {
  const { t } = useTranslation('orders');
  const { formatRelativeDate } = useFormatters();
  const openScreen = useOpenScreen();
  const isOwner = useIsOwner();
  const getAuthorName = useAuthorName();
  const workEntries = [...getOrderWorkEntries(useRecords(), order.id)].sort((first, second) =>
    compareStrings(second.date, first.date),
  );
  const newRecordAction = {
    label: t('detail.newRecord'),
    onPress: () => openScreen('NewRecord', { orderId: order.id }),
  };

  function openWorkEntry(workEntry) {
    openScreen(isOwner && workEntry.status !== 'draft' ? 'ReviewDetail' : 'WorkEntry', { workEntryId: workEntry.id });
  }

  return (
    <Section title={t('detail.entries')} action={order.status === 'invoiced' ? undefined : newRecordAction}>
      {workEntries.length === 0 && <EmptyRow message={t('detail.noEntries')} />}
      {workEntries.map((workEntry) => (
        <WorkEntryRow
          key={workEntry.id}
          workEntry={workEntry}
          title={joinDetails([formatRelativeDate(workEntry.date), getAuthorName(workEntry)])}
          onPress={() => openWorkEntry(workEntry)}
        />
      ))}
    </Section>
  );
}
