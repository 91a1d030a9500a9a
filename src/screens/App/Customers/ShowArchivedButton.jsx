import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';

/** Offers the archived customers that match the current filters, if there are any. */
export function ShowArchivedButton({ filterState: { filters, list, changeFilters } }) {
  const { t } = useTranslation('customers');
  if (filters.isArchived || list.archivedMatchCount === 0) {
    return null;
  }

  return (
    <Button
      icon={faBoxArchive}
      label={t('list.showArchived', { count: list.archivedMatchCount })}
      variant="text"
      size="medium"
      onPress={() => changeFilters({ isArchived: true })}
    />
  );
}
