import { useTranslation } from 'react-i18next';

import { useFormatters } from '@context/FormattersContext';
import { convertToCalendarDate } from '@domain/calendarDates';
import { getClockChangeMinutes, isOpen } from '@domain/timeLines';
import { isPaused } from '@domain/timers';

/** Returns the functions that put a time line into words. Each returns an empty text where there is nothing to say. */
export function useTimeLineTexts() {
  const { t } = useTranslation('record');
  const { formatDate, formatDuration, formatTime, today } = useFormatters();

  function formatInstant(instant, impliedDate) {
    const date = convertToCalendarDate(instant);
    return date === impliedDate ? formatTime(instant) : `${formatDate(date)}, ${formatTime(instant)}`;
  }

  /** Names a day only where it is not entryDate, or today for an open timer. */
  function formatSpan(timeLine, entryDate) {
    const { startAt, endAt, pausedAt } = timeLine;
    if (isOpen(timeLine)) {
      const time = formatInstant(pausedAt ?? startAt, today);
      return t(isPaused(timeLine) ? 'time.pausedSince' : 'time.since', { time });
    }
    return `${formatInstant(startAt, entryDate)} – ${formatInstant(endAt, convertToCalendarDate(startAt))}`;
  }

  function formatPause({ pauseMinutes }) {
    return pauseMinutes > 0 ? t('time.pause', { duration: formatDuration(pauseMinutes) }) : '';
  }

  function formatClockChange(timeLine) {
    const minutes = getClockChangeMinutes(timeLine);
    if (minutes === 0) {
      return '';
    }
    return t(minutes > 0 ? 'time.clocksForward' : 'time.clocksBack', { minutes: Math.abs(minutes) });
  }

  return { formatSpan, formatPause, formatClockChange };
}
