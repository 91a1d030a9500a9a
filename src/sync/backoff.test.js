import { createBackoff } from './backoff';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function measureNextDelayMs(backoff) {
  const startTime = Date.now();
  backoff.scheduleRetry();
  jest.runOnlyPendingTimers();
  return Date.now() - startTime;
}

test.each([
  [1, [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]],
  [0, [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]],
])('with a random value of %i the delays are %j', (randomValue, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const backoff = createBackoff(jest.fn());

  expect(expectedDelays.map(() => measureNextDelayMs(backoff))).toEqual(expectedDelays);
});

test('reset returns to the initial delay', () => {
  const backoff = createBackoff(jest.fn());
  measureNextDelayMs(backoff);
  measureNextDelayMs(backoff);

  backoff.reset();

  expect(measureNextDelayMs(backoff)).toBeLessThanOrEqual(1_000);
});
