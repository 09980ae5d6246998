import { explainPlacement } from './explain-placement.ts';
import { createForecast } from './forecast.ts';
import { placeCycle } from './place-cycle.ts';
import { placeInterruptible } from './place-interruptible.ts';
import { ENERGY_EPSILON_WH, getRemainingWh, hasCycleStarted, toDurationMs } from './quantities.ts';
import { buildSlotModels, getNettedPowerW, type Placement, type SlotModel } from './slot-model.ts';
import type { LoadNeed, LoadSchedule, Plan, PlanRequest } from './types.ts';

/** Started cycles come first, then other cycles, then higher priorities, then less spare time. */
function comparePlacementOrder(first: LoadNeed, second: LoadNeed, nowMs: number): number {
  const getSlackMs = (need: LoadNeed) =>
    need.window.endMs -
    Math.max(nowMs, need.window.startMs) -
    toDurationMs(getRemainingWh(need), need.powerW);
  return (
    Number(hasCycleStarted(second)) - Number(hasCycleStarted(first)) ||
    Number(first.interruptible) - Number(second.interruptible) ||
    (second.priority ?? 0) - (first.priority ?? 0) ||
    getSlackMs(first) - getSlackMs(second)
  );
}

function placeNeed(models: readonly SlotModel[], need: LoadNeed, nowMs: number): Placement {
  if (getRemainingWh(need) <= ENERGY_EPSILON_WH) {
    return { energyWhBySlot: new Map(), marginalPrice: 0, shortfallWh: 0 };
  }
  return need.interruptible ? placeInterruptible(models, need) : placeCycle(models, need, nowMs);
}

/** Places every need where its expected cost is lowest. `buildHubPlan` converts the result. */
export function planLoads(request: PlanRequest, forecastSlot = createForecast(request)): Plan {
  const { nowMs, needs, supplyLimitW = null } = request;
  const models = buildSlotModels(request, forecastSlot);
  const sortedNeeds = [...needs.entries()].sort(([, first], [, second]) =>
    comparePlacementOrder(first, second, nowMs),
  );

  const schedules: LoadSchedule[] = [];
  for (const [needIndex, need] of sortedNeeds) {
    const placement = placeNeed(models, need, nowMs);
    const { energyWhBySlot, marginalPrice, shortfallWh } = placement;
    const entries = explainPlacement(models, need, placement);
    schedules[needIndex] = { need, entries, marginalPrice, shortfallWh };
    for (const [model, energyWh] of energyWhBySlot) {
      model.placedW += getNettedPowerW(model, need, energyWh);
    }
  }
  return { createdAtMs: nowMs, supplyLimitW, slots: models.map(({ slot }) => slot), schedules };
}
