import * as z from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../durations.ts';
import { getOverlapMs } from '../time-ranges.ts';
import { toEnergyWh } from './quantities.ts';

/** Keeps a small balance from counting as a large power in an hour's last seconds. */
const MIN_REMAINING_MS = 5 * MINUTE_MS;

/** Import minus export since the start of the hour that the supplier nets. */
export const hourBalanceSchema = z.object({
  hourEndMs: z.int(),
  netWh: z.number(),
  updatedAtMs: z.int(),
  /** The grid power at `updatedAtMs`, which holds until the next update. */
  gridW: z.number(),
});
type HourBalance = z.infer<typeof hourBalanceSchema>;

/** `originMs` is the start of any netting hour. */
export function updateHourBalance(
  previous: HourBalance | null,
  originMs: number,
  { nowMs, gridW }: { nowMs: number; gridW: number },
): HourBalance {
  const startMs = originMs + Math.floor((nowMs - originMs) / HOUR_MS) * HOUR_MS;
  const hour = { startMs, endMs: startMs + HOUR_MS };
  const balance = { hourEndMs: hour.endMs, netWh: 0, updatedAtMs: nowMs, gridW };
  if (!previous) return balance;

  const earlierWh = previous.hourEndMs === hour.endMs ? previous.netWh : 0;
  const elapsedMs = getOverlapMs(hour, { startMs: previous.updatedAtMs, endMs: nowMs });
  return { ...balance, netWh: earlierWh + toEnergyWh(previous.gridW, elapsedMs) };
}

/** The grid power with the balance spread over the rest of the hour: earlier export is a surplus. */
export function getNettedGridW({ hourEndMs, netWh, updatedAtMs, gridW }: HourBalance): number {
  return gridW + (netWh * HOUR_MS) / Math.max(MIN_REMAINING_MS, hourEndMs - updatedAtMs);
}
