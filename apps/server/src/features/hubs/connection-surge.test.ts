import { expect, test } from 'vitest';
import { createTestClock } from '../../../../../test/support/test-clock.ts';
import {
  createSurgeThrottle,
  MAX_NORMAL_CONNECTIONS_PER_MINUTE,
  SURGE_COOLDOWN_MS,
  SURGE_TICK_MS,
} from './connection-surge.ts';

function recordConnections(connectionCount: number) {
  const clock = createTestClock();
  const { recordConnection, waitForSurgeTick } = createSurgeThrottle(clock);
  for (let index = 0; index < connectionCount; index++) recordConnection();
  return { clock, getResumeTimeMs: () => waitForSurgeTick().then(clock.monotonicMs) };
}

test('nothing waits while hubs connect at the normal rate', async () => {
  const { getResumeTimeMs } = recordConnections(MAX_NORMAL_CONNECTIONS_PER_MINUTE);

  expect(await getResumeTimeMs()).toBe(0);
});

test('in a surge, callers that arrive apart resume together', async () => {
  const { clock, getResumeTimeMs } = recordConnections(MAX_NORMAL_CONNECTIONS_PER_MINUTE + 1);

  const first = getResumeTimeMs();
  await clock.advanceBy(SURGE_TICK_MS / 2);
  const second = getResumeTimeMs();
  await clock.advanceBy(SURGE_TICK_MS);

  expect(await Promise.all([first, second])).toEqual([SURGE_TICK_MS, SURGE_TICK_MS]);
});

test('a surge ends after its cooldown, however large it was', async () => {
  const { clock, getResumeTimeMs } = recordConnections(10_000);

  await clock.advanceBy(SURGE_COOLDOWN_MS);

  expect(await getResumeTimeMs()).toBe(SURGE_COOLDOWN_MS);
});
