import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { EmptyState } from '@components/molecules/EmptyState';
import { FigureRow } from '@components/molecules/FigureRow';
import { useFormatters } from '@context/FormattersContext';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { sizes } from '@themes/layout';

import { useCountText } from './useCountText';
import { TabScreen } from '../shared/TabScreen';

export function ResultStep({ kind, fileName, save: { rowGroups, recordIds }, onRestart }) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const translateCount = useCountText();
  const openScreen = useOpenScreen();
  const rowCounts = {
    saved: recordIds.length,
    duplicates: rowGroups.duplicates.length,
    skipped: rowGroups.all.length - recordIds.length - rowGroups.duplicates.length,
  };
  const figures = Object.entries(rowCounts).map(([key, count]) => ({
    label: t(`result.${key}`),
    value: formatNumber(count),
  }));

  function showRecords() {
    if (kind === 'customers') {
      openScreen('CustomerList');
    } else {
      openScreen('Map', { fieldId: recordIds[0] });
    }
  }

  return (
    <TabScreen
      title={t('title')}
      subtitle={fileName}
      maxWidth={sizes.formWidth}
      footer={<Button label={t(`${kind}.show`)} onPress={showRecords} />}
    >
      <EmptyState
        icon={faCheck}
        title={translateCount(`${kind}.saved`, recordIds.length)}
        message={t('result.message')}
      >
        <Card>
          <FigureRow figures={figures} />
        </Card>
        <Button label={t('result.restart')} variant="tonal" onPress={onRestart} />
      </EmptyState>
    </TabScreen>
  );
}
