import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { hasActiveFilters } from '@domain/customerFilters';

import { styles } from './CustomerListHeader.styles';
import { PositionNotice } from '../shared/PositionNotice';

export function CustomerListHeader({ filterState }) {
  const { t } = useTranslation('customers');
  const { filters, list, positionState, clearFilters } = filterState;
  const matchCount = list.customers.length;
  const countKey = matchCount === list.totalCount ? 'list.count' : 'list.filteredCount';

  return (
    <>
      {filters.radiusKm !== null && (
        <PositionNotice positionState={positionState} purpose={t('filters.positionPurpose')} />
      )}
      <Column style={styles.summary}>
        {matchCount > 0 && (
          <SectionHeader
            title={t(countKey, { matchCount, count: list.totalCount })}
            action={hasActiveFilters(filters) && { label: t('filters.clear'), onPress: clearFilters }}
          />
        )}
        {list.withoutPositionCount > 0 && (
          <AppText variant="caption" style={styles.note}>
            {t('list.withoutPosition', { count: list.withoutPositionCount })}
          </AppText>
        )}
      </Column>
    </>
  );
}
