import { useRoute } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@components/molecules/EmptyRow';
import { Notice } from '@components/molecules/Notice';
import { Section } from '@components/molecules/Section';
import { useFormatters } from '@context/FormattersContext';
import { findByIds } from '@domain/collections';
import { listDefaultResources, listTimeRows } from '@domain/prefilledLines';
import { isOpen, sumMinutes } from '@domain/timeLines';
import { findOverlaps } from '@domain/timeOverlaps';
import { useMembership } from '@hooks/useMembership';
import { useCompany, useRecords } from '@hooks/useRecords';

import { AllTimersRow } from './AllTimersRow';
import { ReadOnlyFigureRow } from './ReadOnlyFigureRow';
import { ResourcePicker } from './ResourcePicker';
import { ResourceRows } from './ResourceRows';
import { useIsSectionVisible } from '../useIsSectionVisible';
import { useTimerControls } from '../useTimerControls';
import { useTimeSnapshot } from '../useTimeSnapshot';

function useOverlaps(workEntryId) {
  const workEntries = useTimeSnapshot();
  return useMemo(
    () => findOverlaps(findByIds(workEntries, [workEntryId]), workEntries.values()),
    [workEntries, workEntryId],
  );
}

export const TimeSection = memo(function TimeSection({ workEntry, isEditable }) {
  const { t } = useTranslation('record');
  const { formatDuration } = useFormatters();
  const records = useRecords();
  const { detailLevel } = useCompany();
  const hasMachines = useIsSectionVisible('machines');
  const overlaps = useOverlaps(workEntry.id);
  // Starting a timer takes a submitted entry back, which is for its author to do.
  const canStart = useMembership().userId === workEntry.createdBy && isEditable;
  const [addedResources, setAddedResources] = useState([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [needsResource, setNeedsResource] = useState(useRoute().params.needsResource);
  const { startTimers } = useTimerControls(workEntry.id);

  const prefilledResources = isEditable ? [...listDefaultResources(records, workEntry), ...addedResources] : [];
  const rows = listTimeRows(workEntry, prefilledResources, detailLevel);
  const openLines = workEntry.timeLines.filter(isOpen);
  const staffLines = workEntry.timeLines.filter((timeLine) => timeLine.kind === 'staff' && !isOpen(timeLine));
  const hasStaffTotal = staffLines.length > (hasMachines ? 1 : 0);
  const hasAllTimersRow = openLines.length > 0 ? isEditable && openLines.length > 1 : canStart && rows.length > 1;
  const addLabel = t(hasMachines ? 'time.addResource' : 'time.addStaff');

  return (
    <>
      <Section title={t('time.title')} action={isEditable && { label: addLabel, onPress: () => setIsPickerOpen(true) }}>
        {rows.length === 0 && <EmptyRow message={t('time.empty')} />}
        {hasAllTimersRow && <AllTimersRow workEntryId={workEntry.id} resources={rows} openLines={openLines} />}
        {rows.map((row) => (
          <ResourceRows
            key={row.resourceId}
            workEntry={workEntry}
            row={row}
            overlaps={overlaps}
            isEditable={isEditable}
            canStart={canStart}
          />
        ))}
        {hasStaffTotal && (
          <ReadOnlyFigureRow title={t('time.staffTotal')} figure={formatDuration(sumMinutes(staffLines))} />
        )}
      </Section>
      {needsResource && (
        <ResourcePicker
          title={t('time.pickToStart')}
          footer={<Notice message={t('time.nothingStarted')} />}
          workEntry={workEntry}
          onAdd={(resource) => startTimers([resource])}
          onClose={() => setNeedsResource(false)}
        />
      )}
      {isPickerOpen && (
        <ResourcePicker
          title={t(hasMachines ? 'time.pickResource' : 'time.addStaff')}
          workEntry={workEntry}
          onAdd={(resource) => setAddedResources([...addedResources, resource])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
