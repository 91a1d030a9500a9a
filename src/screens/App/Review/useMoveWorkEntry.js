import { useTranslation } from 'react-i18next';

import { showToast, useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { createReviewRepository } from '@repositories/reviewRepository';

export function useMoveWorkEntry(workEntryId) {
  const { t } = useTranslation('review');
  const reviewRepository = useRepository(createReviewRepository);
  const runAction = useAction();

  async function runMove(moveWorkEntry) {
    if (await runAction(moveWorkEntry)) {
      showToast(t('move.done'));
    }
  }

  return {
    moveToOrder: (orderId) => runMove(() => reviewRepository.moveWorkEntry(workEntryId, orderId)),
    moveToNewOrder: () => runMove(() => reviewRepository.moveWorkEntryToNewOrder(workEntryId)),
  };
}
