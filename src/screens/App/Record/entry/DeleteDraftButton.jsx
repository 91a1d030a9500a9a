import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useConfirmation } from '@context/ConfirmationContext';
import { showToast, useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

export function DeleteDraftButton({ workEntryId }) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const { deleteDraft } = useRepository(createWorkEntryRepository);
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('entry.deleteTitle'),
      message: t('entry.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteDraft(workEntryId)))) {
      navigation.goBack();
      showToast(t('entry.deleted'));
    }
  }

  return <Button label={t('entry.delete')} icon={faTrash} variant="danger" size="medium" onPress={handlePress} />;
}
