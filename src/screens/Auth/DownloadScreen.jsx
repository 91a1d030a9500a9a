import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { EmptyState } from '@components/molecules/EmptyState';
import { LoadingState } from '@components/molecules/LoadingState';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@context/FormattersContext';
import { useSession } from '@hooks/useSession';
import { useSignOut } from '@hooks/useSignOut';
import { useSyncNow, useSyncStatus } from '@hooks/useSyncStatus';
import { translateErrorCode } from '@i18n/errorMessages';
import { sizes } from '@themes/layout';

export function DownloadScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { formatNumber } = useFormatters();
  const { isSyncing, lastErrorCode, pulledRecordCount } = useSyncStatus();
  const { session } = useSession();
  const syncNow = useSyncNow();
  const signOut = useSignOut();
  const progress = { count: pulledRecordCount, formattedCount: formatNumber(pulledRecordCount) };

  return (
    <Screen
      title={t('appName')}
      maxWidth={sizes.formWidth}
      footer={
        <Row isWrapping align="stretch">
          {session.memberships?.length > 1 && (
            <Button
              label={t('more:links.CompanySwitch')}
              variant="tonal"
              size="medium"
              flex={1}
              onPress={() => navigation.navigate('CompanySwitch')}
            />
          )}
          <Button label={t('signOut.action')} variant="neutral" size="medium" flex={1} onPress={signOut} />
        </Row>
      }
    >
      {lastErrorCode && !isSyncing ? (
        <EmptyState icon={faPlane} title={t('download.interrupted')} message={translateErrorCode(t, lastErrorCode)}>
          <Button label={t('actions.retry')} onPress={syncNow} />
        </EmptyState>
      ) : (
        <EmptyState icon={faCloudArrowDown} title={t('download.title')} message={t('download.message')}>
          <LoadingState message={t('download.progress', progress)} />
        </EmptyState>
      )}
    </Screen>
  );
}
