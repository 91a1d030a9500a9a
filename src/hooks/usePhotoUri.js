import { useEffect, useState } from 'react';

import { useWorkspace } from '@context/WorkspaceContext';

import { useSyncStatus } from './useSyncStatus';

/** Returns a photo's local URI: undefined while it loads, and null while it is unavailable. Each sync retries. */
export function usePhotoUri(photoId) {
  const { resolvePhotoUri } = useWorkspace();
  const [resolution, setResolution] = useState({});
  const uri = resolution.photoId === photoId ? resolution.uri : undefined;
  const isResolved = Boolean(uri);
  const lastSyncAt = useSyncStatus((syncStatus) => (isResolved ? null : syncStatus.lastSyncAt));

  useEffect(() => {
    let isCurrent = true;
    if (!isResolved) {
      resolvePhotoUri(photoId).then((resolvedUri) => isCurrent && setResolution({ photoId, uri: resolvedUri }));
    }
    return () => {
      isCurrent = false;
    };
  }, [photoId, isResolved, lastSyncAt, resolvePhotoUri]);

  return uri;
}
