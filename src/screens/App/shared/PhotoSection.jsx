import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { Section } from '@components/molecules/Section';
import { usePlatform } from '@context/PlatformContext';
import { canEditWorkEntry } from '@domain/permissions';
import { useAttachPhotos } from '@hooks/useAttachPhotos';
import { useMembership } from '@hooks/useMembership';
import { useOpenScreen } from '@hooks/useOpenScreen';

import { PhotoThumbnail } from '../Photos/PhotoThumbnail';

/** The photo grid of a work entry, with the buttons that add to it for a user who may edit the entry. */
export const PhotoSection = memo(function PhotoSection({ workEntry, isReadOnly = false }) {
  const { id: workEntryId, photoIds } = workEntry;
  const { t } = useTranslation('photos');
  const { photoPicker } = usePlatform();
  const isEditable = canEditWorkEntry(useMembership(), workEntry) && !isReadOnly;
  const attachPhotos = useAttachPhotos();
  const openScreen = useOpenScreen();
  const sources = [
    { label: t('camera'), icon: faCamera, getSourceUris: photoPicker.takePhoto },
    { label: t('library'), icon: faImages, getSourceUris: photoPicker.pickPhotos },
  ].filter(({ getSourceUris }) => getSourceUris);

  if (!isEditable && photoIds.length === 0) {
    return null;
  }
  return (
    <Section isPadded title={t('title')}>
      {photoIds.length > 0 && (
        <Row isWrapping>
          {photoIds.map((photoId, index) => (
            <PhotoThumbnail
              key={photoId}
              photoId={photoId}
              label={t('position', { number: index + 1, total: photoIds.length })}
              onPress={() => openScreen('PhotoViewer', { workEntryId, photoId })}
            />
          ))}
        </Row>
      )}
      {isEditable && (
        <Row isWrapping align="stretch">
          {sources.map(({ label, icon, getSourceUris }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              variant="tonal"
              size="medium"
              flex={1}
              onPress={() => attachPhotos(workEntryId, getSourceUris)}
            />
          ))}
        </Row>
      )}
    </Section>
  );
});
