import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildHistory,
  buildNeed,
  buildPrices,
  buildRequest,
  buildWindow,
  toHourMs,
} from '../../../../../test/support/planner-fixtures.ts';
import { MINUTE_MS } from '../../durations.ts';
import { computeSum } from '../../numbers.ts';
import { planLoads } from './plan-loads.ts';
import type { PlanRequest } from './types.ts';

function planSchedule(overrides: Partial<PlanRequest>, needIndex = 0) {
  return planLoads(buildRequest(overrides)).schedules[needIndex];
}

function planEnergyWh(overrides: Partial<PlanRequest>, needIndex = 0) {
  return planSchedule(overrides, needIndex).entries.map(({ energyWh }) => Math.round(energyWh));
}

function planReasons(overrides: Partial<PlanRequest>) {
  return planSchedule(overrides).entries.map(({ reason }) => reason);
}

describe('prices', () => {
  it('fills the cheapest slots first, with no history at all', () => {
    expect(planEnergyWh({ needs: [buildNeed({ requiredWh: 3000 })] })).toEqual([0, 1000, 2000, 0]);
  });

  it('takes the earliest of equal prices', () => {
    expect(planEnergyWh({ prices: buildPrices([0.3, 0.2, 0.2, 0.2]) })).toEqual([0, 2000, 0, 0]);
  });

  it('follows a price that changes on the half hour', () => {
    const prices = { ...buildPrices([0.3, 0.1, 0.1, 0.3]), slotMs: 30 * MINUTE_MS };
    const needs = [buildNeed({ window: buildWindow(0, 2) })];
    expect(planEnergyWh({ prices, needs })).toEqual([0, 1000, 1000, 0]);
  });

  it('ranks unknown prices between the cheap and the expensive known ones', () => {
    const needs = [buildNeed({ requiredWh: 5000 })];
    expect(planEnergyWh({ needs, prices: buildPrices([0.4, null, 0.1]) })).toEqual([
      0, 2000, 2000, 1000,
    ]);
  });

  it('uses the sun when no price is known', () => {
    const history = buildHistory({ producedWh: [0, 0, 0, 2000] });
    expect(planEnergyWh({ history, prices: buildPrices([]) })).toEqual([0, 0, 0, 2000]);
  });
});

describe('solar surplus', () => {
  const history = buildHistory({ producedWh: [0, 2000] });
  const weakHistory = buildHistory({ producedWh: [0, 500] });

  it('prefers a surplus to a low price', () => {
    expect(planEnergyWh({ history })).toEqual([0, 2000, 0, 0]);
  });

  it.each([0.08, -0.05])('exports at 0.15 and imports later at %d', (importPrice) => {
    const prices = buildPrices([0.3, 0.3, importPrice, 0.3], 0.15);
    expect(planEnergyWh({ history, prices })).toEqual([0, 0, 2000, 0]);
  });

  it('counts the lost export in a sunny slot whose import price is lower', () => {
    const prices = buildPrices([0.3, 0.01, 0.1, 0.3], 0.15);
    expect(planEnergyWh({ history, prices, netting: 'hourly' })).toEqual([0, 0, 2000, 0]);
  });

  it('skips a small surplus by default, since the load would import the rest', () => {
    expect(planEnergyWh({ history: weakHistory })).toEqual([0, 0, 2000, 0]);
  });

  it('absorbs a small surplus with hourly netting', () => {
    expect(planEnergyWh({ history: weakHistory, netting: 'hourly' })).toEqual([0, 500, 1500, 0]);
  });

  it('uses a surplus that only the live meter shows', () => {
    expect(planEnergyWh({ live: { baseW: 300, producedW: 2800 } })).toEqual([2000, 0, 0, 0]);
  });

  it('does not give one surplus to two loads', () => {
    const needs = [buildNeed(), buildNeed({ loadId: 'car' })];
    expect(planEnergyWh({ history, needs }, 1)).toEqual([0, 0, 2000, 0]);
  });
});

