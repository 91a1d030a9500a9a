import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useSession } from '@hooks/useSession';
import { translateError } from '@i18n/errorMessages';

/** Shown when the device's storage cannot be read. It offers nothing that would delete the data. */
export function OpenFailureScreen({ error }) {
  const { t } = useTranslation('auth');
  const { restoreSession } = useSession();

  return (
    <Screen title={t('appName')}>
      <EmptyState icon={faTriangleExclamation} title={t('openFailure.title')} message={t('crash.message')}>
        <Notice tone="error" message={translateError(t, error)} />
        <Button label={t('actions.retry')} onPress={restoreSession} />
      </EmptyState>
    </Screen>
  );
}
