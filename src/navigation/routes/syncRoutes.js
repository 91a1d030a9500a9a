import { PhotoViewerScreen } from '@screens/App/Photos/PhotoViewerScreen';
import { BlockedItemScreen } from '@screens/App/Sync/BlockedItemScreen';
import { SyncStatusScreen } from '@screens/App/Sync/SyncStatusScreen';

export const syncRoutes = {
  SyncStatus: SyncStatusScreen,
  BlockedItem: BlockedItemScreen,
  PhotoViewer: PhotoViewerScreen,
};
