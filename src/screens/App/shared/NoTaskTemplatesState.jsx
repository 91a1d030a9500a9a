import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { useIsOwner } from '@hooks/useMembership';

import { AdoptStandardTasksButton } from './AdoptStandardTasksButton';

export function NoTaskTemplatesState() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const message = t(isOwner ? 'pickers.noTasksOwner' : 'pickers.noTasksWorker');

  return (
    <EmptyState icon={faListCheck} title={t('pickers.noTasks')} message={message}>
      <AdoptStandardTasksButton />
    </EmptyState>
  );
}
