import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCheckDouble } from '@fortawesome/free-solid-svg-icons/faCheckDouble';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';

import { getWorkEntryState } from '@domain/workEntryState';
import { useRecordSyncState } from '@hooks/useSyncStatus';

const STATE_APPEARANCES = {
  draft: { tone: 'neutral' },
  returned: { tone: 'warning', icon: faReply },
  pending: { tone: 'warning', icon: faCloudArrowUp },
  received: { tone: 'info', icon: faCheck },
  accepted: { tone: 'primary', icon: faCheckDouble },
  failed: { tone: 'error', icon: faCircleExclamation },
  conflict: { tone: 'error', icon: faCodeCompare },
};

/** Returns `{ state, tone, icon }` of a work entry. */
export function useWorkEntryState(workEntry) {
  const state = getWorkEntryState(workEntry, useRecordSyncState(workEntry.id));
  return { state, ...STATE_APPEARANCES[state] };
}
