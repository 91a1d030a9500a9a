import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { useFormatters } from '@context/FormattersContext';
import { calculateMinutes, isOpen } from '@domain/timeLines';
import { isPaused } from '@domain/timers';
import { joinDetails } from '@i18n/joinDetails';

import { useTimeLineTexts } from '../../shared/useTimeLineTexts';
import { TimerReading } from '../TimerReading';
import { useIsSectionVisible } from '../useIsSectionVisible';
import { OverlapWarning } from './OverlapWarning';

/** The reading, the span and the warnings of one time line. */
export function TimeLineSummary({ timeLine, entryDate, overlaps }) {
  const { t } = useTranslation('record');
  const { formatDuration } = useFormatters();
  const { formatSpan, formatPause, formatClockChange } = useTimeLineTexts();
  const hasPauses = useIsSectionVisible('pauses');
  const minutes = calculateMinutes(timeLine);

  return (
    <>
      {isOpen(timeLine) ? (
        <TimerReading timeLine={timeLine} />
      ) : (
        <Row isWrapping align="baseline" style={{ rowGap: 0 }}>
          <AppText variant="timer">{formatDuration(minutes)}</AppText>
          {minutes >= minutesInHour && <AppText variant="secondaryAmount">{t('formats.minutes', { minutes })}</AppText>}
        </Row>
      )}
      <AppText variant="secondary" color={isPaused(timeLine) ? 'warning' : 'onSurfaceVariant'}>
        {joinDetails([
          formatSpan(timeLine, entryDate),
          hasPauses && formatPause(timeLine),
          formatClockChange(timeLine),
        ])}
      </AppText>
      {overlaps.map((overlap) => (
        <OverlapWarning key={overlap.otherTimeLine.id} overlap={overlap} />
      ))}
    </>
  );
}
