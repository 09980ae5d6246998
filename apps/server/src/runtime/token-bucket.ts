import type { Clock } from '@home-energy/core/clock';
import { MINUTE_MS } from '@home-energy/core/durations';
import { LRUCache } from 'lru-cache';

/** A key that is evicted has been idle for longest, so its bucket is most likely full anyway. */
const MAX_BUCKETS = 20_000;

/** A rate limit in memory, for paths too busy for a query. A minute's tokens can go in one burst. */
export class TokenBucket {
  private tokenCount: number;
  private refilledAtMs: number;

  constructor(
    private readonly clock: Clock,
    private readonly tokensPerMinute: number,
  ) {
    this.tokenCount = tokensPerMinute;
    this.refilledAtMs = clock.monotonicMs();
  }

  tryConsume(cost = 1): boolean {
    const nowMs = this.clock.monotonicMs();
    const newTokenCount = ((nowMs - this.refilledAtMs) * this.tokensPerMinute) / MINUTE_MS;
    this.tokenCount = Math.min(this.tokensPerMinute, this.tokenCount + newTokenCount);
    this.refilledAtMs = nowMs;
    if (this.tokenCount < cost) return false;
    this.tokenCount -= cost;
    return true;
  }

  /** Admits any cost, even above a minute's tokens, and then nothing until the debt is refilled. */
  tryOverdraw(cost: number): boolean {
    if (!this.tryConsume(0)) return false;
    this.tokenCount -= cost;
    return true;
  }

  addTokens(count: number): void {
    this.tokenCount += count;
  }
}

/** Returns a function that gives each key a bucket of its own. */
export function createTokenBuckets(clock: Clock, tokensPerMinute: number) {
  const buckets = new LRUCache<string, TokenBucket>({
    max: MAX_BUCKETS,
    memoMethod: () => new TokenBucket(clock, tokensPerMinute),
  });
  return (key: string): TokenBucket => buckets.memo(key);
}
