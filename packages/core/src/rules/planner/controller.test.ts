import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildHistory,
  buildLoadSettings,
  buildNeed,
  buildPrices,
  buildRequest,
  buildWindow,
  createSimulatedHome,
  START_MS,
} from '../../../../../test/support/planner-fixtures.ts';
import { MINUTE_MS } from '../../durations.ts';
import { buildHubPlan } from './build-hub-plan.ts';
import { INITIAL_CONTROLLER_STATE } from './controller-state.ts';
import { stepController } from './controller.ts';
import { hubPlanSchema, type LoadSettings } from './hub-plan.ts';
import { planLoads } from './plan-loads.ts';
import type { PlanRequest } from './types.ts';

/** By default the heater is scheduled from minute 120 to 180. Earlier needs have higher priority. */
function createPlan(overrides: Partial<PlanRequest> = {}, settings: Partial<LoadSettings> = {}) {
  const request = buildRequest(overrides);
  const loads = request.needs.map((need, index) =>
    buildLoadSettings(need, { priority: -index, ...settings }),
  );
  return hubPlanSchema.parse(buildHubPlan(planLoads(request), loads));
}

const SCHEDULED_RUN = [
  [120, 'heater', 'on', 'scheduled'],
  [180, 'heater', 'off', 'need-met'],
];

describe('solar surplus', () => {
  it('stays on when its own draw uses up the surplus', () => {
    const home = createSimulatedHome(
      createPlan({ needs: [buildNeed({ powerW: 2400, requiredWh: 2400 })] }),
    );
    home.runUntil(240, 300 - 2800);
    expect(home.switches).toEqual([
      [2, 'heater', 'on', 'surplus'],
      [62, 'heater', 'off', 'need-met'],
    ]);
  });

  it('ignores a short burst of sun', () => {
    const home = createSimulatedHome(createPlan());
    home.runUntil(2, -3000);
    home.runUntil(240);
    expect(home.switches).toEqual(SCHEDULED_RUN);
  });

  it('runs through a short cloud', () => {
    const home = createSimulatedHome(createPlan());
    home.runUntil(20, -3000);
    home.runUntil(22);
    home.runUntil(40, -3000);
    expect(home.switches).toEqual([[2, 'heater', 'on', 'surplus']]);
  });

  it('keeps the minimum on and off times', () => {
    const home = createSimulatedHome(createPlan({}, { minOffMs: 40 * MINUTE_MS }));
    home.runUntil(3, -3000);
    home.runUntil(13);
    home.runUntil(55, -3000);
    expect(home.switches.map(([minute]) => minute)).toEqual([2, 12, 52]);
  });

  it('exports a surplus that earns more than the scheduled energy costs', () => {
    const home = createSimulatedHome(
      createPlan({ prices: buildPrices([0.3, 0.3, 0.1, 0.3], 0.15) }),
    );
    home.runUntil(240, -3000);
    expect(home.switches).toEqual(SCHEDULED_RUN);
  });

  it('gives a surplus for one load to the higher priority', () => {
    const home = createSimulatedHome(
      createPlan({ needs: [buildNeed(), buildNeed({ loadId: 'car' })] }),
    );
    home.runUntil(60, -2500);
    expect(home.switches).toEqual([[2, 'heater', 'on', 'surplus']]);
  });
});

describe('without the server', () => {
  const sunnyPlan = createPlan({ history: buildHistory({ producedWh: [3000] }) });

  it.each([0, null])('catches up in the cheapest slot when the meter reads %s', (netW) => {
    const home = createSimulatedHome(sunnyPlan);
    home.runUntil(240, netW);
    expect(home.switches).toEqual([
      [120, 'heater', 'on', 'catch-up'],
      [180, 'heater', 'off', 'need-met'],
    ]);
  });

  it('meets the need by the deadline in any weather', () => {
    const weatherArbitrary = fc.array(fc.integer({ min: -4000, max: 1000 }), {
      minLength: 48,
      maxLength: 48,
    });
    fc.assert(
      fc.property(weatherArbitrary, (netWByFiveMinutes) => {
        const home = createSimulatedHome(sunnyPlan);
        let runMinutes = 0;
        while (home.minute < 240) {
          home.runUntil(home.minute + 1, netWByFiveMinutes[Math.floor(home.minute / 5)]);
          runMinutes += home.onLoadIds.size;
        }
        expect(runMinutes).toBeGreaterThanOrEqual(60);
      }),
    );
  });

  it('delivers only the rest after a power cut', () => {
    const home = createSimulatedHome(createPlan());
    home.runUntil(141);
    home.onLoadIds.clear();
    home.restartAt(170);
    home.runUntil(240);
    expect(home.switches.slice(1)).toEqual([
      [170, 'heater', 'on', 'scheduled'],
      [210, 'heater', 'off', 'need-met'],
    ]);
  });

  it('puts a load to rest when the plan expires', () => {
    const home = createSimulatedHome(createPlan({}, { restingState: 'on' }));
    home.runUntil(1500);
    expect(home.switches).toEqual([...SCHEDULED_RUN, [1440, 'heater', 'on', 'resting']]);
  });
});

