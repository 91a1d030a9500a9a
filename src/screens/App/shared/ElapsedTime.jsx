import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { AppText } from '@components/atoms/AppText';
import { calculateElapsedSeconds } from '@domain/timers';
import { useNow } from '@hooks/useNow';

function formatElapsedTime(totalSeconds) {
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor((totalSeconds % secondsInHour) / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}

/** The digits of an open timer. The tick is state of this component, so it re-renders nothing else. */
export function ElapsedTime({ timeLine, ...textProps }) {
  const now = useNow(millisecondsInSecond);

  return (
    <AppText role="timer" {...textProps}>
      {formatElapsedTime(calculateElapsedSeconds(timeLine, now))}
    </AppText>
  );
}
