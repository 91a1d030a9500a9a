import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/atoms/Chip';
import { ChipBar } from '@components/molecules/ChipBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { CardList } from '@components/organisms/CardList';
import { useFormatters } from '@context/FormattersContext';
import { getYearAndMonth } from '@domain/calendarDates';
import { groupBy } from '@domain/collections';
import { useSyncNow } from '@hooks/useSyncStatus';
import { sizes } from '@themes/layout';

import { useOwnWorkEntries } from './useOwnWorkEntries';
import { TabScreen } from '../shared/TabScreen';
import { WorkEntryRow } from '../shared/WorkEntryRow';

const FILTERS = ['all', 'draft', 'submitted', 'accepted'];

function applyFilter(workEntries, filter) {
  return filter === 'all' ? workEntries : workEntries.filter((workEntry) => workEntry.status === filter);
}

function groupByMonth(workEntries) {
  return [...groupBy(workEntries, ({ date }) => getYearAndMonth(date))].map(([yearAndMonth, items]) => {
    const [year, monthNumber] = yearAndMonth.split('-').map(Number);
    return { year, monthNumber, items };
  });
}

export function MyEntriesScreen() {
  const { t } = useTranslation('record');
  const { formatMonth } = useFormatters();
  const { drafts, countedEntries } = useOwnWorkEntries();
  const syncNow = useSyncNow();
  const [activeFilter, setActiveFilter] = useState('all');
  const sections = useMemo(
    () => [
      { title: t('home.drafts'), items: applyFilter(drafts, activeFilter) },
      ...groupByMonth(applyFilter(countedEntries, activeFilter)).map(({ year, monthNumber, items }) => ({
        title: `${formatMonth(monthNumber)} ${year}`,
        items,
      })),
    ],
    [drafts, countedEntries, activeFilter, formatMonth, t],
  );

  return (
    <TabScreen title={t('myEntries.title')} maxWidth={sizes.formWidth} isScrollable={false}>
      <ChipBar selectedKey={activeFilter}>
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`myEntries.filters.${filter}`)}
            isSelected={filter === activeFilter}
            onPress={() => setActiveFilter(filter)}
          />
        ))}
      </ChipBar>
      <CardList
        key={activeFilter}
        sections={sections}
        renderItem={(workEntry) => <WorkEntryRow workEntry={workEntry} />}
        emptyState={
          <EmptyState icon={faStopwatch} title={t('myEntries.emptyTitle')} message={t('myEntries.emptyMessage')} />
        }
        onRefresh={syncNow}
      />
    </TabScreen>
  );
}
