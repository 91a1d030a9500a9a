import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@components/atoms/Avatar';
import { IconTile } from '@components/atoms/IconTile';
import { PickerSheet } from '@components/organisms/PickerSheet';
import { useFormatters } from '@context/FormattersContext';
import { selectMoveTargets } from '@domain/orderList';
import { useRecords } from '@hooks/useRecords';
import { joinDetails } from '@i18n/joinDetails';

import { useMoveWorkEntry } from './useMoveWorkEntry';

const NEW_ORDER_OPTION_ID = 'newOrder';

export function MoveEntrySheet({ workEntry, order, onClose }) {
  const { t } = useTranslation('review');
  const { formatDate } = useFormatters();
  const records = useRecords();
  const { moveToOrder, moveToNewOrder } = useMoveWorkEntry(workEntry.id);

  const options = useMemo(() => {
    function buildOption({ id, customerId, taskTemplateId, plannedDate, status }) {
      const customerName = records.customers.get(customerId).name;
      const details = [
        records.taskTemplates.get(taskTemplateId).name,
        plannedDate && formatDate(plannedDate),
        t(`orders:status.${status}`),
      ];
      return {
        id,
        title: customerName,
        subtitle: joinDetails(details),
        leading: <Avatar name={customerName} />,
      };
    }
    const newOrderOption = {
      id: NEW_ORDER_OPTION_ID,
      title: t('orders:newOrder'),
      subtitle: t('move.newOrderHint'),
      leading: <IconTile icon={faPlus} isRound />,
    };
    return [newOrderOption, ...selectMoveTargets(records, order).map(buildOption)];
  }, [records, order, formatDate, t]);

  return (
    <PickerSheet
      title={t('move.title')}
      options={options}
      value={null}
      onChange={(optionId) => (optionId === NEW_ORDER_OPTION_ID ? moveToNewOrder() : moveToOrder(optionId))}
      onClose={onClose}
    />
  );
}
