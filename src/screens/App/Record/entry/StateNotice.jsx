import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useMembership } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';

import { useAuthorName } from '../../shared/useAuthorName';
import { useWorkEntryState } from '../../shared/useWorkEntryState';

/** Says where an entry stands and, if it is a colleague's, whose it is. The user's own draft needs no notice. */
export function StateNotice({ workEntry, isEditable }) {
  const { t } = useTranslation('record');
  const { state, tone, icon } = useWorkEntryState(workEntry);
  const isOwnEntry = useMembership().userId === workEntry.createdBy;
  const getAuthorName = useAuthorName();
  const openScreen = useOpenScreen();
  const title = isOwnEntry ? '' : t('notices.recordedBy', { name: getAuthorName(workEntry) });

  if (!isEditable && workEntry.status !== 'accepted') {
    return <Notice tone="neutral" icon={faLock} title={title} message={t('notices.notYours')} />;
  }
  if (state === 'returned') {
    return <Notice tone={tone} icon={icon} title={t('notices.returned')} message={workEntry.reviewNote} />;
  }
  if (state === 'draft' && isOwnEntry) {
    return null;
  }
  const isBlocked = state === 'failed' || state === 'conflict';
  return (
    <Notice
      tone={tone}
      icon={icon}
      title={title}
      message={t(`notices.${state}`)}
      action={isBlocked && { label: t('notices.openSyncStatus'), onPress: () => openScreen('SyncStatus') }}
    />
  );
}
