import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@context/ConfirmationContext';
import { isCustomerInUse } from '@domain/customerUsage';
import { showToast, useAction } from '@hooks/useAction';
import { useRecordsSelector } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createCustomerRepository } from '@repositories/customerRepository';

/** Returns the owner's actions on customer, with their questions and toasts. customer is undefined once deleted. */
export function useCustomerActions(customer) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const repository = useRepository(createCustomerRepository);
  const requestConfirmation = useConfirmation();
  const runAction = useAction();
  const isInUse = useRecordsSelector((records) => isCustomerInUse(records, customer?.id));
  const translateManageKey = (key) => t(`manage.${key}`, { name: customer.name });

  async function restoreCustomer() {
    if (await runAction(() => repository.restoreCustomer(customer.id))) {
      showToast(translateManageKey('restored'));
    }
  }

  async function archiveCustomer() {
    if (await runAction(() => repository.archiveCustomer(customer.id))) {
      showToast(translateManageKey('archived'), { label: t('actions.undo'), onPress: restoreCustomer });
      navigation.goBack();
    }
  }

  async function offerArchiving() {
    const isConfirmed = await requestConfirmation({
      title: translateManageKey('archiveInsteadTitle'),
      message: translateManageKey('archiveInsteadMessage'),
      confirmLabel: translateManageKey('archive'),
    });
    if (isConfirmed) {
      await archiveCustomer();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: translateManageKey('deleteTitle'),
      message: translateManageKey('deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => repository.deleteCustomer(customer.id)))) {
      showToast(translateManageKey('deleted'));
      navigation.goBack();
    }
  }

  return { isInUse, archiveCustomer, restoreCustomer, requestDeletion: isInUse ? offerArchiving : confirmDeletion };
}
