import memoize from 'memoize-one';

function serializeTimes(workEntry) {
  return JSON.stringify([workEntry?.orderId, workEntry?.timeLines]);
}

function haveSameTimes([workEntries], [previousWorkEntries]) {
  return (
    workEntries.size === previousWorkEntries.size &&
    [...workEntries.values()].every((workEntry) => {
      const previousWorkEntry = previousWorkEntries.get(workEntry.id);
      return workEntry === previousWorkEntry || serializeTimes(workEntry) === serializeTimes(previousWorkEntry);
    })
  );
}

const keepWhileTimesAreEqual = memoize((workEntries) => workEntries, haveSameTimes);

/**
 * Returns the workEntries Map as it was when an entry's timeLines or orderId last changed; other attributes may be out
 * of date. A scan of all time lines memoizes on it, so that typing a note or counting a bale does not repeat the scan.
 */
export const getTimeSnapshot = memoize(keepWhileTimesAreEqual);
