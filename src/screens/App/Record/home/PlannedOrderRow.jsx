import { useTranslation } from 'react-i18next';

import { ListRow } from '@components/molecules/ListRow';
import { useFormatters } from '@context/FormattersContext';
import { findByIds } from '@domain/collections';
import { calculateNearestFieldDistance } from '@domain/distances';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { useTable } from '@hooks/useRecords';
import { useStartWork } from '@hooks/useStartWork';

import { StartButton } from '../StartButton';
import { useOrderRowProps } from '../useOrderRowProps';

function useDistanceText(order, position) {
  const { t } = useTranslation('record');
  const { formatDistance } = useFormatters();
  const fields = findByIds(useTable('fields'), order.fieldIds);

  if (!position || fields.length === 0) {
    return '';
  }
  const distanceMeters = calculateNearestFieldDistance(position, fields);
  return distanceMeters === 0 ? t('home.here') : formatDistance(distanceMeters);
}

export function PlannedOrderRow({ order, position, runOnce }) {
  const { title } = useOrderDetails(order.id);
  const rowProps = useOrderRowProps(order, useDistanceText(order, position));
  const startWork = useStartWork();
  const openScreen = useOpenScreen();

  return (
    <ListRow
      {...rowProps}
      actions={<StartButton name={title} onPress={() => runOnce(() => startWork({ orderId: order.id }))} />}
      onPress={() => openScreen('OrderDetail', { orderId: order.id })}
    />
  );
}
