import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Column } from '@components/atoms/Column';
import { EmptyState } from '@components/molecules/EmptyState';
import { SearchInput } from '@components/molecules/SearchInput';
import { CardList } from '@components/organisms/CardList';
import { buildOrderSections } from '@domain/orderList';
import { searchOrders } from '@domain/workLists';
import { useToday } from '@hooks/useNow';
import { useRecords } from '@hooks/useRecords';
import { spacing } from '@themes/layout';

import { OrderChoiceRow } from './OrderChoiceRow';

export function OrderChoiceList({ orders, header, selectedOrderId, onSelect, onCreateOrder }) {
  const { t } = useTranslation('record');
  const records = useRecords();
  const today = useToday();
  const [query, setQuery] = useState('');
  const sections = useMemo(
    () =>
      buildOrderSections(searchOrders(records, orders, query), today).map((section) => ({
        title: t(`orders:list.sections.${section.key}`),
        items: section.orders,
      })),
    [records, orders, query, today, t],
  );
  const emptyStateProps =
    orders.length > 0
      ? { icon: faMagnifyingGlass, title: t('noMatches.title'), message: t('noMatches.message') }
      : { icon: faClipboardList, title: t('newRecord.noOrdersTitle'), message: t('newRecord.noOrdersMessage') };

  return (
    <>
      <Column gap="md" style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs }}>
        {header}
        {orders.length > 1 && <SearchInput placeholder={t('newRecord.search')} value={query} onChange={setQuery} />}
      </Column>
      <CardList
        sections={sections}
        renderItem={(order) => (
          <OrderChoiceRow order={order} isChecked={order.id === selectedOrderId} onPress={() => onSelect(order.id)} />
        )}
        emptyState={
          <EmptyState {...emptyStateProps}>
            <Button label={t('newRecord.makeOrder')} variant="tonal" onPress={onCreateOrder} />
          </EmptyState>
        }
      />
    </>
  );
}
