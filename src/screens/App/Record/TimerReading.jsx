import { faCircle } from '@fortawesome/free-solid-svg-icons/faCircle';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { isRunning } from '@domain/timers';

import { ElapsedTime } from '../shared/ElapsedTime';

/** The large digits of an open timer: with an amber dot while it runs, and muted while it is paused. */
export function TimerReading({ timeLine }) {
  return (
    <Row>
      {/* The key restarts the tick on resume, so the digits never step back. */}
      <ElapsedTime
        key={timeLine.pausedAt}
        timeLine={timeLine}
        variant="timer"
        color={isRunning(timeLine) ? 'onSurface' : 'onSurfaceVariant'}
      />
      {isRunning(timeLine) && <Icon icon={faCircle} color="accent" size={10} />}
    </Row>
  );
}
