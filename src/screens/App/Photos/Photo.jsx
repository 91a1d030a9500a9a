import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { Column } from '@components/atoms/Column';
import { Icon } from '@components/atoms/Icon';
import { EmptyState } from '@components/molecules/EmptyState';
import { LoadingState } from '@components/molecules/LoadingState';
import { useStyles, useTheme } from '@context/ThemeContext';
import { usePhotoUri } from '@hooks/usePhotoUri';

import { createStyles } from './Photo.styles';

/** A square thumbnail or, with isFullSize, the whole photo. */
export function Photo({ photoId, isFullSize = false }) {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const uri = usePhotoUri(photoId);

  if (isFullSize && uri === undefined) {
    return <LoadingState />;
  }
  if (isFullSize && uri === null) {
    return <EmptyState icon={faImage} title={t('unavailable')} message={t('unavailableMessage')} />;
  }
  return (
    <Column gap="xs" align="center" justify="center" style={isFullSize ? styles.fullSize : styles.thumbnail}>
      {uri === undefined && <ActivityIndicator color={colors.primary} />}
      {uri === null && (
        <>
          <Icon icon={faImage} size={22} />
          <AppText variant="caption" align="center" allowFontScaling={false}>
            {t('unavailable')}
          </AppText>
        </>
      )}
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit={isFullSize ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
          testID="photo"
        />
      )}
    </Column>
  );
}
