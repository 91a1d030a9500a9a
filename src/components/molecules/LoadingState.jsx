import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@context/ThemeContext';

import { styles } from './EmptyState.styles';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';

export function LoadingState({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText variant="secondary" align="center">
        {message ?? t('loading')}
      </AppText>
    </Column>
  );
}
