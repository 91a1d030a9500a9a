import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useWorkspace } from '@context/WorkspaceContext';
import { useIsConnected } from '@hooks/useIsConnected';

/** Tells the user, offline and in sample mode, that the screen's action needs the server. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const isConnected = useIsConnected();

  if (workspace?.isSampleMode) {
    return <Notice title={t('connection.title')} message={t('connection.sample')} />;
  }
  if (!isConnected) {
    return <Notice tone="warning" icon={faPlane} title={t('connection.title')} message={t('connection.offline')} />;
  }
  return null;
}
