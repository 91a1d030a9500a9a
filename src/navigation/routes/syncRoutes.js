import { PhotoViewerScreen } from '@screens/App/Photos/PhotoViewerScreen';
import { ConflictScreen } from '@screens/App/Sync/ConflictScreen';
import { FailedItemScreen } from '@screens/App/Sync/FailedItemScreen';
import { SyncStatusScreen } from '@screens/App/Sync/SyncStatusScreen';

export const syncRoutes = {
  SyncStatus: SyncStatusScreen,
  Conflict: ConflictScreen,
  FailedItem: FailedItemScreen,
  PhotoViewer: PhotoViewerScreen,
};
