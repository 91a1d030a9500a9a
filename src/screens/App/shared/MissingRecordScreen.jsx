import { faQuestion } from '@fortawesome/free-solid-svg-icons/faQuestion';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';

/** Replaces a screen whose record was deleted while it was open. */
export function MissingRecordScreen({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={title}>
      <EmptyState icon={faQuestion} title={t('missingRecord.title')} message={t('missingRecord.message')}>
        <Button label={t('actions.close')} variant="tonal" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
