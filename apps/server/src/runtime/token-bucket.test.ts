import { HOUR_MS, SECOND_MS } from '@home-energy/core/durations';
import { expect, test } from 'vitest';
import { createTestClock } from '../../../../test/support/test-clock.ts';
import { TokenBucket } from './token-bucket.ts';

function drainBucket(bucket: TokenBucket): number {
  let tokenCount = 0;
  while (bucket.tryConsume()) tokenCount += 1;
  return tokenCount;
}

test.each([
  { idleMs: 0, expectedCount: 0 },
  { idleMs: 10 * SECOND_MS, expectedCount: 20 },
  { idleMs: HOUR_MS, expectedCount: 120 },
])('an empty bucket holds $expectedCount after $idleMs ms', async ({ idleMs, expectedCount }) => {
  const clock = createTestClock();
  const bucket = new TokenBucket(clock, 120);
  drainBucket(bucket);

  await clock.advanceBy(idleMs);

  expect(drainBucket(bucket)).toBe(expectedCount);
});
