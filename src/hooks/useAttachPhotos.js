import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '@context/PlatformContext';
import { useStores } from '@context/StoresContext';
import { createPhotoRepository } from '@repositories/photoRepository';

import { useAction } from './useAction';
import { useRepository } from './useRepository';

/** Returns attachPhotos(workEntryId, getSourceUris), where getSourceUris is a function of the photo picker. */
export function useAttachPhotos() {
  const { settingsStore } = useStores();
  const { attachPhoto } = useRepository(createPhotoRepository);
  const runAction = useAction();

  return (workEntryId, getSourceUris) =>
    runAction(async () => {
      await settingsStore.getState().updateSettings({ photoWorkEntryId: workEntryId });
      for (const sourceUri of await getSourceUris()) {
        await attachPhoto(workEntryId, sourceUri);
      }
    });
}

/** Android can restart the app while the camera is open. This attaches that photo to the entry it was taken for. */
export function usePendingPhotoRecovery() {
  const { photoPicker } = usePlatform();
  const { settingsStore } = useStores();
  const attachPhotos = useEffectEvent(useAttachPhotos());

  useEffect(() => {
    const { photoWorkEntryId } = settingsStore.getState();
    if (photoWorkEntryId) {
      attachPhotos(photoWorkEntryId, photoPicker.getPendingPhotos);
    }
  }, [photoPicker, settingsStore]);
}
