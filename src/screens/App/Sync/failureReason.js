import { translateErrorCode } from '@i18n/errorMessages';

/** Says why a failed sync item was refused. While its entry is still accepted, the conflict view shows it instead. */
export function formatFailureReason(t, { lastError }) {
  return lastError?.code === 'work_entry_accepted' ? t('sync:failed.reopened') : translateErrorCode(t, lastError?.code);
}