describe('a relay that meters', () => {
  function runWindow(meteredW: number, countsDrawnEnergy: boolean) {
    const home = createSimulatedHome(createPlan({}, { countsDrawnEnergy }));
    home.meteredW = meteredW;
    home.runUntil(241);
    return home;
  }

  it('counts the time of a tank whose thermostat has cut out', () => {
    expect(runWindow(0, false).switches).toEqual(SCHEDULED_RUN);
  });

  it('runs longer for a car that charges below its stated power', () => {
    expect(runWindow(1500, true).switches[1]).toEqual([200, 'heater', 'off', 'need-met']);
  });

  it('reports no shortfall for a car that is full', () => {
    expect(runWindow(5, true).getStatus().shortfall).toBeNull();
  });
});

describe('a deadline missed by 50 minutes', () => {
  function stopAfterTenMinutes() {
    const home = createSimulatedHome(createPlan());
    home.runUntil(130);
    home.onLoadIds.clear();
    home.runUntil(200);
    return home;
  }

  it('is reported once it has passed', () => {
    const home = stopAfterTenMinutes();
    expect(home.getStatus().shortfall).toBeNull();
    home.runUntil(241);
    expect(home.getStatus().shortfall).toMatchObject({ missingRunMs: 50 * MINUTE_MS });
  });

  it('is not reported if a new plan had dropped the need', () => {
    const home = stopAfterTenMinutes();
    home.plan = createPlan({ needs: [buildNeed({ window: buildWindow(5, 7) })] });
    home.runUntil(241);
    expect(home.getStatus().shortfall).toBeNull();
  });

  it('is cleared when the next need is met', () => {
    const home = stopAfterTenMinutes();
    home.runUntil(241);
    home.plan = createPlan({ needs: [buildNeed({ window: buildWindow(5, 7) })] });
    home.runUntil(421);
    expect(home.getStatus().shortfall).toBeNull();
  });
});

describe("the hub's clock", () => {
  function stepRunningHeater(nowMs: number) {
    const plan = createPlan({
      prices: buildPrices([0.1, 0.3]),
      needs: [buildNeed({ window: buildWindow(-1, 2) })],
    });
    const sample = { nowMs: START_MS, gridW: 2000, relays: { heater: { isOn: true } } };
    const { state } = stepController(plan, INITIAL_CONTROLLER_STATE, sample);
    return stepController(plan, state, { ...sample, nowMs }).commands;
  }

  it('does not stop a run by lagging behind a new plan', () => {
    expect(stepRunningHeater(START_MS - 50)).toEqual([]);
  });

  it('puts loads to rest when it has lost the date', () => {
    expect(stepRunningHeater(Date.parse('2020-01-01'))).toMatchObject([{ reason: 'resting' }]);
  });
});

describe('a removed plan', () => {
  function runWithPlanRemoved(interruptible: boolean) {
    const home = createSimulatedHome(createPlan({ needs: [buildNeed({ interruptible })] }));
    home.runUntil(140);
    home.plan = null;
    home.runUntil(240);
    return home;
  }

  it('puts a running load to rest', () => {
    expect(runWithPlanRemoved(true).switches[1]).toEqual([140, 'heater', 'off', 'resting']);
  });

  it('lets a cycle run its full hour from its confirmed start', () => {
    expect(runWithPlanRemoved(false).switches[1]).toEqual([181, 'heater', 'off', 'resting']);
  });

  it('no longer controls a load at rest', () => {
    const home = runWithPlanRemoved(true);
    home.onLoadIds.add('heater');
    home.runUntil(600);
    expect(home.onLoadIds).toContain('heater');
  });
});

