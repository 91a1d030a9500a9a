import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { isRunning } from '@domain/timers';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';

import { styles } from '../TimerRow.styles';
import { useIsSectionVisible } from '../useIsSectionVisible';
import { useTimerControls } from '../useTimerControls';

const BUTTON_PROPS = { variant: 'tonal', size: 'medium', flex: 1, style: styles.wideButton };

/** Starts all resources, or pauses, resumes and stops all openLines, at one instant. */
export function AllTimersRow({ workEntryId, resources, openLines }) {
  const { t } = useTranslation('record');
  const hasPauses = useIsSectionVisible('pauses');
  const { startTimers, pauseTimers, stopTimers } = useTimerControls(workEntryId);
  const runOnce = useDoubleTapGuard();
  const isAnyOpen = openLines.length > 0;
  const isAnyRunning = openLines.some(isRunning);

  return (
    <Row isWrapping align="stretch" style={styles.row}>
      {!isAnyOpen && (
        <Button
          {...BUTTON_PROPS}
          icon={faPlay}
          label={t('time.startAll')}
          onPress={() => runOnce(() => startTimers(resources))}
        />
      )}
      {isAnyRunning && hasPauses && (
        <Button
          {...BUTTON_PROPS}
          icon={faPause}
          label={t('time.pauseAll')}
          onPress={() => runOnce(() => pauseTimers(openLines))}
        />
      )}
      {isAnyOpen && !isAnyRunning && (
        <Button
          {...BUTTON_PROPS}
          icon={faPlay}
          label={t('time.resumeAll')}
          onPress={() => runOnce(() => startTimers(openLines))}
        />
      )}
      {isAnyOpen && (
        <Button
          {...BUTTON_PROPS}
          icon={faStop}
          label={t('time.stopAll')}
          onPress={() => runOnce(() => stopTimers(openLines))}
        />
      )}
    </Row>
  );
}
