import { computeMean } from '../../numbers.ts';
import { getOverlapMs } from '../time-ranges.ts';
import { ENERGY_EPSILON_WH, getRemainingWh, hasCycleStarted, PRICE_EPSILON } from './quantities.ts';
import { getHeadroomWh, getNettedPowerW, type Placement, type SlotModel } from './slot-model.ts';
import type { LoadNeed, ScheduleEntry, SlotReason } from './types.ts';

/** A run is attributed to the sun when the surplus is expected to cover this share of it. */
const MIN_SOLAR_SHARE = 0.25;

function computeSolarShare(model: SlotModel, addedW: number): number {
  const coveredW = model.netScenariosW.map((scenarioW) =>
    Math.min(addedW, Math.max(0, -scenarioW - model.placedW)),
  );
  return computeMean(coveredW) / addedW;
}

/** Gives each slot its reason. `models` must not include the placement's own power yet. */
export function explainPlacement(
  models: readonly SlotModel[],
  need: LoadNeed,
  placement: Placement,
): ScheduleEntry[] {
  const isInWindow = (model: SlotModel) => getOverlapMs(model.slot, need.window) > 0;
  const meanPrice = computeMean(models.filter(isInWindow).map(({ slot }) => slot.importPrice));

  function getRunReason(model: SlotModel, energyWh: number): SlotReason {
    const { importPrice, exportPrice, isPriceEstimated } = model.slot;
    if (hasCycleStarted(need)) return 'cycle-in-progress';
    const solarShare = computeSolarShare(model, getNettedPowerW(model, need, energyWh));
    if (solarShare >= MIN_SOLAR_SHARE && exportPrice < importPrice) return 'solar-surplus';
    if (isPriceEstimated) return 'estimated-price';
    if (importPrice < 0) return 'negative-price';
    return importPrice > meanPrice + PRICE_EPSILON ? 'deadline' : 'lowest-price';
  }

  function getIdleReason(model: SlotModel, remainingWh: number): SlotReason {
    if (!isInWindow(model)) return 'outside-window';
    if (remainingWh <= ENERGY_EPSILON_WH) return 'need-met';
    return getHeadroomWh(model, need.powerW) === 0 ? 'supply-limit' : 'better-later';
  }

  let remainingWh = getRemainingWh(need);
  return models.map((model) => {
    const energyWh = placement.energyWhBySlot.get(model) ?? 0;
    remainingWh -= energyWh;
    const reason = energyWh > 0 ? getRunReason(model, energyWh) : getIdleReason(model, remainingWh);
    return { slot: model.slot, energyWh, reason };
  });
}
