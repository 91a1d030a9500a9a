import { convertToCalendarDate } from '@domain/calendarDates';
import { listStartableResources } from '@domain/prefilledLines';
import { isOpen } from '@domain/timeLines';
import { pauseTimer, resumeTimer, startTimer, stopTimer } from '@domain/timers';
import { findContinuedDraft, listDrafts, listRunningWork, replaceTimeLines, upsertLine } from '@domain/workEntryRules';

import { buildDraftAttributes, buildWorkEntryChange, getEditableWorkEntry } from './workEntryChanges';

export function createTimerRepository({ replica, createId, getNow, getMembership }) {
  /** Gives each resource a running timer: a paused one resumes, and a stopped one starts a new line. */
  function buildStartAttributes(workEntry, resources, now) {
    const runningLines = resources.map((resource) => {
      const openLine = workEntry.timeLines.find((line) => isOpen(line) && line.resourceId === resource.resourceId);
      return openLine ? resumeTimer(openLine, now) : startTimer({ ...resource, id: createId() }, now);
    });
    return replaceTimeLines(workEntry, runningLines.reduce(upsertLine, workEntry.timeLines));
  }

  function buildStopChanges(records, stoppedWorkEntryIds, now) {
    return listRunningWork(records.workEntries, getMembership().userId)
      .filter(({ id }) => stoppedWorkEntryIds.includes(id))
      .map((workEntry) =>
        buildWorkEntryChange(workEntry, { timeLines: workEntry.timeLines.map((line) => stopTimer(line, now)) }),
      );
  }

  /** Applies changeTimer to the lines with timeLineIds, or to all lines without that argument. */
  function changeTimers(changeTimer, workEntryId, timeLineIds) {
    const now = getNow();
    return replica.write((records) => {
      const workEntry = getEditableWorkEntry(records, workEntryId, getMembership());
      const timeLines = workEntry.timeLines.map((line) =>
        !timeLineIds || timeLineIds.includes(line.id) ? changeTimer(line, now) : line,
      );
      return [buildWorkEntryChange(workEntry, { timeLines })];
    });
  }

  return {
    /**
     * Starts the user and the machines on `{ orderId, fieldId? }`, in the draft that continues that work or in a new
     * one, and resolves to its id. The timers of stoppedWorkEntryIds stop at the same instant, in the same write.
     */
    async startWork(target, stoppedWorkEntryIds = []) {
      const now = getNow();
      const { userId } = getMembership();
      let workEntryId;
      await replica.write((records) => {
        const draft = findContinuedDraft(listDrafts(records.workEntries, userId), target, convertToCalendarDate(now));
        const newAttributes = draft ? {} : buildDraftAttributes(records, target, now);
        const workEntry = draft ?? { ...newAttributes, id: createId(), createdBy: userId };
        const startAttributes = buildStartAttributes(workEntry, listStartableResources(records, workEntry), now);
        workEntryId = workEntry.id;
        return [
          ...buildStopChanges(records, stoppedWorkEntryIds, now),
          buildWorkEntryChange(workEntry, { ...newAttributes, ...startAttributes }),
        ];
      });
      return workEntryId;
    },

    /** Starts or resumes each `{ kind, resourceId }` of resources, which returns a submitted entry to draft. */
    startTimers(workEntryId, resources, stoppedWorkEntryIds = []) {
      const now = getNow();
      return replica.write((records) => {
        const workEntry = getEditableWorkEntry(records, workEntryId, getMembership());
        return [
          ...buildStopChanges(records, stoppedWorkEntryIds, now),
          buildWorkEntryChange(workEntry, buildStartAttributes(workEntry, resources, now)),
        ];
      });
    },

    pauseTimers: (workEntryId, timeLineIds) => changeTimers(pauseTimer, workEntryId, timeLineIds),
    stopTimers: (workEntryId, timeLineIds) => changeTimers(stopTimer, workEntryId, timeLineIds),
  };
}
