import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { useOpenScreen } from '@hooks/useOpenScreen';

import { MoveEntrySheet } from './MoveEntrySheet';
import { ReturnEntryDialog } from './ReturnEntryDialog';

const BUTTON_PROPS = { variant: 'neutral', size: 'medium', style: { flexGrow: 1 } };

export function ReviewSecondaryActions({ workEntry, order, onReturned }) {
  const { t } = useTranslation('review');
  const openScreen = useOpenScreen();
  const [openOverlay, setOpenOverlay] = useState(null);
  const closeOverlay = () => setOpenOverlay(null);

  return (
    <Row isWrapping>
      {workEntry.status === 'submitted' && (
        <>
          <Button {...BUTTON_PROPS} label={t('return.label')} icon={faReply} onPress={() => setOpenOverlay('return')} />
          <Button {...BUTTON_PROPS} label={t('move.label')} icon={faRightLeft} onPress={() => setOpenOverlay('move')} />
        </>
      )}
      <Button
        {...BUTTON_PROPS}
        label={t('detail.openOrder')}
        icon={faClipboardList}
        onPress={() => openScreen('OrderDetail', { orderId: order.id })}
      />
      {openOverlay === 'return' && (
        <ReturnEntryDialog workEntry={workEntry} onReturned={onReturned} onClose={closeOverlay} />
      )}
      {openOverlay === 'move' && <MoveEntrySheet workEntry={workEntry} order={order} onClose={closeOverlay} />}
    </Row>
  );
}
