import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@components/molecules/EmptyRow';
import { Section } from '@components/molecules/Section';
import { calculateWorkEntryTotals, getPricingLookups } from '@domain/pricing';
import { hasOpenTimer } from '@domain/timers';
import { useRecords } from '@hooks/useRecords';

import { PriceBreakdown } from '../../shared/PriceBreakdown';
import { TotalsFigures } from '../../shared/TotalsFigures';

export const PriceSection = memo(function PriceSection({ workEntry }) {
  const { t } = useTranslation('record');
  const totals = calculateWorkEntryTotals(workEntry, getPricingLookups(useRecords(), workEntry));
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = t(isExpanded ? 'price.hideBreakdown' : 'price.showBreakdown');

  return (
    <>
      <Section title={t('price.title')} action={{ label: toggleLabel, onPress: () => setIsExpanded(!isExpanded) }}>
        <TotalsFigures totals={totals} />
        {hasOpenTimer(workEntry) && <EmptyRow message={t('price.openTimers')} />}
      </Section>
      {isExpanded && <PriceBreakdown workEntry={workEntry} />}
    </>
  );
});
