import { Screen } from '@components/organisms/Screen';
import { useTheme } from '@context/ThemeContext';
import { useSyncNow } from '@hooks/useSyncStatus';

import { SyncStatusPill } from './SyncStatusPill';

/** A Screen with pull to refresh and the sync status pill, which the wide layout shows on its rail instead. */
export function TabScreen(screenProps) {
  const { isWideLayout } = useTheme();
  const syncNow = useSyncNow();

  return <Screen headerTrailing={!isWideLayout && <SyncStatusPill />} onRefresh={syncNow} {...screenProps} />;
}
