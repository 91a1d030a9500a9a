import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { isRunning } from '@domain/timers';

import { useIsSectionVisible } from './useIsSectionVisible';
import { useTimerControls } from './useTimerControls';

/**
 * Pause or Resume, and Stop, for openLines. A paused timer can be resumed at every level of detail. runOnce is the
 * double tap guard that these buttons share with the Start button that replaces them.
 */
export function TimerButtons({ workEntryId, openLines, name, runOnce }) {
  const { t } = useTranslation('record');
  const hasPauses = useIsSectionVisible('pauses');
  const { pauseTimers, startTimers, stopTimers } = useTimerControls(workEntryId);
  const isAnyRunning = openLines.some(isRunning);

  return (
    <Row>
      {isAnyRunning && hasPauses && (
        <IconButton
          icon={faPause}
          label={t('time.pauseTimer', { name })}
          variant="neutral"
          size="large"
          onPress={() => runOnce(() => pauseTimers(openLines))}
        />
      )}
      {!isAnyRunning && (
        <IconButton
          icon={faPlay}
          label={t('time.resume', { name })}
          variant="tonal"
          size="large"
          onPress={() => runOnce(() => startTimers(openLines))}
        />
      )}
      <IconButton
        icon={faStop}
        label={t('time.stop', { name })}
        variant="primary"
        size="large"
        onPress={() => runOnce(() => stopTimers(openLines))}
      />
    </Row>
  );
}
