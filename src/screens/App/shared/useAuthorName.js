import { useTranslation } from 'react-i18next';

import { useTable } from '@hooks/useRecords';

/** Returns getAuthorName(workEntry), which also has a name for an author who was removed from the team. */
export function useAuthorName() {
  const { t } = useTranslation('review');
  const memberships = [...useTable('memberships').values()];
  return ({ createdBy }) => memberships.find(({ userId }) => userId === createdBy)?.displayName ?? t('formerMember');
}
