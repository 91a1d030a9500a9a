import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { Sheet } from '@components/organisms/Sheet';
import { useFormatters } from '@context/FormattersContext';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useTable } from '@hooks/useRecords';
import { useStartWork } from '@hooks/useStartWork';

import { OrderStatusPill } from '../shared/OrderStatusPill';

/** Starts work on the field's only unfinished order. With several it asks which, and with none it creates one. */
export function NewRecordButton({ field, orders }) {
  const { t } = useTranslation('map');
  const { formatRelativeDate } = useFormatters();
  const taskTemplates = useTable('taskTemplates');
  const openScreen = useOpenScreen();
  const startWork = useStartWork();
  const [isChoosing, setIsChoosing] = useState(false);

  function startRecord(order) {
    setIsChoosing(false);
    if (order) {
      startWork({ orderId: order.id, fieldId: field.id });
    } else {
      openScreen('NewRecord', { customerId: field.customerId, fieldId: field.id });
    }
  }

  return (
    <>
      <Button
        label={t('card.newRecord')}
        icon={faPlay}
        onPress={() => (orders.length > 1 ? setIsChoosing(true) : startRecord(orders[0]))}
      />
      {isChoosing && (
        <Sheet title={t('card.chooseOrder')} onClose={() => setIsChoosing(false)}>
          <Card>
            {orders.map((order) => (
              <ListRow
                key={order.id}
                title={taskTemplates.get(order.taskTemplateId)?.name}
                subtitle={order.plannedDate && formatRelativeDate(order.plannedDate)}
                leading={<IconTile icon={faPlay} />}
                value={<OrderStatusPill status={order.status} />}
                onPress={() => startRecord(order)}
              />
            ))}
            <ListRow
              title={t('card.otherWork')}
              leading={<IconTile icon={faPlus} tone="neutral" />}
              onPress={() => startRecord(null)}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}
