import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useAction } from '@hooks/useAction';
import { useIsOwner } from '@hooks/useMembership';
import { useTable } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createTaskTemplateRepository, listMissingStandardTasks } from '@repositories/taskTemplateRepository';

/** Lets an owner add the standard tasks that the workspace lacks. */
export function AdoptStandardTasksButton({ variant }) {
  const { t, i18n } = useTranslation();
  const isOwner = useIsOwner();
  const taskTemplates = useTable('taskTemplates');
  const { adoptStandardTasks } = useRepository(createTaskTemplateRepository);
  const runAction = useAction();

  if (!isOwner || listMissingStandardTasks(taskTemplates, i18n.language).length === 0) {
    return null;
  }
  return (
    <Button
      label={t('pickers.adoptStandardTasks')}
      variant={variant}
      onPress={() => runAction(() => adoptStandardTasks(i18n.language))}
    />
  );
}
