import { readValues } from './batchedStorage';
import { decodeRecord, encodeRecord } from './recordEncoding';

const RECORDS_PER_SHARD = 64;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a shard stays under 1 MB. */
const MAX_SHARD_LENGTH = 330_000;

function serializeShard(records) {
  return JSON.stringify(records.map(encodeRecord));
}

/**
 * Holds the confirmed records of one table, stored as arrays under `<keyPrefix><shardIndex>`. A new record joins the
 * last shard. No record is removed: a deleted one stays, with its deletedAt and version.
 */
export function createShardedTable(storage, keyPrefix) {
  const recordsById = new Map();
  const shards = [];
  // Built when a stored record first changes, so that it does not delay the first screen.
  let shardIndexById = null;

  /** Omits a record that another shard supersedes. */
  function copyShard(shardIndex) {
    return (shards[shardIndex] ?? []).filter((record) => recordsById.get(record.id) === record);
  }

  function findShardIndex(recordId) {
    if (!shardIndexById) {
      shardIndexById = new Map();
      shards.forEach((_, shardIndex) => copyShard(shardIndex).forEach(({ id }) => shardIndexById.set(id, shardIndex)));
    }
    return shardIndexById.get(recordId);
  }

  function setShard(shardIndex, records) {
    shards[shardIndex] = records;
    for (const record of records) {
      recordsById.set(record.id, record);
      shardIndexById?.set(record.id, shardIndex);
    }
  }

  async function loadShards(storedKeys) {
    const shardIndexes = storedKeys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => Number(key.slice(keyPrefix.length)))
      .sort((first, second) => first - second);
    const shardKeys = shardIndexes.map((shardIndex) => keyPrefix + shardIndex);
    const storedShards = await readValues(storage, shardKeys);
    // An interrupted write can leave a record in two shards. The higher version counts, then the later shard.
    const isCurrent = (record) => record.version >= (recordsById.get(record.id)?.version ?? 0);
    storedShards.forEach((records, index) =>
      setShard(shardIndexes[index], records.filter(isCurrent).map(decodeRecord)),
    );
  }

  /** Returns a Map from shard index to the new content of each shard that records change. */
  function assignToShards(records) {
    const changedShards = new Map();
    const editShard = (shardIndex) => {
      if (!changedShards.has(shardIndex)) {
        changedShards.set(shardIndex, copyShard(shardIndex));
      }
      return changedShards.get(shardIndex);
    };

    let lastIndex = Math.max(shards.length - 1, 0);
    for (const record of records) {
      if (recordsById.has(record.id)) {
        const shard = editShard(findShardIndex(record.id));
        shard[shard.findIndex(({ id }) => id === record.id)] = record;
      } else {
        const lastShard = changedShards.get(lastIndex) ?? shards[lastIndex] ?? [];
        lastIndex += lastShard.length < RECORDS_PER_SHARD ? 0 : 1;
        editShard(lastIndex).push(record);
      }
    }
    return changedShards;
  }

  /** Returns the entries that store records, whose ids must be distinct, and `apply` to call once they are stored. */
  function prepareWrite(records) {
    const changedShards = assignToShards(records);
    let shardCount = Math.max(shards.length - 1, ...changedShards.keys()) + 1;
    const entries = [];
    // The iteration also visits the shards that a split adds.
    for (const [shardIndex, shard] of changedShards) {
      let text = serializeShard(shard);
      while (text.length > MAX_SHARD_LENGTH && shard.length > 1) {
        changedShards.set(shardCount, shard.splice(Math.ceil(shard.length / 2)));
        shardCount += 1;
        text = serializeShard(shard);
      }
      entries.push([keyPrefix + shardIndex, text]);
    }
    return {
      // Reversed, so that a moved record is stored in its new shard before it leaves the old one.
      entries: entries.reverse(),
      apply: () => changedShards.forEach((shard, shardIndex) => setShard(shardIndex, shard)),
    };
  }

  return { recordsById, loadShards, prepareWrite };
}
