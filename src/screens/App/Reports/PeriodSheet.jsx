import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Chip } from '@components/atoms/Chip';
import { Divider } from '@components/atoms/Divider';
import { Row } from '@components/atoms/Row';
import { DateInput } from '@components/molecules/DateInput';
import { Sheet } from '@components/organisms/Sheet';
import { getCustomPeriod, getPresetPeriod, PRESET_PERIOD_KEYS } from '@domain/reports/periods';
import { useNow } from '@hooks/useNow';
import { useCompany } from '@hooks/useRecords';

export function PeriodSheet({ period, onChange, onClose }) {
  const { t } = useTranslation('reports');
  const { seasonStartMonth } = useCompany();
  const now = useNow();
  const [{ startDate, endDate }, setDates] = useState(
    period.key === 'allTime' ? getPresetPeriod('thisMonth', now) : period,
  );

  function selectPeriod(nextPeriod) {
    onClose();
    onChange(nextPeriod);
  }

  return (
    <Sheet title={t('period.title')} action={{ label: t('actions.cancel'), onPress: onClose }} onClose={onClose}>
      <Row isWrapping>
        {PRESET_PERIOD_KEYS.map((key) => (
          <Chip
            key={key}
            label={t(`period.${key}`)}
            isSelected={key === period.key}
            onPress={() => selectPeriod(getPresetPeriod(key, now, seasonStartMonth))}
          />
        ))}
      </Row>
      <Divider />
      <DateInput
        label={t('period.from')}
        value={startDate}
        onChange={(date) => setDates({ startDate: date, endDate })}
      />
      <DateInput label={t('period.to')} value={endDate} onChange={(date) => setDates({ startDate, endDate: date })} />
      <Button label={t('period.apply')} onPress={() => selectPeriod(getCustomPeriod(startDate, endDate))} />
    </Sheet>
  );
}
