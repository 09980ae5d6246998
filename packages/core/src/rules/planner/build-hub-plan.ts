import { DAY_MS } from '../../durations.ts';
import { clampToRange } from '../../numbers.ts';
import { getOverlapMs } from '../time-ranges.ts';
import type { HubPlan, LoadSettings, Task, TaskSlot } from './hub-plan.ts';
import { ENERGY_EPSILON_WH, PRICE_EPSILON, toDurationMs, toEnergyWh } from './quantities.ts';
import type { LoadNeed, LoadSchedule, Plan, PlanSlot, ScheduleEntry } from './types.ts';

/** A surplus below this share of the load's power is not worth a relay cycle. */
const MIN_SURPLUS_SHARE = 0.1;

/** The surplus at which running, partly from the grid, costs `targetPrice` per kWh. */
function computeBreakEvenSurplusW(
  slot: PlanSlot,
  powerW: number,
  targetPrice: number,
): number | null {
  const { importPrice, exportPrice } = slot;
  if (exportPrice > targetPrice + PRICE_EPSILON || exportPrice >= importPrice) return null;
  // The grid alone meets the target, yet the plan left this slot out: only a full surplus beats it.
  if (importPrice <= targetPrice + PRICE_EPSILON) return powerW;
  const share = (importPrice - targetPrice) / (importPrice - exportPrice);
  return powerW * clampToRange(share, MIN_SURPLUS_SHARE, 1);
}

/** What skipped energy would cost: the lowest price among `laterEntries` with time to spare. */
function getFallbackPrice(need: LoadNeed, laterEntries: readonly ScheduleEntry[]): number {
  const hasSpareTime = ({ slot, energyWh, reason }: ScheduleEntry) =>
    reason !== 'supply-limit' &&
    energyWh < toEnergyWh(need.powerW, getOverlapMs(slot, need.window)) - ENERGY_EPSILON_WH;
  return Math.min(...laterEntries.filter(hasSpareTime).map(({ slot }) => slot.importPrice));
}

function buildTask({ need, entries, marginalPrice }: LoadSchedule): Task {
  const { window, powerW, interruptible } = need;
  const windowEntries = entries.filter(({ slot }) => getOverlapMs(slot, window) > 0);
  const slots = windowEntries.map(({ slot, energyWh }, index): TaskSlot => {
    const isPlanned = energyWh > 0;
    // Unplanned energy replaces the most expensive planned energy.
    const targetPrice = isPlanned
      ? getFallbackPrice(need, windowEntries.slice(index + 1))
      : marginalPrice;
    const startSurplusW = interruptible
      ? computeBreakEvenSurplusW(slot, powerW, targetPrice)
      : null;
    const dependsOnSurplus =
      startSurplusW !== null && slot.importPrice > targetPrice + PRICE_EPSILON;
    return {
      startMs: Math.max(slot.startMs, window.startMs),
      endMs: Math.min(slot.endMs, window.endMs),
      importPrice: slot.importPrice,
      plannedRunMs: Math.round(toDurationMs(energyWh, powerW)),
      isUnconditional: isPlanned && !dependsOnSurplus,
      startSurplusW,
    };
  });
  return { ...window, requiredRunMs: Math.round(toDurationMs(need.requiredWh, powerW)), slots };
}

/**
 * Converts a plan into what the hub carries out. A load with no need stays off (use this for Away).
 * A load that is left out of `loads` goes to its resting state.
 */
export function buildHubPlan(
  { createdAtMs, supplyLimitW, schedules }: Plan,
  loads: readonly LoadSettings[],
  metering: Pick<HubPlan, 'meters' | 'nettingOriginMs'> = { meters: [], nettingOriginMs: null },
): HubPlan {
  return {
    version: 1,
    createdAtMs,
    supplyLimitW,
    ...metering,
    loads: loads.map((settings) => {
      const tasks = schedules.filter(({ need }) => need.loadId === settings.loadId).map(buildTask);
      // Per load: another load's later deadline must not hold this one off through its next window.
      const expiresAtMs = Math.max(createdAtMs + DAY_MS, ...tasks.map(({ endMs }) => endMs));
      return { settings, expiresAtMs, tasks };
    }),
  };
}
