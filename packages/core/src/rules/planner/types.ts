import type { NettingMode } from '../tariff/tariff.ts';
import type { TimeRange } from '../time.ts';

/** Prices per kWh in slots of equal length. A null or missing entry is an unknown price. */
export interface PriceSeries {
  startMs: number;
  /** At most one hour. It is also the length of the plan's slots. */
  slotMs: number;
  importPrices: readonly (number | null)[];
  exportPrices: readonly (number | null)[];
}

/** One entry per hour from `startMs`. A null entry is a gap. */
export interface HourlyHistory {
  startMs: number;
  /** Consumption without the flexible loads. */
  baseWh: readonly (number | null)[];
  producedWh: readonly (number | null)[];
}

export interface BasePower {
  /** Consumption without the flexible loads. */
  baseW: number;
  producedW: number;
}

/** The energy that a load needs in one window. The windows of one load must not overlap. */
export interface LoadNeed {
  loadId: string;
  /** The mean while it runs. */
  powerW: number;
  /** Of a cycle that takes its energy in bursts. Defaults to `powerW`. */
  peakPowerW?: number;
  /** False for a load that runs once, without a break. */
  interruptible: boolean;
  /** `endMs` is the deadline. */
  window: TimeRange;
  /** For the whole window, `deliveredWh` included. */
  requiredWh: number;
  /** Above 0, the cycle of a load that is not interruptible has started. */
  deliveredWh: number;
  minOnMs: number;
  /** Among the cycles, and among the other loads, a higher priority is placed first. */
  priority?: number;
}

export interface PlanRequest {
  nowMs: number;
  needs: readonly LoadNeed[];
  prices: PriceSeries;
  /** Only the `FORECAST_HISTORY_DAYS` days before `nowMs` are read. */
  history: HourlyHistory;
  /** Replaces the forecast in the first slot, so pass a mean over several minutes. */
  live?: BasePower;
  /** Defaults to `instant`. */
  netting?: NettingMode;
  supplyLimitW?: number;
}

export interface PlanSlot extends TimeRange {
  importPrice: number;
  exportPrice: number;
  isPriceEstimated: boolean;
  expectedBaseW: number;
  expectedProducedW: number;
}

export const RUN_REASONS = [
  'solar-surplus',
  'negative-price',
  'lowest-price',
  'estimated-price',
  'deadline',
  'cycle-in-progress',
] as const;
export const IDLE_REASONS = ['outside-window', 'need-met', 'supply-limit', 'better-later'] as const;
export type SlotReason = (typeof RUN_REASONS)[number] | (typeof IDLE_REASONS)[number];

export interface ScheduleEntry {
  slot: PlanSlot;
  /** Delivered from the start of the slot, or of the window if that is later. */
  energyWh: number;
  reason: SlotReason;
}

export interface LoadSchedule {
  need: LoadNeed;
  /** One per slot of the plan. */
  entries: ScheduleEntry[];
  /** The expected cost per kWh of the most expensive energy in the schedule. */
  marginalPrice: number;
  /** The energy that does not fit before the deadline. */
  shortfallWh: number;
}

export interface Plan {
  createdAtMs: number;
  supplyLimitW: number | null;
  /** From `createdAtMs` to the last price or the last deadline, whichever is later. */
  slots: PlanSlot[];
  /** In the order of the request's `needs`. */
  schedules: LoadSchedule[];
}
