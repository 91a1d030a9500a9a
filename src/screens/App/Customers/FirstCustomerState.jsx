import { faAddressBook } from '@fortawesome/free-solid-svg-icons/faAddressBook';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';

export function FirstCustomerState() {
  const { t } = useTranslation('customers');
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();

  if (!isOwner) {
    return <EmptyState icon={faAddressBook} title={t('firstRun.workerTitle')} message={t('firstRun.workerMessage')} />;
  }
  return (
    <EmptyState icon={faPlus} title={t('firstRun.ownerTitle')} message={t('firstRun.ownerMessage')}>
      <Button icon={faPlus} label={t('list.add')} onPress={() => openScreen('CustomerEdit')} />
      <Button
        icon={faFileImport}
        label={t('firstRun.import')}
        variant="tonal"
        onPress={() => openScreen('Import', { kind: 'customers' })}
      />
    </EmptyState>
  );
}
