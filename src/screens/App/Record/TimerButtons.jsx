import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { isRunning } from '@domain/timers';

import { useIsSectionVisible } from './useIsSectionVisible';
import { useTimerControls } from './useTimerControls';

/** Pause or Resume, and Stop, for openLines. A paused timer can be resumed at every level of detail. */
export function TimerButtons({ workEntryId, openLines, name }) {
  const { t } = useTranslation('record');
  const hasPauses = useIsSectionVisible('pauses');
  const { pauseTimers, resumeTimers, stopTimers } = useTimerControls(workEntryId);
  const isAnyRunning = openLines.some(isRunning);

  return (
    <Row>
      {isAnyRunning && hasPauses && (
        <IconButton
          icon={faPause}
          label={t('time.pauseTimer', { name })}
          variant="neutral"
          size="large"
          onPress={() => pauseTimers(openLines)}
        />
      )}
      {!isAnyRunning && (
        <IconButton
          icon={faPlay}
          label={t('time.resume', { name })}
          variant="tonal"
          size="large"
          onPress={() => resumeTimers(openLines)}
        />
      )}
      <IconButton
        icon={faStop}
        label={t('time.stop', { name })}
        variant="primary"
        size="large"
        onPress={() => stopTimers(openLines)}
      />
    </Row>
  );
}
