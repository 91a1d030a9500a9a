import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { listDrafts } from '@domain/workEntryRules';
import { useMembership } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecordsSelector } from '@hooks/useRecords';

/** A draft is synced, but the office neither reviews nor bills it. */
export function DraftsNotice() {
  const { t } = useTranslation('sync');
  const { userId } = useMembership();
  const count = useRecordsSelector(({ workEntries }) => listDrafts(workEntries, userId).length);
  const openScreen = useOpenScreen();
  const action = { label: t('drafts.open'), onPress: () => openScreen('RecordHome') };

  return count > 0 && <Notice message={t('drafts.message', { count })} action={action} />;
}
