import { HOUR_MS } from '../../durations.ts';
import { computeMean } from '../../numbers.ts';
import type { NettingMode } from '../tariff/tariff.ts';
import type { Forecast } from './forecast.ts';
import { ENERGY_EPSILON_WH, toEnergyWh } from './quantities.ts';
import type { LoadNeed, PlanRequest, PlanSlot } from './types.ts';

/** Energy over the supply limit is costed at this multiple of the highest price. */
const OVERLOAD_PRICE_FACTOR = 10;
/** With no known price, any positive one makes a surplus cheaper than the grid. */
const FALLBACK_IMPORT_PRICE = 1;

/** What the planner needs to cost more energy in one slot. */
export interface SlotModel {
  slot: PlanSlot;
  netScenariosW: readonly number[];
  netting: NettingMode;
  supplyLimitW: number;
  overloadPrice: number;
  /** The power of the loads placed so far, as the meter nets it. */
  placedW: number;
}

/** Where one need's energy goes. */
export interface Placement {
  energyWhBySlot: Map<SlotModel, number>;
  marginalPrice: number;
  shortfallWh: number;
}

export function buildSlotModels(request: PlanRequest, forecastSlot: Forecast): SlotModel[] {
  const { nowMs, prices, needs, netting = 'instant', supplyLimitW = Infinity } = request;
  const toSlotIndex = (instantMs: number) => (instantMs - prices.startMs) / prices.slotMs;
  const deadlineIndexes = needs.map((need) => toSlotIndex(need.window.endMs));
  const endIndex = Math.max(prices.importPrices.length, ...deadlineIndexes);

  const knownPrices = prices.importPrices.filter((price) => price !== null);
  const meanImportPrice = knownPrices.length > 0 ? computeMean(knownPrices) : FALLBACK_IMPORT_PRICE;
  const meanExportPrice = computeMean(prices.exportPrices.filter((price) => price !== null));
  const highestPrice = Math.max(FALLBACK_IMPORT_PRICE, ...knownPrices.map(Math.abs));
  const overloadPrice = OVERLOAD_PRICE_FACTOR * highestPrice;

  const models: SlotModel[] = [];
  for (let index = Math.floor(toSlotIndex(nowMs)); index < endIndex; index++) {
    const startMs = Math.max(nowMs, prices.startMs + index * prices.slotMs);
    const { expectedBaseW, expectedProducedW, netScenariosW } = forecastSlot(startMs);
    const importPrice = prices.importPrices[index] ?? null;
    const slot = {
      startMs,
      endMs: prices.startMs + (index + 1) * prices.slotMs,
      importPrice: importPrice ?? meanImportPrice,
      exportPrice: prices.exportPrices[index] ?? meanExportPrice,
      isPriceEstimated: importPrice === null,
      expectedBaseW,
      expectedProducedW,
    };
    models.push({ slot, netScenariosW, netting, supplyLimitW, overloadPrice, placedW: 0 });
  }
  return models;
}

/** Instant netting sees a load's full power however briefly it runs; hourly netting, its mean. */
export function getNettedPowerW(model: SlotModel, need: LoadNeed, energyWh: number): number {
  if (model.netting === 'instant') return need.peakPowerW ?? need.powerW;
  const { startMs, endMs } = model.slot;
  return (energyWh * HOUR_MS) / (endMs - startMs);
}

/** The expected cost per kWh of adding `addedW` to `placedW`: lost exports plus purchases. */
export function computeAddedPrice(model: SlotModel, placedW: number, addedW: number): number {
  const { importPrice, exportPrice } = model.slot;
  let total = 0;
  for (const scenarioW of model.netScenariosW) {
    const gridW = scenarioW + placedW + addedW;
    const importedW = Math.min(addedW, Math.max(0, gridW));
    const overloadW = Math.min(addedW, Math.max(0, gridW - model.supplyLimitW));
    total += importedW * importPrice + (addedW - importedW) * exportPrice;
    total += overloadW * model.overloadPrice;
  }
  return total / (addedW * model.netScenariosW.length);
}

function getExpectedGridW({ slot, placedW }: SlotModel): number {
  return slot.expectedBaseW - slot.expectedProducedW + placedW;
}

/** The most energy that a load of `powerW` can take without an expected overload. */
export function getHeadroomWh(model: SlotModel, powerW: number): number {
  const headroomW = Math.max(0, model.supplyLimitW - getExpectedGridW(model));
  if (model.netting === 'instant' && headroomW < powerW) return 0;
  return toEnergyWh(headroomW, model.slot.endMs - model.slot.startMs);
}

/** The energy that can be added to `placedW` before its cost per kWh next rises. */
export function getEnergyToPriceRiseWh(model: SlotModel, placedW: number): number {
  if (model.netting === 'instant') return Infinity;
  const { startMs, endMs, importPrice, exportPrice } = model.slot;
  let nearestWh = Infinity;
  for (const scenarioW of model.netScenariosW) {
    const surplusWh = toEnergyWh(-scenarioW - placedW, endMs - startMs);
    const headroomWh = surplusWh + toEnergyWh(model.supplyLimitW, endMs - startMs);
    // Where importing is cheaper than exporting, the cost falls at the end of the surplus.
    const risesAfterSurplus = surplusWh > ENERGY_EPSILON_WH && importPrice > exportPrice;
    const distanceWh = risesAfterSurplus ? surplusWh : headroomWh;
    if (distanceWh > ENERGY_EPSILON_WH) nearestWh = Math.min(nearestWh, distanceWh);
  }
  return nearestWh;
}
