import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/atoms/Chip';
import { ChipBar } from '@components/molecules/ChipBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { ListSkeleton } from '@components/molecules/ListSkeleton';
import { Screen } from '@components/organisms/Screen';
import { useTheme } from '@context/ThemeContext';
import { getPresetPeriod } from '@domain/reports/periods';
import { useIsOwner } from '@hooks/useMembership';
import { useNow } from '@hooks/useNow';
import { useCompany } from '@hooks/useRecords';
import { useSyncNow } from '@hooks/useSyncStatus';
import { spacing } from '@themes/layout';

import { ExportButton } from './ExportButton';
import { PeriodRow } from './PeriodRow';
import { PeriodSheet } from './PeriodSheet';
import { REPORT_TYPES } from './reportTypes';
import { useReport } from './useReport';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';
import { SyncStatusPill } from '../shared/SyncStatusPill';

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const { isWideLayout } = useTheme();
  const { seasonStartMonth } = useCompany();
  const isOwner = useIsOwner();
  const now = useNow();
  const syncNow = useSyncNow();
  const [reportKey, setReportKey] = useState('billing');
  const [periodsByReportKey, setPeriodsByReportKey] = useState({});
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const { defaultPeriodKey, buildReport, ReportView } = REPORT_TYPES[reportKey];
  const period = periodsByReportKey[reportKey] ?? getPresetPeriod(defaultPeriodKey, now, seasonStartMonth);
  const report = useReport(buildReport, period);
  if (!isOwner) {
    return <OwnerOnlyScreen title={t('title')} />;
  }

  const exportButton = (
    <ExportButton reportKey={reportKey} report={report} period={period} size={isWideLayout ? 'medium' : 'large'} />
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      headerTrailing={isWideLayout ? exportButton : <SyncStatusPill />}
      footer={!isWideLayout && exportButton}
    >
      <ChipBar selectedKey={reportKey}>
        {Object.keys(REPORT_TYPES).map((key) => (
          <Chip key={key} label={t(`${key}.title`)} isSelected={key === reportKey} onPress={() => setReportKey(key)} />
        ))}
      </ChipBar>
      {report ? (
        <ReportView
          report={report}
          periodRow={<PeriodRow period={period} onPress={() => setIsPeriodSheetOpen(true)} />}
          emptyState={
            <EmptyState
              icon={faChartColumn}
              title={t(`${reportKey}.emptyTitle`)}
              message={t(`${reportKey}.emptyMessage`)}
            />
          }
          onRefresh={syncNow}
        />
      ) : (
        <ListSkeleton style={{ paddingHorizontal: spacing.lg }} />
      )}
      {isPeriodSheetOpen && (
        <PeriodSheet
          period={period}
          onChange={(nextPeriod) => setPeriodsByReportKey({ ...periodsByReportKey, [reportKey]: nextPeriod })}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
