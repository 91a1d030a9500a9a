import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@components/atoms/FloatingButton';
import { SearchInput } from '@components/molecules/SearchInput';
import { CardList } from '@components/organisms/CardList';
import { useIsOwner } from '@hooks/useMembership';
import { useDetailRoute, useOpenScreen } from '@hooks/useOpenScreen';
import { useSyncNow } from '@hooks/useSyncStatus';

import { CustomerFilterChips } from './CustomerFilterChips';
import { CustomerFilterSheet } from './CustomerFilterSheet';
import { CustomerListFooter } from './CustomerListFooter';
import { CustomerListHeader } from './CustomerListHeader';
import { CustomerRow } from './CustomerRow';
import { FirstCustomerState } from './FirstCustomerState';
import { NoMatchingCustomersState } from './NoMatchingCustomersState';
import { useCustomerFilters } from './useCustomerFilters';
import { TabScreen } from '../shared/TabScreen';

export function CustomerListScreen() {
  const { t } = useTranslation('customers');
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const openCustomerId = useDetailRoute()?.params?.customerId;
  const syncNow = useSyncNow();
  const filterState = useCustomerFilters();
  const { records, filters, list, positionState, searchText, setSearchText } = filterState;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sections = useMemo(() => [{ items: list.customers }], [list]);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  if (records.customers.size === 0) {
    return (
      <TabScreen title={t('tabs.CustomerList')}>
        <FirstCustomerState />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('tabs.CustomerList')}
      isScrollable={false}
      headerExtension={
        <SearchInput
          variant="header"
          placeholder={t('list.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <CustomerFilterChips filterState={filterState} onOpenSheet={() => setIsSheetOpen(true)} />
      <CardList
        ref={listRef}
        sections={sections}
        header={<CustomerListHeader filterState={filterState} />}
        footer={<CustomerListFooter filterState={filterState} />}
        emptyState={<NoMatchingCustomersState filterState={filterState} />}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            records={records}
            position={positionState.position}
            highlightedTemplateIds={filters.taskTemplateIds}
            isSelected={customer.id === openCustomerId}
            onPress={() => openScreen('CustomerDetail', { customerId: customer.id })}
          />
        )}
        onRefresh={syncNow}
      />
      {isOwner && list.customers.length > 0 && (
        <FloatingButton label={t('list.add')} onPress={() => openScreen('CustomerEdit')} />
      )}
      {isSheetOpen && <CustomerFilterSheet filterState={filterState} onClose={() => setIsSheetOpen(false)} />}
    </TabScreen>
  );
}
