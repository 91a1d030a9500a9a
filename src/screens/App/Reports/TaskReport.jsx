import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { ChartLegend } from '@components/molecules/ChartLegend';

import { ReportList } from './ReportList';
import { TASK_CHART_COLORS, TaskChartRow } from './TaskChartRow';
import { TotalsFigures } from '../shared/TotalsFigures';

/** A bar chart of revenue per task template, with each bar divided into cost and margin. */
export function TaskReport({ report, ...listProps }) {
  const { t } = useTranslation('reports');
  const sections = useMemo(
    () => [{ items: report.rows.map((row) => ({ id: row.taskTemplate.id, ...row })) }],
    [report],
  );
  const maxAmount = Math.max(...report.rows.flatMap(({ revenue, cost }) => [Number(revenue), Number(cost)]));
  const hasRows = report.rows.length > 0;
  const legendItems = [
    { label: t('money.cost'), color: TASK_CHART_COLORS.cost },
    { label: t('money.margin'), color: TASK_CHART_COLORS.margin },
    { label: t('tasks.loss'), color: TASK_CHART_COLORS.loss },
  ];

  return (
    <ReportList
      sections={sections}
      totals={<TotalsFigures totals={report} />}
      annotation={hasRows && <ChartLegend items={legendItems} />}
      footer={<AppText variant="caption">{t('tasks.footnote')}</AppText>}
      renderItem={(row) => <TaskChartRow row={row} maxAmount={maxAmount} />}
      {...listProps}
    />
  );
}
