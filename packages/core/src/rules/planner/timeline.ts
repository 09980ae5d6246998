import * as z from 'zod';
import { DAY_MS } from '../../durations.ts';
import { idSchema } from '../../model/fields.ts';
import { getOverlapMs } from '../time-ranges.ts';
import type { TimeRange } from '../time.ts';
import { overrideSchema, type Override } from './overrides.ts';
import { toDurationMs } from './quantities.ts';
import {
  IDLE_REASONS,
  RUN_REASONS,
  type LoadNeed,
  type LoadSchedule,
  type Plan,
  type ScheduleEntry,
} from './types.ts';

/** A smaller share of a need is within the error of the hub's reports. */
const MIN_SHORTFALL_SHARE = 0.02;

const rangeShape = { startMs: z.number(), endMs: z.number() };

const timelineSlotSchema = z.object({
  ...rangeShape,
  /** Null if it is not known yet. */
  importPrice: z.number().nullable(),
  expectedProducedW: z.number(),
});
export type TimelineSlot = z.infer<typeof timelineSlotSchema>;

const periodSchema = z.object({
  ...rangeShape,
  isOn: z.boolean(),
  reason: z.enum([...RUN_REASONS, ...IDLE_REASONS, ...overrideSchema.shape.reason.options, 'away']),
});
export type LoadPeriod = z.infer<typeof periodSchema>;

const loadTimelineSchema = z.object({
  deviceId: idSchema,
  /** In order. The rest of a slot after a shorter run has no period. */
  periods: z.array(periodSchema),
  /** The first need that cannot be met in full. */
  shortfall: z.object({ deadlineMs: z.number(), energyWh: z.number() }).nullable(),
});
export type LoadTimeline = z.infer<typeof loadTimelineSchema>;

/** A plan as the app shows it. */
export const timelineSchema = z.object({
  createdAtMs: z.number(),
  /** Null without a tariff. */
  currency: z.string().nullable(),
  /** 24 hours, in slots of equal length. */
  slots: z.array(timelineSlotSchema),
  loads: z.array(loadTimelineSchema),
});
export type Timeline = z.infer<typeof timelineSchema>;

export function listTimelineSlots(plan: Plan, slotMs: number): TimelineSlot[] {
  return plan.slots.slice(0, DAY_MS / slotMs).map((slot) => ({
    startMs: slot.endMs - slotMs,
    endMs: slot.endMs,
    importPrice: slot.isPriceEstimated ? null : slot.importPrice,
    expectedProducedW: Math.round(slot.expectedProducedW),
  }));
}

function toRunPeriod(need: LoadNeed, { slot, energyWh, reason }: ScheduleEntry): LoadPeriod {
  const startMs = Math.max(slot.startMs, need.window.startMs);
  const endMs = startMs + Math.round(toDurationMs(energyWh, need.powerW));
  return { startMs, endMs, isOn: true, reason };
}

/** Each slot's runs or, without any, the reason for staying off. */
function listSlotPeriods(plan: Plan, schedules: LoadSchedule[], pause: TimeRange | null) {
  return plan.slots.flatMap(({ startMs, endMs }, slotIndex): LoadPeriod[] => {
    const runs: LoadPeriod[] = [];
    const isPaused = pause !== null && getOverlapMs(pause, { startMs, endMs }) > 0;
    let idleReason: LoadPeriod['reason'] = isPaused ? 'away' : 'outside-window';
    for (const { need, entries } of schedules) {
      const entry = entries[slotIndex];
      if (!entry || entry.reason === 'outside-window') continue;
      if (entry.energyWh > 0) runs.push(toRunPeriod(need, entry));
      else idleReason = entry.reason;
    }
    return runs.length > 0 ? runs : [{ startMs, endMs, isOn: false, reason: idleReason }];
  });
}

function joinPeriods(periods: readonly LoadPeriod[]): LoadPeriod[] {
  const joined: LoadPeriod[] = [];
  for (const period of periods) {
    const last = joined.at(-1);
    if (last?.reason === period.reason && last.endMs === period.startMs) last.endMs = period.endMs;
    else joined.push({ ...period });
  }
  return joined;
}

function prependOverride(periods: LoadPeriod[], override: Override, nowMs: number): LoadPeriod[] {
  const laterPeriods = periods
    .filter(({ endMs }) => endMs > override.endMs)
    .map((period) => ({ ...period, startMs: Math.max(period.startMs, override.endMs) }));
  return [{ ...override, startMs: nowMs }, ...laterPeriods];
}

export function buildLoadTimeline(
  plan: Plan,
  deviceId: string,
  { override, pause }: { override: Override | null; pause: TimeRange | null },
): LoadTimeline {
  const schedules = plan.schedules.filter(({ need }) => need.loadId === deviceId);
  const periods = joinPeriods(listSlotPeriods(plan, schedules, pause));
  const unmet = schedules.find(
    ({ need, shortfallWh }) => shortfallWh > need.requiredWh * MIN_SHORTFALL_SHARE,
  );
  return {
    deviceId,
    periods: override ? prependOverride(periods, override, plan.createdAtMs) : periods,
    shortfall: unmet ? { deadlineMs: unmet.need.window.endMs, energyWh: unmet.shortfallWh } : null,
  };
}
