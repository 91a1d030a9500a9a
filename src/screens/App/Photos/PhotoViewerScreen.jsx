import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Screen } from '@components/organisms/Screen';
import { ZoomableView } from '@components/organisms/ZoomableView';
import { useConfirmation } from '@context/ConfirmationContext';
import { canEditWorkEntry } from '@domain/permissions';
import { useAction } from '@hooks/useAction';
import { useMembership } from '@hooks/useMembership';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { useRecord } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createPhotoRepository } from '@repositories/photoRepository';

import { Photo } from './Photo';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';

export function PhotoViewerScreen({ route, navigation }) {
  const { workEntryId, photoId } = route.params;
  const { t } = useTranslation('photos');
  const workEntry = useRecord('workEntries', workEntryId);
  const { title: subtitle } = useOrderDetails(workEntry?.orderId);
  const membership = useMembership();
  const { removePhoto } = useRepository(createPhotoRepository);
  const requestConfirmation = useConfirmation();
  const runAction = useAction();

  async function handleRemove() {
    const question = { title: t('removeTitle'), confirmLabel: t('remove'), isDestructive: true };
    if ((await requestConfirmation(question)) && (await runAction(() => removePhoto(workEntryId, photoId)))) {
      navigation.goBack();
    }
  }

  if (!workEntry?.photoIds.includes(photoId)) {
    return <MissingRecordScreen title={t('title')} />;
  }
  const { photoIds } = workEntry;
  const index = photoIds.indexOf(photoId);
  const pagingButtons = Object.entries({ previous: photoIds[index - 1], next: photoIds[index + 1] }).map(
    ([direction, targetId]) => (
      <Button
        key={direction}
        label={t(direction)}
        variant="tonal"
        flex={1}
        isDisabled={!targetId}
        onPress={() => navigation.setParams({ photoId: targetId })}
      />
    ),
  );

  return (
    <Screen
      title={t('position', { number: index + 1, total: photoIds.length })}
      subtitle={subtitle}
      headerTrailing={
        canEditWorkEntry(membership, workEntry) && (
          <IconButton icon={faTrash} label={t('remove')} variant="header" onPress={handleRemove} />
        )
      }
      footer={photoIds.length > 1 && <Row isWrapping>{pagingButtons}</Row>}
      isScrollable={false}
    >
      <ZoomableView key={photoId}>
        <Photo isFullSize photoId={photoId} />
      </ZoomableView>
    </Screen>
  );
}