describe('windows and run times', () => {
  it('uses only what is left of the first slot', () => {
    const prices = buildPrices([0.1, 0.3, 0.2, 0.3]);
    expect(planEnergyWh({ prices, nowMs: toHourMs(0.75) })).toEqual([500, 0, 1500, 0]);
  });

  it('stops at a deadline inside a slot', () => {
    expect(planEnergyWh({ needs: [buildNeed({ window: buildWindow(0, 2.25) })] })).toEqual([
      0, 1500, 500, 0,
    ]);
  });

  it('reports the energy that does not fit', () => {
    expect(planSchedule({ needs: [buildNeed({ requiredWh: 9000 })] }).shortfallWh).toBe(1000);
  });

  it('lengthens a short run to the minimum on time and shortens another', () => {
    const needs = [buildNeed({ requiredWh: 2100, minOnMs: 15 * MINUTE_MS })];
    expect(planEnergyWh({ needs })).toEqual([0, 500, 1600, 0]);
  });

  it('does not lengthen the end of a run that began in the previous slot', () => {
    const needs = [buildNeed({ requiredWh: 2100, minOnMs: 15 * MINUTE_MS })];
    const prices = buildPrices([0.3, 0.1, 0.1, 0.3]);
    expect(planEnergyWh({ needs, prices })).toEqual([0, 2000, 100, 0]);
  });
});

describe('loads that run once', () => {
  it('takes the cheapest unbroken run', () => {
    const needs = [buildNeed({ interruptible: false, requiredWh: 3000 })];
    expect(planEnergyWh({ needs, prices: buildPrices([0.1, 0.9, 0.2, 0.1]) })).toEqual([
      0, 0, 2000, 1000,
    ]);
  });

  it('continues a started cycle through a high price and an overload', () => {
    const needs = [buildNeed({ interruptible: false, deliveredWh: 500 })];
    expect(planEnergyWh({ needs, supplyLimitW: 1000 })).toEqual([1500, 0, 0, 0]);
  });

  it('keeps two cycles apart when the supply cannot carry both', () => {
    const needs = ['washer', 'dishwasher'].map((loadId) =>
      buildNeed({ loadId, interruptible: false }),
    );
    expect(planEnergyWh({ needs, supplyLimitW: 3000 }, 1)).toEqual([0, 2000, 0, 0]);
  });
});

describe('reasons', () => {
  it('explains the slots around a run', () => {
    expect(planReasons({ needs: [buildNeed({ window: buildWindow(1, 4) })] })).toEqual([
      'outside-window',
      'better-later',
      'lowest-price',
      'need-met',
    ]);
  });

  it.each([
    ['solar-surplus', { live: { baseW: 0, producedW: 3000 } }],
    ['negative-price', { prices: buildPrices([-0.1, 0.2]) }],
    ['estimated-price', { prices: buildPrices([]) }],
    ['deadline', { needs: [buildNeed({ requiredWh: 8000 })] }],
    ['cycle-in-progress', { needs: [buildNeed({ interruptible: false, deliveredWh: 1 })] }],
    [
      'supply-limit',
      { live: { baseW: 5000, producedW: 0 }, history: buildHistory({}), supplyLimitW: 6000 },
    ],
  ])('gives the first slot the reason %s', (expectedReason, overrides) => {
    expect(planReasons(overrides)[0]).toBe(expectedReason);
  });
});

describe('any request', () => {
  const generateHourly = (min: number, max: number) =>
    fc.array(fc.integer({ min, max }), { minLength: 4, maxLength: 4 });
  const requestArbitrary = fc
    .record({
      cents: generateHourly(-20, 60),
      baseWh: generateHourly(0, 6000),
      producedWh: generateHourly(0, 4000),
      requiredWh: fc.integer({ min: 1, max: 8000 }),
      netting: fc.constantFrom('instant', 'hourly'),
    })
    .map(({ cents, requiredWh, netting, ...profile }) =>
      buildRequest({
        netting,
        history: buildHistory(profile),
        prices: buildPrices(
          cents.map((cent) => cent / 100),
          0.15,
        ),
        needs: [buildNeed({ requiredWh }), buildNeed({ loadId: 'car' })],
      }),
    );

  it('delivers exactly the need when there is no supply limit', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        for (const { need, entries } of planLoads(request).schedules) {
          expect(computeSum(entries.map(({ energyWh }) => energyWh))).toBeCloseTo(need.requiredWh);
        }
      }),
    );
  });

  it('stays within the supply limit', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        const { slots, schedules } = planLoads({ ...request, supplyLimitW: 6000 });
        for (const [index, slot] of slots.entries()) {
          const placedWh = computeSum(schedules.map(({ entries }) => entries[index].energyWh));
          expect(slot.expectedBaseW - slot.expectedProducedW + placedWh).toBeLessThan(6000.01);
        }
      }),
    );
  });
});
