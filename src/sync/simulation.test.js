import { runHistory } from '@tests/simulation/history';
import { SYNC_BACKENDS } from '@tests/support/syncBackends';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

test.each(SEEDS)(
  'the three-device history of seed %i converges and loses nothing',
  async (seed) => {
    await expect(runHistory(await SYNC_BACKENDS.fake(), seed)).resolves.toBeUndefined();
  },
  30_000,
);
