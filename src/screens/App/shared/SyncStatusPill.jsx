import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { Pill } from '@components/atoms/Pill';
import { Touchable } from '@components/atoms/Touchable';
import { useWorkspace } from '@context/WorkspaceContext';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useSyncSummary } from '@hooks/useSyncStatus';
import { sizes } from '@themes/layout';

export const SYNC_STATE_APPEARANCES = {
  attention: { icon: faTriangleExclamation, tone: 'error' },
  pending: { icon: faCloudArrowUp, tone: 'warning' },
  unreachable: { icon: faTriangleExclamation },
  offline: { icon: faPlane },
  syncing: { icon: faArrowsRotate },
  synced: { icon: faCheck },
};

/** Shows the sync state and opens the sync status screen. idleTone applies while nothing is unsent. */
export function SyncStatusPill({ idleTone = 'header', style, onPress }) {
  const { t } = useTranslation();
  const { isSampleMode } = useWorkspace();
  const { state, count } = useSyncSummary();
  const openScreen = useOpenScreen();

  if (isSampleMode) {
    return null;
  }
  const { icon, tone = idleTone } = SYNC_STATE_APPEARANCES[state];
  const label = t(`syncState.${state}`, { count });
  return (
    <Touchable
      aria-label={t('syncState.label', { state: label })}
      style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
      onPress={onPress ?? (() => openScreen('SyncStatus'))}
    >
      <Pill label={label} icon={icon} tone={tone} size="medium" style={style} />
    </Touchable>
  );
}
