import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';

import { Pill } from '@components/atoms/Pill';
import { EmptyRow } from '@components/molecules/EmptyRow';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { calculateOrderProgress } from '@domain/orderTotals';
import { sumAreas } from '@domain/workedArea';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { FieldRow } from '../shared/FieldRow';

export function OrderFieldsSection({ order }) {
  const { t } = useTranslation('orders');
  const { formatArea, formatNumber } = useFormatters();
  const openScreen = useOpenScreen();
  const { fields, workedFieldIds, workedAreaHa } = calculateOrderProgress(useRecords(), order);

  if (fields.length === 0) {
    return (
      <Section title={t('fields')}>
        <EmptyRow message={t('detail.noFields')} />
      </Section>
    );
  }
  const area = formatArea(sumAreas(fields));
  const title = workedAreaHa.eq(0)
    ? joinDetails([t('fields'), area])
    : t('detail.fieldsProgress', { workedArea: formatNumber(workedAreaHa, 2, 2), area });
  return (
    <Section title={title}>
      {fields.map((field) => (
        <FieldRow
          key={field.id}
          field={field}
          value={workedFieldIds.has(field.id) && <Pill label={t('detail.worked')} icon={faCheck} tone="primary" />}
          onPress={() => openScreen('Map', { fieldId: field.id })}
        />
      ))}
    </Section>
  );
}
