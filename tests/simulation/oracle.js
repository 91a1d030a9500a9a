import assert from 'node:assert/strict';

import { getCellKey, getRemovalValue, isRemoval, readCells } from './cells';
import { createValueGraph } from './valueGraph';

function getSeenValue({ deviceName, seenCells }, key) {
  return seenCells[key] ?? getRemovalValue(deviceName, key);
}

/**
 * Observes what the users did and what the server stored, and throws an AssertionError for a silent overwrite, a
 * duplicate, a false conflict or a lost edit.
 */
export function createOracle() {
  const graph = createValueGraph();
  /** By record id, the `{ cells, isDeleted }` of each version on the server. */
  const versionsByRecordId = new Map();
  const savedEdits = [];
  const savedDeletes = [];
  const storedValues = new Set();
  const discardedValues = new Set();
  /** Records whose deletion a user has seen and decided against. */
  const keptRecordIds = new Set();

  function getVersions(recordId) {
    return versionsByRecordId.get(recordId) ?? [{ cells: {}, isDeleted: false }];
  }

  function isReplacing(value, otherValue, excludedValues) {
    return graph.collectReplacedValues([value], excludedValues).has(otherValue);
  }

  function hasSeenCells(savedDelete, cells, excludedValues) {
    return cells.every(([key, value]) => isReplacing(getSeenValue(savedDelete, key), value, excludedValues));
  }

  function findDelete(deviceName, recordId) {
    return savedDeletes.findLast((saved) => saved.deviceName === deviceName && saved.recordId === recordId);
  }

  function checkStoredVersion(deviceName, recordId, previous, next) {
    const changedKeys = Object.keys(next.cells).filter((key) => next.cells[key] !== previous.cells[key]);
    assert(changedKeys.length > 0 || next.isDeleted !== previous.isDeleted, `duplicate write of recordId=${recordId}`);
    for (const key of changedKeys) {
      const [oldValue, value] = [previous.cells[key], next.cells[key]];
      assert(oldValue === undefined || isReplacing(value, oldValue), `silent overwrite of ${key}=${oldValue}`);
      assert(isRemoval(value) || !storedValues.has(value), `duplicate write of ${key}=${value}`);
      storedValues.add(value);
    }
    if (next.isDeleted) {
      const liveCells = Object.entries(previous.cells).filter(([, value]) => !isRemoval(value));
      assert(hasSeenCells(findDelete(deviceName, recordId), liveCells), `silent overwrite by deleting ${recordId}`);
    } else if (previous.isDeleted) {
      assert(keptRecordIds.has(recordId), `silent overwrite of the deletion of recordId=${recordId}`);
    }
  }

  /** Takes a record as seeded, or as returned by an `ok` to deviceName, even if the device never gets that reply. */
  function observeServerRecord(table, record, deviceName) {
    const versions = getVersions(record.id);
    if (record.version < versions.length) {
      return;
    }
    assert.equal(record.version, versions.length, `duplicate write of recordId=${record.id}`);
    const previous = versions.at(-1);
    const removedCells = Object.entries(previous.cells).map(([key, value]) => [
      key,
      isRemoval(value) ? value : getRemovalValue(deviceName, key),
    ]);
    const cells = { ...Object.fromEntries(removedCells), ...readCells(table, record) };
    const next = { cells, isDeleted: record.deletedAt !== null };
    checkStoredVersion(deviceName, record.id, previous, next);
    versionsByRecordId.set(record.id, [...versions, next]);
  }

  /** Takes a saved create or edit, as the record's cells before and after it. */
  function observeEdit({ deviceName, recordId, seenCells, cells }) {
    for (const key of Object.keys({ ...seenCells, ...cells }).filter((name) => cells[name] !== seenCells[name])) {
      const value = cells[key] ?? getRemovalValue(deviceName, key);
      graph.addReplacement(value, seenCells[key]);
      discardedValues.delete(value);
      savedEdits.push({ recordId, key, value, serverVersion: getVersions(recordId).length - 1 });
    }
  }

  function readConflict(deviceName, { syncItem, myRecord, theirRecord, differences }) {
    const myCells = readCells(syncItem.table, myRecord);
    const theirCells = versionsByRecordId.get(theirRecord.id)[theirRecord.version].cells;
    const units = differences.map((difference) => {
      const key = getCellKey(difference);
      return { key: difference.key, mine: myCells[key] ?? getRemovalValue(deviceName, key), theirs: theirCells[key] };
    });
    return { units, theirCells, savedDelete: findDelete(deviceName, syncItem.recordId) };
  }

  function checkConflict(deviceName, conflict) {
    const { units, theirCells, savedDelete } = readConflict(deviceName, conflict);
    if (conflict.type === 'i_deleted') {
      const isUnchanged = hasSeenCells(savedDelete, Object.entries(theirCells), discardedValues);
      assert(!isUnchanged, `false conflict on deleting recordId=${savedDelete.recordId}`);
    } else if (conflict.type === 'both_edited') {
      for (const { key, mine, theirs } of units) {
        const isGenuine = theirs !== undefined && !isReplacing(mine, theirs, discardedValues);
        assert(isGenuine, `false conflict on ${key}: mine=${mine} theirs=${theirs}`);
      }
    }
  }

  function observeResolution(deviceName, conflict, resolution) {
    const { units, savedDelete } = readConflict(deviceName, conflict);
    const { type, syncItem, theirRecord } = conflict;
    if (resolution === { i_deleted: 'theirs', they_deleted: 'mine' }[type]) {
      keptRecordIds.add(syncItem.recordId);
    }
    if (type === 'i_deleted') {
      savedDeletes.push({ ...savedDelete, seenCells: readCells(syncItem.table, theirRecord) });
      return;
    }
    for (const { key, mine, theirs } of units) {
      if ((resolution[key] ?? resolution) === 'mine') {
        graph.addReplacement(mine, theirs);
      } else {
        discardedValues.add(mine);
      }
    }
  }

  /** A removal needs no write of its own if another device removed the line too, or the line was never sent. */
  function isEffectiveRemoval({ recordId, key, value, serverVersion }) {
    const laterValues = getVersions(recordId)
      .slice(serverVersion)
      .map(({ cells }) => cells[key]);
    return isRemoval(value) && (laterValues.some(isRemoval) || laterValues.at(-1) === undefined);
  }

  function listDeletedValues(savedDelete) {
    const recordEdits = savedEdits.filter(({ recordId }) => recordId === savedDelete.recordId);
    return recordEdits.map(({ key }) => getSeenValue(savedDelete, key));
  }

  /** Call once every queue is empty. An edit may be missing only if a user replaced, discarded or deleted it. */
  function checkNothingLost() {
    const settledValues = graph.collectReplacedValues([
      ...storedValues,
      ...discardedValues,
      ...savedDeletes.flatMap(listDeletedValues),
      ...savedEdits.filter(isEffectiveRemoval).map(({ value }) => value),
    ]);
    for (const { recordId, key, value } of savedEdits) {
      assert(settledValues.has(value), `lost edit of recordId=${recordId}: ${key}=${value}`);
    }
    for (const { recordId } of savedDeletes) {
      const isDeleted = versionsByRecordId.get(recordId)?.at(-1).isDeleted ?? true;
      assert(isDeleted || keptRecordIds.has(recordId), `lost delete of recordId=${recordId}`);
    }
  }

  return {
    observeServerRecord,
    observeEdit,
    observeDelete: (savedDelete) => savedDeletes.push(savedDelete),
    observeResolution,
    checkConflict,
    checkNothingLost,
  };
}
