import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@components/molecules/AmountRow';
import { FigureRow } from '@components/molecules/FigureRow';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@context/FormattersContext';
import { toggleItem } from '@domain/collections';

import { ReportList } from './ReportList';
import { ResourceHoursRow } from './ResourceHoursRow';

/** Returns one list item per person or machine, followed by one per day if it is expanded. */
function buildListItems(rows, expandedIds) {
  return rows.flatMap((row) => {
    const { id } = row.resource;
    const days = expandedIds.includes(id) ? row.days : [];
    return [{ id, row }, ...days.map((day) => ({ id: `${id} ${day.date}`, day }))];
  });
}

export function HoursReport({ report, ...listProps }) {
  const { t } = useTranslation('reports');
  const { formatDuration, formatFullDate, formatNumber } = useFormatters();
  const [expandedIds, setExpandedIds] = useState([]);
  const sections = useMemo(() => [{ items: buildListItems(report.rows, expandedIds) }], [report, expandedIds]);
  const maxMinutes = Math.max(...report.rows.map((row) => row.minutes));
  const figures = [
    { label: t('hours.total'), value: formatDuration(report.minutes) },
    { label: t(`orders:totals.${report.kind}`), value: formatNumber(report.rows.length) },
  ];

  function renderItem({ id, row, day }) {
    if (day) {
      return <AmountRow isSubordinate title={formatFullDate(day.date)} amountText={formatDuration(day.minutes)} />;
    }
    return (
      <ResourceHoursRow
        row={row}
        kind={report.kind}
        maxMinutes={maxMinutes}
        isExpanded={expandedIds.includes(id)}
        onPress={() => setExpandedIds(toggleItem(expandedIds, id))}
      />
    );
  }

  return (
    <ReportList
      sections={sections}
      totals={<FigureRow figures={figures} />}
      annotation={
        report.draftMinutes > 0 && (
          <Notice message={t('hours.drafts', { duration: formatDuration(report.draftMinutes) })} />
        )
      }
      renderItem={renderItem}
      {...listProps}
    />
  );
}
