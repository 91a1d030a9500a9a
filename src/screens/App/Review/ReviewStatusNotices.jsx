import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { hasOutdatedRates } from '@domain/frozenRates';
import { getPricingLookups } from '@domain/pricing';
import { useAction } from '@hooks/useAction';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { useRecordSyncState } from '@hooks/useSyncStatus';
import { createReviewRepository } from '@repositories/reviewRepository';

/** Says where workEntry stands in the review, and offers the step that follows from it. */
export function ReviewStatusNotices({ workEntry, order }) {
  const { t } = useTranslation('review');
  const records = useRecords();
  const reviewRepository = useRepository(createReviewRepository);
  const runAction = useAction();
  const openScreen = useOpenScreen();
  const hasSyncProblem = ['failed', 'conflict'].includes(useRecordSyncState(workEntry.id));
  const isAccepted = workEntry.status === 'accepted' && !hasSyncProblem;
  const isInvoiced = order.status === 'invoiced';
  const reopenWorkEntry = () => runAction(() => reviewRepository.reopenWorkEntry(workEntry.id));
  const applyCurrentRates = () => runAction(() => reviewRepository.applyCurrentRates(workEntry.id));

  return (
    <>
      {hasSyncProblem && (
        <Notice
          tone="error"
          message={t('notices.syncProblem')}
          action={{ label: t('notices.openSyncStatus'), onPress: () => openScreen('SyncStatus') }}
        />
      )}
      {workEntry.status === 'draft' && <Notice message={t('notices.draft')} />}
      {isAccepted && isInvoiced && <Notice tone="neutral" icon={faLock} message={t('notices.invoiced')} />}
      {isAccepted && !isInvoiced && (
        <Notice
          tone="primary"
          message={t('notices.accepted')}
          action={{ label: t('notices.reopen'), onPress: reopenWorkEntry }}
        />
      )}
      {workEntry.status === 'submitted' && hasOutdatedRates(workEntry, getPricingLookups(records, workEntry)) && (
        <Notice
          message={t('notices.outdatedRates')}
          action={{ label: t('notices.useCurrentPrices'), onPress: applyCurrentRates }}
        />
      )}
      {Boolean(workEntry.reviewNote) && (
        <Notice tone="neutral" icon={faReply} title={t('notices.returned')} message={workEntry.reviewNote} />
      )}
    </>
  );
}
