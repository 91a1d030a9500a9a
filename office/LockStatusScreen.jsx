import { AppText } from '@components/atoms/AppText';
import { Logo } from '@components/atoms/Logo';
import { Row } from '@components/atoms/Row';
import { EmptyState } from '@components/molecules/EmptyState';
import { useStyles } from '@context/ThemeContext';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faWindowRestore } from '@fortawesome/free-solid-svg-icons/faWindowRestore';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from './LockStatusScreen.styles';

const ICONS_BY_LOCK_STATUS = { waiting: faWindowRestore, unavailable: faLock };

export function LockStatusScreen({ lockStatus }) {
  const { t } = useTranslation('office');
  const styles = useStyles(createStyles);

  return (
    <SafeAreaView style={styles.screen}>
      <Row gap="md" style={styles.brand}>
        <Logo size={36} />
        <AppText variant="title">{t('appName')}</AppText>
      </Row>
      <EmptyState
        icon={ICONS_BY_LOCK_STATUS[lockStatus]}
        title={t(`lock.${lockStatus}.title`)}
        message={t(`lock.${lockStatus}.message`)}
      />
    </SafeAreaView>
  );
}
