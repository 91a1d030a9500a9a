import { AppText } from '@components/atoms/AppText';
import { findByIds } from '@domain/collections';
import { isOpen } from '@domain/timeLines';
import { findMainTimer, isPaused } from '@domain/timers';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useOrderDetails } from '@hooks/useOrderDetails';
import { useTable } from '@hooks/useRecords';
import { joinDetails, joinNames } from '@i18n/joinDetails';

import { useTimeLineTexts } from '../../shared/useTimeLineTexts';
import { useWorkEntrySummary } from '../../shared/useWorkEntrySummary';
import { RESOURCE_ICONS } from '../resourceIcons';
import { TimerButtons } from '../TimerButtons';
import { TimerReading } from '../TimerReading';
import { TimerRow } from '../TimerRow';

/** A running entry, with buttons that act on all of its timers. */
export function RunningWorkRow({ workEntry, runOnce }) {
  const { title } = useOrderDetails(workEntry.orderId);
  const { production } = useWorkEntrySummary(workEntry);
  const { formatSpan } = useTimeLineTexts();
  const fields = findByIds(useTable('fields'), workEntry.fieldIds);
  const openScreen = useOpenScreen();
  const timeLine = findMainTimer(workEntry);
  const progressText = isPaused(timeLine) ? '' : joinDetails([joinNames(fields), production]);

  return (
    <TimerRow
      icon={RESOURCE_ICONS.machine}
      title={title}
      actions={
        <TimerButtons
          workEntryId={workEntry.id}
          openLines={workEntry.timeLines.filter(isOpen)}
          name={title}
          runOnce={runOnce}
        />
      }
      onPress={() => openScreen('WorkEntry', { workEntryId: workEntry.id })}
    >
      <TimerReading timeLine={timeLine} />
      <AppText variant="secondary" color={isPaused(timeLine) ? 'warning' : 'onSurfaceVariant'} numberOfLines={2}>
        {progressText || formatSpan(timeLine)}
      </AppText>
    </TimerRow>
  );
}
