import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@components/atoms/Column';
import { EmptyRow } from '@components/molecules/EmptyRow';
import { LoadingState } from '@components/molecules/LoadingState';
import { MonthlyBarChart } from '@components/molecules/MonthlyBarChart';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { getSeasonRange, parseCalendarDate } from '@domain/calendarDates';
import { selectOrders } from '@domain/orderList';
import { getOrderWorkEntries } from '@domain/orderRules';
import { calculateSeasonTotals } from '@domain/seasonTotals';
import { useToday } from '@hooks/useNow';
import { useAreWorkEntriesLoaded, useCompany, useRecords } from '@hooks/useRecords';

import { TotalsFigures } from '../shared/TotalsFigures';

function useCustomerSeason(customerId) {
  const records = useRecords();
  const { seasonStartMonth } = useCompany();
  const today = useToday();

  return useMemo(() => {
    const seasonRange = getSeasonRange(parseCalendarDate(today), seasonStartMonth);
    const workEntries = selectOrders(records, customerId).flatMap((order) => getOrderWorkEntries(records, order.id));
    return calculateSeasonTotals(records, workEntries, seasonRange);
  }, [records, customerId, today, seasonStartMonth]);
}

/** This season's figures above the monthly revenue. Selecting a bar shows that month's figures. */
export function SeasonSection({ customerId }) {
  const { t } = useTranslation('customers');
  const { formatMoney, formatMonth } = useFormatters();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const { totals, months } = useCustomerSeason(customerId);
  const [selectedMonthNumber, setSelectedMonthNumber] = useState(null);
  const selectedMonth = months.find(({ monthNumber }) => monthNumber === selectedMonthNumber);
  const seasonTitle = t('detail.season', { month: formatMonth(months[0].monthNumber) });

  if (totals.revenue.eq(0) && !totals.cost?.gt(0)) {
    return (
      <Section title={seasonTitle}>
        {areWorkEntriesLoaded ? <EmptyRow message={t('detail.noSeasonRevenue')} /> : <LoadingState />}
      </Section>
    );
  }

  return (
    <Section
      title={selectedMonth ? formatMonth(selectedMonthNumber) : seasonTitle}
      action={selectedMonth && { label: t('detail.wholeSeason'), onPress: () => setSelectedMonthNumber(null) }}
    >
      <Column>
        <TotalsFigures totals={selectedMonth ?? totals} decimalPlaces={0} />
        <MonthlyBarChart
          months={months.map(({ monthNumber, revenue }) => ({
            monthNumber,
            value: revenue.toNumber(),
            valueText: formatMoney(revenue, { decimalPlaces: 0 }),
          }))}
          selectedMonthNumber={selectedMonthNumber}
          onSelect={setSelectedMonthNumber}
        />
      </Column>
    </Section>
  );
}
