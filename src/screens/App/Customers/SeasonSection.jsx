import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@components/atoms/Column';
import { EmptyRow } from '@components/molecules/EmptyRow';
import { FigureRow } from '@components/molecules/FigureRow';
import { LoadingState } from '@components/molecules/LoadingState';
import { MonthlyBarChart } from '@components/molecules/MonthlyBarChart';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { getSeasonRange, parseCalendarDate } from '@domain/calendarDates';
import { selectOrders } from '@domain/orderList';
import { getOrderWorkEntries } from '@domain/orderRules';
import { calculateSeasonTotals } from '@domain/seasonTotals';
import { useCanViewCosts } from '@hooks/useMembership';
import { useToday } from '@hooks/useNow';
import { useAreWorkEntriesLoaded, useCompany, useRecords } from '@hooks/useRecords';

import { getMarginColor } from '../shared/marginColor';

function useCustomerSeason(customerId) {
  const records = useRecords();
  const { seasonStartMonth } = useCompany();
  const today = useToday();

  return useMemo(() => {
    const seasonRange = getSeasonRange(parseCalendarDate(today), seasonStartMonth);
    const workEntries = selectOrders(records, customerId).flatMap((order) => getOrderWorkEntries(records, order.id));
    return { ...seasonRange, ...calculateSeasonTotals(records, workEntries, seasonRange) };
  }, [records, customerId, today, seasonStartMonth]);
}

/** This season's figures above the monthly revenue. Selecting a bar shows that month's figures. */
export function SeasonSection({ customerId }) {
  const { t } = useTranslation('customers');
  const { formatDate, formatMoney, formatMonth } = useFormatters();
  const areWorkEntriesLoaded = useAreWorkEntriesLoaded();
  const canViewCosts = useCanViewCosts();
  const { startDate, totals, months } = useCustomerSeason(customerId);
  const [selectedMonthNumber, setSelectedMonthNumber] = useState(null);
  const selectedMonth = months.find(({ monthNumber }) => monthNumber === selectedMonthNumber);
  const formatAmount = (amount, isSigned) => formatMoney(amount, { isSigned, decimalPlaces: 0 });

  function listFigures({ revenue, cost, margin }) {
    const revenueFigure = { label: t('money.revenue'), value: formatAmount(revenue) };
    if (!canViewCosts || cost === null) {
      return [revenueFigure];
    }
    return [
      revenueFigure,
      { label: t('money.cost'), value: formatAmount(cost) },
      { label: t('money.margin'), value: formatAmount(margin, true), color: getMarginColor(margin) },
    ];
  }

  if (totals.revenue.eq(0) && !totals.cost?.gt(0)) {
    return (
      <Section title={t('detail.season')}>
        {areWorkEntriesLoaded ? (
          <EmptyRow message={t('detail.noSeasonRevenue', { date: formatDate(startDate) })} />
        ) : (
          <LoadingState />
        )}
      </Section>
    );
  }

  return (
    <Section
      title={selectedMonth ? formatMonth(selectedMonthNumber) : t('detail.season')}
      action={selectedMonth && { label: t('detail.wholeSeason'), onPress: () => setSelectedMonthNumber(null) }}
    >
      <Column>
        <FigureRow figures={listFigures(selectedMonth ?? totals)} />
        <MonthlyBarChart
          months={months.map(({ monthNumber, revenue }) => ({
            monthNumber,
            value: revenue.toNumber(),
            valueText: formatAmount(revenue),
          }))}
          selectedMonthNumber={selectedMonthNumber}
          onSelect={setSelectedMonthNumber}
        />
      </Column>
    </Section>
  );
}
