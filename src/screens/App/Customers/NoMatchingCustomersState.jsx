import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';

import { ShowArchivedButton } from './ShowArchivedButton';

function getTitleKey(filters, isEveryCustomerArchived) {
  if (filters.isArchived) {
    return 'emptyResult.archivedTitle';
  }
  return isEveryCustomerArchived ? 'emptyResult.allArchivedTitle' : 'emptyResult.title';
}

export function NoMatchingCustomersState({ filterState }) {
  const { t } = useTranslation('customers');
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const { filters, list, clearFilters, setSearchText } = filterState;
  const isEveryCustomerArchived = !filters.isArchived && list.totalCount === 0;
  const messageKey = filters.query.trim() === '' ? 'emptyResult.filtersMessage' : 'noMatches.message';

  function showAllCustomers() {
    clearFilters();
    setSearchText('');
  }

  return (
    <EmptyState
      icon={list.totalCount === 0 ? faBoxArchive : faMagnifyingGlass}
      title={t(getTitleKey(filters, isEveryCustomerArchived))}
      message={list.totalCount > 0 && t(messageKey)}
    >
      {!isEveryCustomerArchived && (
        <Button label={t('emptyResult.showAll')} variant="tonal" onPress={showAllCustomers} />
      )}
      <ShowArchivedButton filterState={filterState} />
      {isOwner && (
        <Button
          icon={faPlus}
          label={t('list.add')}
          variant="text"
          size="medium"
          onPress={() => openScreen('CustomerEdit')}
        />
      )}
    </EmptyState>
  );
}
