import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Icon } from '@components/atoms/Icon';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@context/ThemeContext';
import { findMainTimer, isRunning } from '@domain/timers';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { useRunningWork } from '@hooks/useRunningWork';
import { BAR_MAX_FONT_SCALE } from '@themes/typography';

import { ElapsedTime } from './ElapsedTime';
import { createStyles } from './RunningTimerBar.styles';

/** Shows the user's open timer on every tab, unless it belongs to hiddenWorkEntryId. */
export function RunningTimerBar({ hiddenWorkEntryId, onPress }) {
  const { t } = useTranslation('record');
  const styles = useStyles(createStyles);
  const workEntries = useRunningWork().filter(({ id }) => id !== hiddenWorkEntryId);
  const workEntry = workEntries.find(({ timeLines }) => timeLines.some(isRunning)) ?? workEntries[0];
  const { title } = useOrderDetails(workEntry?.orderId);

  if (!workEntry) {
    return null;
  }

  const timeLine = findMainTimer(workEntry);
  const isTimerRunning = isRunning(timeLine);
  const color = isTimerRunning ? 'onAccent' : 'warning';
  const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  return (
    <Touchable
      aria-label={t(isTimerRunning ? 'timerBar.running' : 'timerBar.paused', { work: title })}
      style={[styles.bar, !isTimerRunning && styles.paused]}
      onPress={() => onPress(workEntry.id)}
    >
      <Icon icon={isTimerRunning ? faStopwatch : faPause} color={color} size={16} />
      <AppText variant="label" style={styles.title} {...textProps}>
        {title}
      </AppText>
      <ElapsedTime timeLine={timeLine} variant="amount" style={styles.digits} {...textProps} />
      <Icon icon={faChevronRight} color={color} size={14} />
    </Touchable>
  );
}
