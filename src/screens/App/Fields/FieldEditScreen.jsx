import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useAction } from '@hooks/useAction';
import { useIsOwner } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createFieldRepository } from '@repositories/fieldRepository';

import { FieldForm } from './FieldForm';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

export function FieldEditScreen({ route }) {
  const { t } = useTranslation('map');
  const { fieldId, customerId } = route.params ?? {};
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const repository = useRepository(createFieldRepository);
  const runAction = useAction();
  const field = useRecord('fields', fieldId);
  const [openedField] = useState(field);
  const [isDeleting, setIsDeleting] = useState(false);

  // Leaving from an effect lets the form lift its discard guard first.
  useEffect(() => {
    if (isDeleting && !field) {
      navigation.goBack();
    }
  }, [isDeleting, field, navigation]);

  async function deleteField() {
    setIsDeleting(true);
    if (await runAction(() => repository.deleteField(fieldId))) {
      showToast(t('field.deleted'));
    } else {
      setIsDeleting(false);
    }
  }

  if (!isOwner) {
    return (
      <OwnerOnlyScreen
        title={t('field.editTitle')}
        heading={t('field.readOnlyTitle')}
        message={t('field.readOnlyMessage')}
      />
    );
  }
  if (fieldId && !field && !isDeleting) {
    return <MissingRecordScreen title={t('field.editTitle')} />;
  }
  return <FieldForm field={openedField} customerId={customerId} isDeleting={isDeleting} onDelete={deleteField} />;
}
