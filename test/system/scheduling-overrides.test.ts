import { setAway } from '@home-energy/core/api/calendar';
import { resumeLoadPlan, runLoadNow } from '@home-energy/core/api/planner';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { expect, it } from 'vitest';
import { toParisMs, toParisRange } from '../support/energy-fixtures.ts';
import { SOLAR_TARIFF, startScheduledSystem } from '../support/scheduled-system.ts';

/** The heater needs one hour, and its cheap hours start at 22:00. */
async function startHeater(time: string) {
  const system = await startScheduledSystem(`2027-01-12 ${time}`);
  await system.saveLoad({ requiredKwh: 2.4 });

  async function readPlannedRuns() {
    await system.waitUntilIdle();
    const { timeline } = await system.readScheduling();
    return timeline.loads[0].periods.filter(({ isOn }) => isOn);
  }
  return { ...system, readPlannedRuns };
}

it('"Run now" starts at once, and replaces the planned run', async () => {
  const system = await startHeater('20:30');

  await system.owner.call(runLoadNow, { params: system.getLoadParams() });
  await system.advanceTo('2027-01-12 22:15');

  expect(system.listSwitches()).toEqual(['20:30 on', '21:30 off']);
});

it('"Run now" shows in the timeline', async () => {
  const system = await startHeater('20:30');

  await system.owner.call(runLoadNow, { params: system.getLoadParams() });

  expect(await system.readPlannedRuns()).toMatchObject([
    { ...toParisRange('2027-01-12 20:30', '2027-01-12 21:30'), reason: 'run-now' },
    { ...toParisRange('2027-01-13 22:00', '2027-01-13 23:00'), reason: 'lowest-price' },
  ]);
});

it('a switch-off from the app holds for two hours, and the need is met afterwards', async () => {
  const system = await startHeater('22:00');
  await system.advanceTo('2027-01-12 22:20');

  await system.sendCommand('Heater', { command: 'off' });
  await system.advanceTo('2027-01-13 01:15');

  expect(system.listSwitches()).toEqual(['22:00 on', '22:20 off', '00:20 on', '01:00 off']);
});

it('resuming the plan ends a manual override', async () => {
  const system = await startHeater('12:00');
  system.heater.setState({ on: true });
  await system.advanceTo('2027-01-12 12:15');

  await system.owner.call(resumeLoadPlan, { params: system.getLoadParams() });
  await system.waitUntilIdle();

  expect(system.listSwitches()).toEqual(['12:15 off']);
});

it('Away pauses the plan', async () => {
  const system = await startHeater('21:45');
  const body = {
    startDate: '2027-01-12',
    startTime: '21:00',
    returnDate: '2027-01-20',
    returnTime: '18:00',
  };

  await system.owner.call(setAway, { params: system.params, body });
  await system.advanceTo('2027-01-12 22:15');

  expect(system.listSwitches()).toEqual([]);
  expect((await system.readScheduling()).timeline.loads[0].periods).toMatchObject([
    { isOn: false, reason: 'away' },
  ]);
});

it('a new tariff moves the planned run', async () => {
  const system = await startHeater('12:00');
  const body = { validFrom: '2027-01-12', tariff: { ...SOLAR_TARIFF, offPeakStart: '01:30' } };

  await system.owner.call(createTariffVersion, { params: system.params, body });

  expect((await system.readPlannedRuns())[0].startMs).toBe(toParisMs('2027-01-13 01:30'));
});

it('a steady home is planned again each half-hour', async () => {
  const system = await startHeater('12:00');

  await system.advanceTo('2027-01-12 12:45');

  expect((await system.readScheduling()).timeline.createdAtMs).toBe(toParisMs('2027-01-12 12:30'));
});

it('a cycle that is started and then switched off resumes at the cheapest time', async () => {
  const system = await startScheduledSystem('2027-01-12 19:30');
  await system.saveLoad({ mode: 'cycle', cycleMinutes: 60, requiredKwh: 1, hasContactor: true });
  system.heater.setState({ on: true });
  await system.advanceTo('2027-01-12 19:32');

  system.heater.setState({ on: false });
  await system.advanceTo('2027-01-12 23:15');

  expect(system.listSwitches()).toEqual(['22:00 on', '23:00 off']);
});
