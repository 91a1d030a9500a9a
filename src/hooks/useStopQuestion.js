import { isLongerThanDay, isLongOvernight, isOpen } from '@domain/timeLines';
import { stopTimer } from '@domain/timers';

import { useLongLineQuestion } from './useLongLineQuestion';
import { useOpenScreen } from './useOpenScreen';

/**
 * Returns confirmStop(workEntryId, timeLines), which resolves to whether their timers may stop now. It asks only about
 * a timer that was probably forgotten, and opens that line's editor if the user wants to correct it.
 */
export function useStopQuestion() {
  const confirmLongLine = useLongLineQuestion();
  const openScreen = useOpenScreen();

  return async (workEntryId, timeLines) => {
    const stoppedLines = timeLines.filter(isOpen).map((timeLine) => stopTimer(timeLine, new Date()));
    const longLine = stoppedLines.find((timeLine) => isLongerThanDay(timeLine) || isLongOvernight(timeLine));
    if (!longLine || (await confirmLongLine(longLine))) {
      return true;
    }
    openScreen('TimeLineEdit', { workEntryId, resourceId: longLine.resourceId, timeLineId: longLine.id });
    return false;
  };
}
