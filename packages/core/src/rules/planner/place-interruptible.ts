import { getOverlapMs } from '../time-ranges.ts';
import { ENERGY_EPSILON_WH, getRemainingWh, PRICE_EPSILON, toEnergyWh } from './quantities.ts';
import {
  computeAddedPrice,
  getEnergyToPriceRiseWh,
  getHeadroomWh,
  getNettedPowerW,
  type Placement,
  type SlotModel,
} from './slot-model.ts';
import type { LoadNeed } from './types.ts';

/** The next block of energy that a slot can take at one cost per kWh. */
interface Block {
  model: SlotModel;
  energyWh: number;
  /** Infinity if the slot is full. */
  price: number;
}

/** The energy of a run through all of the slot that lies in the need's window. */
function getWindowWh({ slot }: SlotModel, need: LoadNeed): number {
  return toEnergyWh(need.powerW, getOverlapMs(slot, need.window));
}

function getNextBlock(
  model: SlotModel,
  need: LoadNeed,
  placedWh: number,
  remainingWh: number,
): Block {
  const { powerW } = need;
  const capacityWh = Math.min(getWindowWh(model, need), getHeadroomWh(model, powerW)) - placedWh;
  if (capacityWh <= ENERGY_EPSILON_WH) return { model, energyWh: 0, price: Infinity };

  // With instant netting, more energy lengthens the run and does not add to its power.
  const ownW = model.netting === 'hourly' ? getNettedPowerW(model, need, placedWh) : 0;
  const placedW = model.placedW + ownW;
  const minimumWh = toEnergyWh(powerW, need.minOnMs) - placedWh;
  const usefulWh = Math.min(remainingWh, getEnergyToPriceRiseWh(model, placedW));
  const energyWh = Math.min(capacityWh, Math.max(minimumWh, usefulWh));
  const price = computeAddedPrice(model, placedW, getNettedPowerW(model, need, energyWh));
  return { model, energyWh, price };
}

/** Equal prices go to the earliest slot, which leaves the most time to recover from a surprise. */
function findCheapestBlock(blocks: readonly Block[]): Block | undefined {
  let cheapest: Block | undefined;
  for (const block of blocks) {
    if (block.price < (cheapest?.price ?? Infinity) - PRICE_EPSILON) cheapest = block;
  }
  return cheapest;
}

/** Takes back what the minimum on time added to the last run, from the slots chosen last. */
function trimExcess(
  energyWhBySlot: Map<SlotModel, number>,
  need: LoadNeed,
  excessWh: number,
): void {
  const entries = [...energyWhBySlot];
  const fullSlotEndsMs = entries
    .filter(([model, energyWh]) => energyWh >= getWindowWh(model, need) - ENERGY_EPSILON_WH)
    .map(([{ slot }]) => slot.endMs);
  let untrimmedWh = excessWh;
  for (const [model, energyWh] of entries.reverse()) {
    const continuesRun = fullSlotEndsMs.includes(model.slot.startMs);
    const minimumWh = continuesRun ? 0 : toEnergyWh(need.powerW, need.minOnMs);
    const trimmedWh = Math.min(untrimmedWh, Math.max(0, energyWh - minimumWh));
    energyWhBySlot.set(model, energyWh - trimmedWh);
    untrimmedWh -= trimmedWh;
  }
}

/** Takes the cheapest block of any slot until the need is met or every slot is full. */
export function placeInterruptible(models: readonly SlotModel[], need: LoadNeed): Placement {
  const energyWhBySlot = new Map<SlotModel, number>();
  let remainingWh = getRemainingWh(need);
  let marginalPrice = -Infinity;
  const getPlacedWh = (model: SlotModel) => energyWhBySlot.get(model) ?? 0;
  const getBlock = (model: SlotModel) => getNextBlock(model, need, getPlacedWh(model), remainingWh);

  let blocks = models.map(getBlock);
  let cheapest = findCheapestBlock(blocks);
  while (cheapest) {
    energyWhBySlot.set(cheapest.model, getPlacedWh(cheapest.model) + cheapest.energyWh);
    marginalPrice = Math.max(marginalPrice, cheapest.price);
    remainingWh -= cheapest.energyWh;
    if (remainingWh <= ENERGY_EPSILON_WH) break;
    blocks = blocks.map((block) =>
      block === cheapest || block.energyWh > remainingWh ? getBlock(block.model) : block,
    );
    cheapest = findCheapestBlock(blocks);
  }

  if (remainingWh < 0) trimExcess(energyWhBySlot, need, -remainingWh);
  return {
    energyWhBySlot,
    marginalPrice: energyWhBySlot.size > 0 ? marginalPrice : 0,
    shortfallWh: remainingWh > ENERGY_EPSILON_WH ? remainingWh : 0,
  };
}
