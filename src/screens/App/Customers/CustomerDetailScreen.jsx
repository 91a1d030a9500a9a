import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useIsOwner } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecord } from '@hooks/useRecords';
import { useSyncNow } from '@hooks/useSyncStatus';

import { ContactSection } from './ContactSection';
import { CustomerFieldsSection } from './CustomerFieldsSection';
import { CustomerOrdersSection } from './CustomerOrdersSection';
import { SeasonSection } from './SeasonSection';
import { useCustomerActions } from './useCustomerActions';
import { ContactButtons } from '../shared/ContactButtons';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';

export function CustomerDetailScreen({ route }) {
  const { t } = useTranslation('customers');
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const syncNow = useSyncNow();
  const { customerId } = route.params;
  const customer = useRecord('customers', customerId);
  const { archiveCustomer, restoreCustomer, requestDeletion, isInUse } = useCustomerActions(customer);

  if (!customer) {
    return <MissingRecordScreen title={t('detail.title')} />;
  }

  return (
    <Screen
      key={customerId}
      title={customer.name}
      subtitle={[customer.street, customer.town].filter(Boolean).join(', ')}
      headerTrailing={
        isOwner && (
          <IconButton
            icon={faPen}
            label={t('detail.edit')}
            variant="header"
            onPress={() => openScreen('CustomerEdit', { customerId })}
          />
        )
      }
      onRefresh={syncNow}
    >
      {customer.archived && (
        <Notice
          tone="warning"
          icon={faBoxArchive}
          title={t('detail.archivedTitle')}
          message={t('detail.archivedMessage')}
          action={isOwner && { label: t('manage.restore'), onPress: restoreCustomer }}
        />
      )}
      <ContactButtons customer={customer} />
      <SeasonSection customerId={customerId} />
      <CustomerFieldsSection customer={customer} />
      <CustomerOrdersSection customer={customer} />
      <ContactSection customer={customer} />
      {isOwner && !(customer.archived && isInUse) && (
        <Row isWrapping>
          {!customer.archived && (
            <Button
              icon={faBoxArchive}
              label={t('manage.archive')}
              variant="neutral"
              size="medium"
              flex={1}
              onPress={archiveCustomer}
            />
          )}
          <Button
            icon={faTrash}
            label={t('actions.delete')}
            variant="danger"
            size="medium"
            flex={1}
            onPress={requestDeletion}
          />
        </Row>
      )}
    </Screen>
  );
}
