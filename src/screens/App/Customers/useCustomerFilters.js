import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useShallow } from 'zustand/react/shallow';

import { useFormatters } from '@context/FormattersContext';
import { toggleItem } from '@domain/collections';
import { buildCustomerList, EMPTY_FILTERS } from '@domain/customerFilters';
import { usePosition } from '@hooks/usePosition';
import { useRecordsSelector } from '@hooks/useRecords';

const SEARCH_DEBOUNCE_MS = 120;
const NEAR_ME_RADIUS_KM = 5;

function selectFilteredTables({ customers, fields, orders, taskTemplates }) {
  return { customers, fields, orders, taskTemplates };
}

/** Holds the filters of the customer list. Its result is the `filterState` prop of the list's parts. */
export function useCustomerFilters() {
  const { locale } = useFormatters();
  const records = useRecordsSelector(useShallow(selectFilteredTables));
  const positionState = usePosition({ isEnabled: records.customers.size > 0 });
  const [criteria, setCriteria] = useState(EMPTY_FILTERS);
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);

  const filters = useMemo(() => ({ ...criteria, query }), [criteria, query]);
  // Without a radius, a new position changes the distances in the rows but not the result.
  const position = filters.radiusKm === null ? null : positionState.position;
  const context = useMemo(() => ({ locale, position }), [locale, position]);
  const list = useMemo(() => buildCustomerList(records, filters, context), [records, filters, context]);

  function changeFilters(changes) {
    setCriteria((currentCriteria) => ({ ...currentCriteria, ...changes }));
  }

  function toggleTaskTemplate(taskTemplateId) {
    changeFilters({ taskTemplateIds: toggleItem(filters.taskTemplateIds, taskTemplateId) });
  }

  function enableRadius() {
    changeFilters({ town: null, radiusKm: filters.radiusKm ?? NEAR_ME_RADIUS_KM });
    if (positionState.positionStatus === 'undetermined') {
      positionState.enableLocation();
    }
  }

  return {
    records,
    filters,
    context,
    list,
    positionState,
    searchText,
    setSearchText,
    changeFilters,
    toggleTaskTemplate,
    enableRadius,
    clearFilters: () => setCriteria(EMPTY_FILTERS),
  };
}
