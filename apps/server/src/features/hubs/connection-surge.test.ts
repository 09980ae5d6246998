import { expect, test } from 'vitest';
import { createTestClock } from '../../../../../test/support/test-clock.ts';
import {
  createSurgeDetector,
  MAX_NORMAL_CONNECTIONS_PER_MINUTE,
  SURGE_COOLDOWN_MS,
} from './connection-surge.ts';

function recordConnections(connectionCount: number) {
  const clock = createTestClock();
  const { recordConnection, isSurging } = createSurgeDetector(clock);
  for (let index = 0; index < connectionCount; index++) recordConnection();
  return { clock, isSurging };
}

test('connections at the normal rate are no surge', () => {
  expect(recordConnections(MAX_NORMAL_CONNECTIONS_PER_MINUTE).isSurging()).toBe(false);
});

test('one connection more starts a surge', () => {
  expect(recordConnections(MAX_NORMAL_CONNECTIONS_PER_MINUTE + 1).isSurging()).toBe(true);
});

test('a surge ends after its cooldown, however large it was', async () => {
  const { clock, isSurging } = recordConnections(10_000);

  await clock.advanceBy(SURGE_COOLDOWN_MS);

  expect(isSurging()).toBe(false);
});
