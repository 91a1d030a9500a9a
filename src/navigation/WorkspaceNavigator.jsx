import { useStore } from 'zustand';

import { FormattersProvider } from '@components/providers/FormattersProvider';
import { OverlayProvider } from '@components/providers/OverlayProvider';
import { WorkspaceContext } from '@context/WorkspaceContext';
import { getCompany } from '@domain/tables';
import { useToday } from '@hooks/useNow';
import { CrashBoundary } from '@screens/App/shared/CrashBoundary';
import { SampleFrame } from '@screens/App/shared/SampleFrame';

import { RootNavigator } from './RootNavigator';
import { downloadRoutes } from './routes/downloadRoutes';
import { TabNavigator } from './TabNavigator';

export function WorkspaceNavigator({ workspace }) {
  const isDownloaded = useStore(workspace.recordsStore, (state) => state.isDownloaded);
  const currency = useStore(workspace.recordsStore, (state) => getCompany(state.records)?.currency);
  const today = useToday();
  const rootNavigator = <RootNavigator routes={isDownloaded ? { Tabs: TabNavigator } : downloadRoutes} />;

  return (
    <WorkspaceContext value={workspace}>
      <FormattersProvider currency={currency} today={today}>
        <OverlayProvider>
          <CrashBoundary>
            {workspace.isSampleMode ? <SampleFrame>{rootNavigator}</SampleFrame> : rootNavigator}
          </CrashBoundary>
        </OverlayProvider>
      </FormattersProvider>
    </WorkspaceContext>
  );
}
