// Usage: npm run simulate -- [--histories 1000] [--server fake|real] [--seed 1]
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { SYNC_BACKENDS } from '@tests/support/syncBackends';

import { runHistory } from './history';

const MAX_PRINTED_FAILURE_COUNT = 10;
const SEEDS_PER_PROGRESS_LINE = 100;

function readOptions() {
  const { values } = parseArgs({
    options: {
      histories: { type: 'string', default: '1000' },
      server: { type: 'string', default: 'fake' },
      seed: { type: 'string', default: '1' },
    },
  });
  const [historyCount, firstSeed] = [Number(values.histories), Number(values.seed)];
  if (!(historyCount >= 1) || !Number.isInteger(firstSeed) || !(values.server in SYNC_BACKENDS)) {
    throw new Error('Expected --histories <count>, --seed <integer> and --server fake or real');
  }
  return { historyCount, firstSeed, serverKind: values.server };
}

async function runSimulation({ historyCount, firstSeed, serverKind }) {
  const backend = await SYNC_BACKENDS[serverKind]();
  const eventCounts = {};
  let failureCount = 0;

  function countEvent(eventName) {
    eventCounts[eventName] = (eventCounts[eventName] ?? 0) + 1;
  }

  for (let seed = firstSeed; seed < firstSeed + historyCount; seed += 1) {
    try {
      await runHistory(backend, seed, countEvent);
    } catch (error) {
      failureCount += 1;
      if (failureCount <= MAX_PRINTED_FAILURE_COUNT) {
        console.error(`seed=${seed}: ${historyCount === 1 ? error.stack : error.message}`);
      }
    }
    if (seed % SEEDS_PER_PROGRESS_LINE === 0) {
      console.log(`seed=${seed} failureCount=${failureCount}`);
    }
    // Against the fake server a history is all microtasks, which would keep Ctrl-C from being handled.
    await yieldToEventLoop();
  }
  await backend.stop();

  console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  console.log(`${failureCount} of ${historyCount} histories failed against the ${serverKind} server.`);
  process.exitCode = failureCount === 0 ? 0 : 1;
}

runSimulation(readOptions());
