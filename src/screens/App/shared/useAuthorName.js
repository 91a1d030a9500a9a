import { useTranslation } from 'react-i18next';

import { findAuthor } from '@domain/workEntryRules';
import { useTable } from '@hooks/useRecords';

/** Returns getAuthorName(workEntry), which also has a name for an author who was removed from the team. */
export function useAuthorName() {
  const { t } = useTranslation();
  const memberships = useTable('memberships');
  return (workEntry) => findAuthor({ memberships }, workEntry)?.displayName ?? t('formerMember');
}