describe('overrides', () => {
  it('runs now, and counts that time towards the need', () => {
    const home = createSimulatedHome(createPlan({}, { runNow: buildWindow(0, 1) }));
    home.runUntil(240);
    expect(home.switches).toEqual([
      [0, 'heater', 'on', 'run-now'],
      [60, 'heater', 'off', 'need-met'],
    ]);
  });

  it('leaves a load on for two hours after it is switched on by hand', () => {
    const home = createSimulatedHome(createPlan());
    home.runUntil(10);
    home.onLoadIds.add('heater');
    home.runUntil(240);
    expect(home.switches).toEqual([[130, 'heater', 'off', 'need-met']]);
  });

  it('does not restart a load that is switched off by hand', () => {
    const home = createSimulatedHome(createPlan());
    home.runUntil(130);
    home.onLoadIds.clear();
    home.runUntil(240);
    expect(home.switches).toEqual([SCHEDULED_RUN[0]]);
  });

  it('does not cut an unplanned cycle that its meter shows', () => {
    const plan = createPlan({
      needs: [buildNeed({ interruptible: false, window: buildWindow(2, 4) })],
    });
    const relays = { heater: { isOn: true, powerW: 150 } };
    expect(
      stepController(plan, INITIAL_CONTROLLER_STATE, { nowMs: START_MS, gridW: 150, relays })
        .commands,
    ).toEqual([]);
  });
});

describe('supply limit', () => {
  function startTwoLoads({ isCarInterruptible = true } = {}) {
    const needs = [buildNeed(), buildNeed({ loadId: 'car', interruptible: isCarInterruptible })];
    const home = createSimulatedHome(createPlan({ needs, supplyLimitW: 6000 }));
    home.runUntil(125);
    return home;
  }

  it('staggers starts by priority', () => {
    expect(startTwoLoads().switches).toEqual([
      [120, 'heater', 'on', 'scheduled'],
      [121, 'car', 'on', 'scheduled'],
    ]);
  });

  it('sheds the lowest priority on the first sample over the limit, then restores it', () => {
    const home = startTwoLoads();
    home.runUntil(140, 3000);
    home.runUntil(150);
    expect(home.switches.slice(2)).toEqual([
      [125, 'car', 'off', 'supply-limit'],
      [140, 'car', 'on', 'scheduled'],
    ]);
  });

  it('sheds several loads on one sample', () => {
    const home = startTwoLoads();
    home.runUntil(126, 5000);
    expect(home.onLoadIds.size).toBe(0);
  });

  it('does not shed on a reading that an earlier step has seen', () => {
    const plan = createPlan({ supplyLimitW: 6000 }, { runNow: buildWindow(0, 1) });
    const relays = { heater: { isOn: true } };
    const sample = { nowMs: START_MS, gridW: 7000, isGridRepeated: true, relays };
    expect(stepController(plan, INITIAL_CONTROLLER_STATE, sample).commands).toEqual([]);
  });

  it('does not shed a started cycle', () => {
    const home = startTwoLoads({ isCarInterruptible: false });
    home.runUntil(140, 5000);
    expect([...home.onLoadIds]).toEqual(['car']);
  });

  it('stops a lower priority so that a higher one can start', () => {
    const needs = [buildNeed(), buildNeed({ loadId: 'car', requiredWh: 4000 })];
    const home = createSimulatedHome(createPlan({ needs, supplyLimitW: 6000 }));
    home.runUntil(130, 3000);
    expect(home.switches.slice(1)).toEqual([
      [120, 'car', 'off', 'supply-limit'],
      [121, 'heater', 'on', 'scheduled'],
    ]);
  });

  it('keeps the minimum off time after shedding an override', () => {
    const home = createSimulatedHome(
      createPlan({ supplyLimitW: 6000 }, { runNow: buildWindow(0, 1) }),
    );
    home.runUntil(5);
    home.runUntil(6, 5000);
    home.runUntil(30);
    expect(home.switches.map(([minute]) => minute)).toEqual([0, 5, 10]);
  });
});
