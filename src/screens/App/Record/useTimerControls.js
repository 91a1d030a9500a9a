import { usePlatform } from '@context/PlatformContext';
import { useAction } from '@hooks/useAction';
import { useRepository } from '@hooks/useRepository';
import { useStopQuestion } from '@hooks/useStopQuestion';
import { useSwitchWorkQuestion } from '@hooks/useSwitchWorkQuestion';
import { createTimerRepository } from '@repositories/timerRepository';

function getIds(timeLines) {
  return timeLines.map(({ id }) => id);
}

/** Returns the handlers of an entry's timer buttons. startTimers also resumes. Each resolves to its success. */
export function useTimerControls(workEntryId) {
  const { haptics } = usePlatform();
  const repository = useRepository(createTimerRepository);
  const confirmWorkSwitch = useSwitchWorkQuestion();
  const confirmStop = useStopQuestion();
  const runAction = useAction();

  function runWithHaptics(writeTimers) {
    return runAction(async () => {
      await writeTimers();
      haptics.playImpact();
    });
  }

  async function startTimers(resources) {
    const stoppedWorkEntryIds = await confirmWorkSwitch(workEntryId);
    return (
      stoppedWorkEntryIds !== null &&
      runWithHaptics(() => repository.startTimers(workEntryId, resources, stoppedWorkEntryIds))
    );
  }

  async function stopTimers(openLines) {
    const isConfirmed = await confirmStop(workEntryId, openLines);
    return isConfirmed && runWithHaptics(() => repository.stopTimers(workEntryId, getIds(openLines)));
  }

  return {
    startTimers,
    stopTimers,
    pauseTimers: (openLines) => runWithHaptics(() => repository.pauseTimers(workEntryId, getIds(openLines))),
  };
}
