import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { Section } from '@components/molecules/Section';
import { hasOpenTimer } from '@domain/timers';
import { listPlannedOrders } from '@domain/workLists';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';
import { useToday } from '@hooks/useNow';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';

import { HoursSection } from './HoursSection';
import { PlannedOrdersSection } from './PlannedOrdersSection';
import { RunningWorkRow } from './RunningWorkRow';
import { WorkEntryRow } from '../../shared/WorkEntryRow';
import { useOwnWorkEntries } from '../useOwnWorkEntries';

const MAX_DRAFT_COUNT = 10;
const MAX_COUNTED_ENTRY_COUNT = 5;

function renderEntryRow(workEntry) {
  return <WorkEntryRow key={workEntry.id} workEntry={workEntry} />;
}

export function HomeSections() {
  const { t } = useTranslation('record');
  const today = useToday();
  const { drafts, countedEntries } = useOwnWorkEntries();
  const plannedOrders = listPlannedOrders(useRecords(), today);
  const openScreen = useOpenScreen();
  const runOnce = useDoubleTapGuard();

  if (drafts.length + countedEntries.length + plannedOrders.length === 0) {
    return <EmptyState icon={faStopwatch} title={t('home.emptyTitle')} message={t('home.emptyMessage')} />;
  }

  const runningWork = drafts.filter(hasOpenTimer);
  const returnedDrafts = drafts.filter((draft) => !hasOpenTimer(draft) && draft.reviewNote);
  const stoppedDrafts = drafts.filter((draft) => !hasOpenTimer(draft) && !draft.reviewNote);
  const ordersWithoutTimer = plannedOrders.filter((order) => runningWork.every(({ orderId }) => orderId !== order.id));
  const seeAllAction = { label: t('actions.seeAll'), onPress: () => openScreen('MyEntries') };
  return (
    <>
      {runningWork.length > 0 && (
        <Section title={t('home.running')}>
          {runningWork.map((workEntry) => (
            <RunningWorkRow key={workEntry.id} workEntry={workEntry} runOnce={runOnce} />
          ))}
        </Section>
      )}
      {returnedDrafts.length > 0 && (
        <Section title={t('notices.returned')}>{returnedDrafts.map(renderEntryRow)}</Section>
      )}
      <PlannedOrdersSection orders={ordersWithoutTimer} runOnce={runOnce} />
      {stoppedDrafts.length > 0 && (
        <Section title={t('home.drafts')} action={stoppedDrafts.length > MAX_DRAFT_COUNT && seeAllAction}>
          {stoppedDrafts.slice(0, MAX_DRAFT_COUNT).map(renderEntryRow)}
        </Section>
      )}
      {countedEntries.length > 0 && (
        <Section title={t('myEntries.title')} action={seeAllAction}>
          {countedEntries.slice(0, MAX_COUNTED_ENTRY_COUNT).map(renderEntryRow)}
        </Section>
      )}
      <HoursSection today={today} />
    </>
  );
}
