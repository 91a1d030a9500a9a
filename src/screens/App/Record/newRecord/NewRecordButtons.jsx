import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { useStartWork } from '@hooks/useStartWork';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

/** The two ways to begin an entry. onBegin receives the chosen one, as a function of `{ orderId, fieldId? }`. */
export function NewRecordButtons({ isDisabled, onBegin }) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const { createWorkEntry } = useRepository(createWorkEntryRepository);
  const startWork = useStartWork(navigation.replace);
  const runAction = useAction();
  const [isBusy, setIsBusy] = useState(false);
  const buttonProps = { flex: 1, isDisabled: isDisabled || isBusy };

  function createDraft(target) {
    return runAction(async () => navigation.replace('WorkEntry', { workEntryId: await createWorkEntry(target) }));
  }

  async function handlePress(beginEntry) {
    setIsBusy(true);
    await onBegin(beginEntry);
    setIsBusy(false);
  }

  return (
    <Row isWrapping align="stretch">
      <Button
        {...buttonProps}
        label={t('newRecord.enterByHand')}
        variant="tonal"
        onPress={() => handlePress(createDraft)}
      />
      <Button {...buttonProps} label={t('newRecord.start')} icon={faPlay} onPress={() => handlePress(startWork)} />
    </Row>
  );
}
