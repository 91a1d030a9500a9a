import { usePlatform } from '@context/PlatformContext';
import { isLongerThanDay } from '@domain/timeLines';
import { stopTimer } from '@domain/timers';
import { useAction } from '@hooks/useAction';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRepository } from '@hooks/useRepository';
import { useSwitchWorkQuestion } from '@hooks/useSwitchWorkQuestion';
import { createTimerRepository } from '@repositories/timerRepository';

import { useLongLineQuestion } from './useLongLineQuestion';

function getIds(timeLines) {
  return timeLines.map(({ id }) => id);
}

/** Returns the handlers of an entry's timer buttons. Each resolves to whether its change was stored. */
export function useTimerControls(workEntryId) {
  const { haptics } = usePlatform();
  const repository = useRepository(createTimerRepository);
  const askToSwitchWork = useSwitchWorkQuestion();
  const confirmLongLine = useLongLineQuestion();
  const openScreen = useOpenScreen();
  const runAction = useAction();

  function runWithHaptics(writeTimers) {
    return runAction(async () => {
      await writeTimers();
      haptics.playImpact();
    });
  }

  async function startTimers(resources) {
    const stoppedWorkEntryIds = await askToSwitchWork(workEntryId);
    return (
      stoppedWorkEntryIds !== null &&
      runWithHaptics(() => repository.startTimers(workEntryId, resources, stoppedWorkEntryIds))
    );
  }

  async function stopTimers(openLines) {
    const longLine = openLines.map((timeLine) => stopTimer(timeLine, new Date())).find(isLongerThanDay);
    if (longLine && !(await confirmLongLine(longLine))) {
      openScreen('TimeLineEdit', { workEntryId, resourceId: longLine.resourceId, timeLineId: longLine.id });
      return false;
    }
    return runWithHaptics(() => repository.stopTimers(workEntryId, getIds(openLines)));
  }

  return {
    startTimers,
    stopTimers,
    pauseTimers: (openLines) => runWithHaptics(() => repository.pauseTimers(workEntryId, getIds(openLines))),
    resumeTimers: (openLines) => runWithHaptics(() => repository.resumeTimers(workEntryId, getIds(openLines))),
  };
}
