import { useEffect } from 'react';

import { usePlatform } from '@context/PlatformContext';
import { useBackgroundTask } from '@hooks/useBackgroundTask';
import { useSession } from '@hooks/useSession';
import { OpenFailureScreen } from '@screens/Auth/OpenFailureScreen';

import { RootNavigator } from './RootNavigator';
import { authRoutes } from './routes/authRoutes';
import { WorkspaceNavigator } from './WorkspaceNavigator';

const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export function SessionNavigator() {
  const { hideSplashScreen } = usePlatform();
  const { session, workspace, openError, loadWorkEntries } = useSession();
  useBackgroundTask(session.kind === 'account');

  useEffect(() => {
    hideSplashScreen?.();
  }, [hideSplashScreen]);

  // Work entries are most of a workspace, so they load after the first screen is shown.
  useEffect(() => {
    if (workspace) {
      loadWorkEntries();
    }
  }, [workspace, loadWorkEntries]);

  if (openError) {
    return <OpenFailureScreen error={openError} />;
  }
  // The key remounts every screen, so no state of one workspace reaches the next.
  return workspace ? (
    <WorkspaceNavigator key={workspace.databaseName} workspace={workspace} />
  ) : (
    <RootNavigator routes={authRoutes} initialState={session.kind === 'expired' ? SIGN_IN_STATE : undefined} />
  );
}
