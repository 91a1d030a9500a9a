import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { LoadingState } from '@components/molecules/LoadingState';
import { Screen } from '@components/organisms/Screen';
import { sizes } from '@themes/layout';

export function ParsingStep({ kind, fileName, onCancel }) {
  const { t } = useTranslation('imports');

  return (
    <Screen
      title={t(`${kind}.title`)}
      subtitle={fileName}
      maxWidth={sizes.formWidth}
      footer={<Button label={t('actions.cancel')} variant="neutral" onPress={onCancel} />}
    >
      <EmptyState icon={faFileImport} title={t('parsing.title')}>
        <LoadingState message={t('parsing.message')} />
      </EmptyState>
    </Screen>
  );
}
