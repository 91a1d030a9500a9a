import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atoms/AppText';
import { Divider } from '@components/atoms/Divider';
import { findResource, isOpen } from '@domain/timeLines';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';
import { useOpenScreen } from '@hooks/useOpenScreen';
import { useRecordsSelector } from '@hooks/useRecords';

import { RESOURCE_ICONS } from '../resourceIcons';
import { StartButton } from '../StartButton';
import { TimerButtons } from '../TimerButtons';
import { TimerRow } from '../TimerRow';
import { useTimerControls } from '../useTimerControls';
import { TimeLineSummary } from './TimeLineSummary';

/** The time lines of one person or machine, or its prefilled row while it has none. */
export function ResourceRows({ workEntry, row, overlaps, isEditable, canStart }) {
  const { t } = useTranslation('record');
  const { kind, resourceId, timeLines } = row;
  const name = useRecordsSelector((records) => findResource(records, row)?.name ?? '');
  const { startTimers } = useTimerControls(workEntry.id);
  const openScreen = useOpenScreen();
  const runOnce = useDoubleTapGuard();
  const rowProps = { icon: RESOURCE_ICONS[kind], title: name };
  const startButton = canStart && !timeLines.some(isOpen) && (
    <StartButton name={name} onPress={() => runOnce(() => startTimers([row]))} />
  );

  function openEditor(timeLineId) {
    openScreen('TimeLineEdit', { workEntryId: workEntry.id, resourceId, timeLineId });
  }

  function renderActions(timeLine) {
    if (isOpen(timeLine)) {
      return (
        isEditable && <TimerButtons workEntryId={workEntry.id} openLines={[timeLine]} name={name} runOnce={runOnce} />
      );
    }
    return timeLine === timeLines.at(-1) && startButton;
  }

  if (timeLines.length === 0) {
    return (
      <TimerRow {...rowProps} aria-label={t('time.enterTimesFor', { name })} actions={startButton} onPress={openEditor}>
        <AppText variant="label" color="primary">
          {t('time.enterTimes')}
        </AppText>
      </TimerRow>
    );
  }
  return timeLines.map((timeLine, index) => (
    <Fragment key={timeLine.id}>
      {index > 0 && <Divider />}
      <TimerRow
        {...rowProps}
        {...(isEditable && { accessibilityHint: t('time.editHint'), onPress: () => openEditor(timeLine.id) })}
        actions={renderActions(timeLine)}
      >
        <TimeLineSummary
          timeLine={timeLine}
          entryDate={workEntry.date}
          overlaps={overlaps.filter((overlap) => overlap.timeLine.id === timeLine.id)}
        />
      </TimerRow>
    </Fragment>
  ));
}
