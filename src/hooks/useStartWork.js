import { usePlatform } from '@context/PlatformContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { convertToCalendarDate } from '@domain/calendarDates';
import { hasOpenTimer } from '@domain/timers';
import { findContinuedDraft, listDrafts } from '@domain/workEntryRules';
import { createTimerRepository } from '@repositories/timerRepository';

import { useAction } from './useAction';
import { useMembership } from './useMembership';
import { useOpenScreen } from './useOpenScreen';
import { useRepository } from './useRepository';
import { useSwitchWorkQuestion } from './useSwitchWorkQuestion';

/**
 * Returns startWork({ orderId, fieldId? }), which starts the user and the task's machines and opens their entry.
 * If there is nobody to start, the entry asks whom (`needsResource`).
 * A screen that the entry replaces passes `navigation.replace` as navigate.
 */
export function useStartWork(navigate) {
  const { haptics } = usePlatform();
  const { replica } = useWorkspace();
  const { userId } = useMembership();
  const timerRepository = useRepository(createTimerRepository);
  const confirmWorkSwitch = useSwitchWorkQuestion();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const openRoute = navigate ?? openScreen;

  return (target) =>
    runAction(async () => {
      await replica.loadWorkEntries();
      const drafts = listDrafts(replica.getRecords().workEntries, userId);
      const continuedDraft = findContinuedDraft(drafts, target, convertToCalendarDate(new Date()));
      const stoppedWorkEntryIds = await confirmWorkSwitch(continuedDraft?.id);
      if (stoppedWorkEntryIds) {
        const workEntryId = await timerRepository.startWork(target, stoppedWorkEntryIds);
        haptics.playImpact();
        const needsResource = !hasOpenTimer(replica.getRecords().workEntries.get(workEntryId));
        openRoute('WorkEntry', { workEntryId, needsResource });
      }
    });
}
