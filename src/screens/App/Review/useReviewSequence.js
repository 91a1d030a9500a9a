import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@context/PlatformContext';
import { findNextWorkEntry } from '@domain/reviewInbox';
import { showToast, useAction } from '@hooks/useAction';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';
import { useRecords } from '@hooks/useRecords';
import { useRepository } from '@hooks/useRepository';
import { createReviewRepository } from '@repositories/reviewRepository';

function useIsOpenedFromInbox() {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1]?.name === 'ReviewList',
  );
}

/** Steps through the inbox. A work entry that was opened from elsewhere, such as its order, leads back there. */
export function useReviewSequence(workEntryId) {
  const { t } = useTranslation('review');
  const { haptics } = usePlatform();
  const navigation = useNavigation();
  const records = useRecords();
  const reviewRepository = useRepository(createReviewRepository);
  const runAction = useAction();
  // The buttons remount with each work entry, so the guard that spans two of them lives here.
  const runOnce = useDoubleTapGuard();
  const nextWorkEntry = useIsOpenedFromInbox() ? findNextWorkEntry(records, workEntryId) : undefined;

  function openNextWorkEntry() {
    if (nextWorkEntry) {
      navigation.setParams({ workEntryId: nextWorkEntry.id });
    } else {
      navigation.goBack();
    }
  }

  async function acceptWorkEntry(workEntry) {
    if (await runAction(() => reviewRepository.acceptWorkEntries([workEntry]))) {
      haptics.playSuccess();
      showToast(t('accept.done', { count: 1 }), {
        label: t('actions.undo'),
        onPress: () => runAction(() => reviewRepository.reopenWorkEntry(workEntry.id)),
      });
      openNextWorkEntry();
    }
  }

  return {
    hasNextWorkEntry: Boolean(nextWorkEntry),
    openNextWorkEntry,
    acceptWorkEntry,
    runOnce,
  };
}
