import { getOverlapMs } from '../time-ranges.ts';
import {
  ENERGY_EPSILON_WH,
  getRemainingWh,
  hasCycleStarted,
  PRICE_EPSILON,
  toDurationMs,
  toEnergyWh,
} from './quantities.ts';
import {
  computeAddedPrice,
  getNettedPowerW,
  type Placement,
  type SlotModel,
} from './slot-model.ts';
import type { LoadNeed } from './types.ts';

function placeCycleAt(models: readonly SlotModel[], need: LoadNeed, startMs: number): Placement {
  const remainingWh = getRemainingWh(need);
  const run = { startMs, endMs: startMs + toDurationMs(remainingWh, need.powerW) };
  const energyWhBySlot = new Map<SlotModel, number>();
  let meanPrice = 0;
  for (const model of models) {
    if (model.slot.startMs >= run.endMs) break;
    const energyWh = toEnergyWh(need.powerW, getOverlapMs(model.slot, run));
    if (energyWh <= ENERGY_EPSILON_WH) continue;
    const addedW = getNettedPowerW(model, need, energyWh);
    meanPrice += (computeAddedPrice(model, model.placedW, addedW) * energyWh) / remainingWh;
    energyWhBySlot.set(model, energyWh);
  }
  const lateMs = getOverlapMs(run, { startMs: need.window.endMs, endMs: Infinity });
  return { energyWhBySlot, marginalPrice: meanPrice, shortfallWh: toEnergyWh(need.powerW, lateMs) };
}

/** Places an unbroken run at its cheapest start, or at once if it has started or is late. */
export function placeCycle(models: readonly SlotModel[], need: LoadNeed, nowMs: number): Placement {
  if (hasCycleStarted(need)) return placeCycleAt(models, need, nowMs);

  const earliestStartMs = Math.max(nowMs, need.window.startMs);
  const latestStartMs = need.window.endMs - toDurationMs(getRemainingWh(need), need.powerW);
  let cheapest = placeCycleAt(models, need, earliestStartMs);
  for (const [index, { slot }] of models.entries()) {
    if (slot.startMs <= earliestStartMs || slot.startMs > latestStartMs) continue;
    const candidate = placeCycleAt(models.slice(index), need, slot.startMs);
    if (candidate.marginalPrice < cheapest.marginalPrice - PRICE_EPSILON) cheapest = candidate;
  }
  return cheapest;
}
