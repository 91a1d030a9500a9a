import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { useOpenScreen } from '@hooks/useOpenScreen';

import { useMoveWorkEntry } from './useMoveWorkEntry';

/** Correct and Accept. On an invoiced order, the move that must precede the acceptance takes its place. */
export function ReviewButtons({ workEntry, order, sequence, isInHeader }) {
  const { t } = useTranslation('review');
  const openScreen = useOpenScreen();
  const { moveToNewOrder } = useMoveWorkEntry(workEntry.id);
  const CorrectButton = isInHeader ? Button : IconButton;
  const mainAction =
    order.status === 'invoiced'
      ? { label: t('move.toNewOrder'), icon: faRightLeft, onPress: moveToNewOrder }
      : {
          label: t(sequence.hasNextWorkEntry ? 'accept.andNext' : 'accept.label'),
          icon: faCheck,
          onPress: () => sequence.acceptWorkEntry(workEntry),
        };

  return (
    <Row>
      <CorrectButton
        label={t('detail.correct')}
        icon={faPen}
        variant="tonal"
        size="large"
        onPress={() => openScreen('WorkEntry', { workEntryId: workEntry.id })}
      />
      <Button
        label={mainAction.label}
        icon={mainAction.icon}
        flex={isInHeader ? undefined : 1}
        onPress={() => sequence.runOnce(mainAction.onPress)}
      />
    </Row>
  );
}
