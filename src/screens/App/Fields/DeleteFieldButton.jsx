import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { useConfirmation } from '@context/ConfirmationContext';
import { isFieldInUse } from '@domain/fieldUsage';
import { useRecords } from '@hooks/useRecords';

/** Calls onDelete after a confirmation. For a field in use it only says why there is nothing to press. */
export function DeleteFieldButton({ field, isLoading, onDelete }) {
  const { t } = useTranslation('map');
  const requestConfirmation = useConfirmation();
  const records = useRecords();
  const isInUse = useMemo(() => isFieldInUse(records, field.id), [records, field.id]);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('field.deleteTitle', { name: field.name }),
      message: t('field.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onDelete();
    }
  }

  return isInUse ? (
    <AppText variant="caption" align="center">
      {t('errors.fieldInUse')}
    </AppText>
  ) : (
    <Button
      label={t('field.delete')}
      icon={faTrash}
      variant="danger"
      size="medium"
      isLoading={isLoading}
      onPress={confirmDeletion}
    />
  );
}
