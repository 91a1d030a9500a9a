import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Column } from '@components/atoms/Column';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Sheet } from '@components/organisms/Sheet';
import { listTaskTemplateOptions } from '@domain/customerFilterOptions';

import { FilterOptionChips } from './FilterOptionChips';
import { LocationFilter } from './LocationFilter';

/** Each change applies at once, so closing the sheet in any way keeps it. The unbounded activity list comes last. */
export function CustomerFilterSheet({ filterState, onClose }) {
  const { t } = useTranslation('customers');
  const { records, filters, context, list, toggleTaskTemplate, clearFilters } = filterState;

  return (
    <Sheet
      title={t('filters.title')}
      action={{ label: t('filters.reset'), onPress: clearFilters }}
      footer={<Button label={t('filters.show', { count: list.customers.length })} onPress={onClose} />}
      onClose={onClose}
    >
      <Column>
        <SectionHeader title={t('filters.location')} />
        <LocationFilter filterState={filterState} />
      </Column>
      <Column>
        <SectionHeader title={t('filters.activity')} />
        <FilterOptionChips
          role="checkbox"
          options={listTaskTemplateOptions(records, filters, context)}
          emptyMessage={t('filters.noActivities')}
          getIsSelected={({ id }) => filters.taskTemplateIds.includes(id)}
          onPress={({ id }) => toggleTaskTemplate(id)}
        />
      </Column>
    </Sheet>
  );
}
