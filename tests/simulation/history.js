import assert from 'node:assert/strict';

import { createSeededRandom } from '@data/generator/seededRandom';

import { EDITED_ATTRIBUTES } from './cells';
import { createOracle } from './oracle';
import { buildSeededCompany } from './seededCompany';
import { openSimulatedDevice } from './simulatedDevice';
import { resolveConflict, USER_ACTIONS } from './userActions';

const STEP_COUNT = 40;
const SYNC_PROBABILITY = 0.35;
const INTERLEAVE_PROBABILITY = 0.15;
const MAX_SETTLING_ROUND_COUNT = 50;

async function syncAll(devices) {
  for (const device of devices) {
    await device.sync();
  }
}

/** Syncs and resolves conflicts until every queue is empty and every device has pulled the result. */
async function settleDevices(devices, history) {
  for (let roundCount = 0; devices.some((device) => device.app.getSyncItems().length > 0); roundCount += 1) {
    assert(roundCount < MAX_SETTLING_ROUND_COUNT, `no convergence: a queue is left after roundCount=${roundCount}`);
    for (const device of devices) {
      await device.sync();
      await resolveConflict(device, history);
    }
  }
  await syncAll(devices);
}

/**
 * Runs one history: three devices edit, sync, fail and crash at random, and then settle. Rejects with an
 * AssertionError if the outcome is wrong. A seed always gives the same history on the same kind of server.
 *
 * @param {import('@tests/support/syncBackends').SyncBackend} backend
 * @param {number} seed
 * @param {(eventName: string) => void} [countEvent] Called for each fault, user action and resolved conflict.
 */
export async function runHistory(backend, seed, countEvent = () => {}) {
  const random = createSeededRandom(seed);
  const oracle = createOracle();
  let lastValue = 0;
  const createValue = () => (lastValue += 1);
  const { records, seededIds } = buildSeededCompany(random.createId, createValue);
  const { server, memberships } = await backend.seedCompany(records);
  const history = { random, oracle, createValue, seededIds, countEvent };
  const devices = [];
  // The engine takes any error inside its HTTP adapter for a network error, so such errors are rethrown later.
  const adapterErrors = [];
  let areFaultsEnabled = false;

  function pickFault(probability, faults) {
    const fault = areFaultsEnabled && random.getBoolean(probability) ? random.pickItem(faults) : null;
    if (fault) {
      countEvent(`fault ${fault}`);
    }
    return fault;
  }

  async function runStep() {
    const device = random.pickItem(devices);
    if (device.hasCrashed()) {
      return;
    }
    if (!device.isSyncing && random.getBoolean(SYNC_PROBABILITY)) {
      await device.sync();
    } else {
      countEvent(device.isSyncing ? 'user action in flight' : 'user action');
      await random.pickItem(USER_ACTIONS)(device, history);
    }
  }

  async function interleaveActions() {
    while (areFaultsEnabled && random.getBoolean(INTERLEAVE_PROBABILITY)) {
      await runStep().catch((error) => adapterErrors.push(error));
    }
  }

  async function observePush(deviceName, items, results) {
    results.forEach(({ status, record }, index) => {
      assert.notEqual(status, 'rejected', `rejected item: ${JSON.stringify(results[index].error)}`);
      if (status === 'ok') {
        oracle.observeServerRecord(items[index].table, record, deviceName);
      }
    });
  }

  async function addDevice(membership) {
    const name = `device ${devices.length + 1}`;
    const onPushed = (items, results) => observePush(name, items, results).catch((error) => adapterErrors.push(error));
    const hooks = { pickFault, interleaveActions, onPushed };
    devices.push(await openSimulatedDevice({ name, server, membership, createId: random.createId, ...hooks }));
    await devices.at(-1).sync();
  }

  async function runFaultySteps() {
    areFaultsEnabled = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await runStep();
      assert.ifError(adapterErrors[0]);
      for (const device of devices) {
        await device.restartIfCrashed();
      }
    }
    areFaultsEnabled = false;
  }

  /** Each device must show, also after a restart, exactly what a new device downloads. */
  async function checkConvergence() {
    await addDevice(memberships[0]);
    const expectedRecords = devices.at(-1).app.replica.getRecords();
    for (const { name, app } of devices) {
      assert.deepEqual(app.replica.getRecords(), expectedRecords, `no convergence on ${name}`);
      await app.restart();
      assert.deepEqual(app.replica.getRecords(), expectedRecords, `no convergence on ${name} after a restart`);
    }
  }

  try {
    for (const table of Object.keys(EDITED_ATTRIBUTES)) {
      records[table].forEach((record) => oracle.observeServerRecord(table, record));
    }
    for (const membership of memberships) {
      await addDevice(membership);
    }
    await runFaultySteps();
    await settleDevices(devices, history);
    assert.ifError(adapterErrors[0]);
    oracle.checkNothingLost();
    await checkConvergence();
  } finally {
    devices.forEach((device) => device.app.syncEngine.stop());
  }
}
