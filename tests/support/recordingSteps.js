import { confirmDateTimePicker } from './phone/phoneControls';
import { buildRecordingWorkspace, buildWorkerEntry, worker } from './recordingWorkspace';
import { openTab, renderApp } from './renderApp';
import { buildLocalTime } from './timeLineFactories';
import { pressLabel, pressText } from './userEvents';

export const ENTRY_TITLE = 'Baling · Hof Birkenweg';

const TIMER_FUNCTIONS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Stops Date at a local time of 14 July 2026, and leaves timers real. jest.useRealTimers undoes it. */
export function freezeDate(clockTime, calendarDate) {
  jest.useFakeTimers({ now: buildLocalTime(clockTime, calendarDate), doNotFake: TIMER_FUNCTIONS });
}

/** Picks the clock times in the open time line editor. */
export async function pickTimes(startTime, endTime) {
  await pressLabel(/^From:/);
  await confirmDateTimePicker(buildLocalTime(startTime));
  await pressLabel(/^To:/);
  await confirmDateTimePicker(buildLocalTime(endTime));
}

/** Signs in to the recording workspace, by default as its worker, and opens the Record tab. */
export async function renderRecordTab(recordOverrides, membership = worker) {
  const app = await renderApp({ membership, records: buildRecordingWorkspace(recordOverrides) });
  await openTab('Record');
  return app;
}

/** Opens the user's entry on the baling order. The result also has getServerEntry and workEntry. */
export async function renderEntry(attributes, { workEntries = [], ...recordOverrides } = {}, membership = worker) {
  const workEntry = buildWorkerEntry({ createdBy: membership.userId, ...attributes });
  const app = await renderRecordTab({ ...recordOverrides, workEntries: [workEntry, ...workEntries] }, membership);
  await pressText(ENTRY_TITLE);
  return { ...app, workEntry, getServerEntry: () => app.server.getRecord(workEntry.id) };
}

export async function restartAndReopenEntry(app) {
  await app.restart();
  await openTab('Record');
  await pressText(ENTRY_TITLE);
}
