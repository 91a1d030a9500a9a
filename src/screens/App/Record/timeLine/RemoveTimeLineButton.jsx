import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { showToast, useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { createWorkEntryRepository } from '@repositories/workEntryRepository';

export function RemoveTimeLineButton({ workEntryId, timeLine, name }) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const { removeTimeLine, saveTimeLines } = useRepository(createWorkEntryRepository);
  const runAction = useAction();

  async function handlePress() {
    if (await runAction(() => removeTimeLine(workEntryId, timeLine.id))) {
      navigation.goBack();
      showToast(t('entry.lineRemoved', { name }), {
        label: t('actions.undo'),
        onPress: () => runAction(() => saveTimeLines(workEntryId, [timeLine])),
      });
    }
  }

  return <Button label={t('timeLine.remove')} icon={faTrash} variant="danger" size="medium" onPress={handlePress} />;
}
