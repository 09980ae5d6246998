import { listCommands } from '@home-energy/core/api/commands';
import { getScheduling, saveFlexibleLoad } from '@home-energy/core/api/planner';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { LoadDefinition } from '@home-energy/core/model/flexible-load';
import { computeSum } from '@home-energy/core/numbers';
import { listRuns } from '@home-energy/core/rules/planner/load-energy';
import type { Tariff } from '@home-energy/core/rules/tariff/tariff';
import { toLocalDateTime, toLocalTime, toTimestamp } from '@home-energy/core/rules/time';
import { onTestFinished } from 'vitest';
import { OFF_PEAK_TARIFF, PARIS, toParisMs } from './energy-fixtures.ts';
import { buildDefinition } from './load-fixtures.ts';
import { startTestSystem, type TestSystemOptions } from './test-system.ts';

export const SOLAR_TARIFF = { ...OFF_PEAK_TARIFF, exportPrice: 0.04 };

/**
 * A home in Paris with a 300 W base load, a 2,400 W "Heater" and `SOLAR_TARIFF`, which stops with
 * the test. `start` and the times of `advanceTo` are local: `YYYY-MM-DD HH:MM`.
 */
export async function startScheduledSystem(
  start: string,
  {
    devices = [],
    tariff = SOLAR_TARIFF,
  }: Pick<TestSystemOptions, 'devices'> & { tariff?: Tariff } = {},
) {
  const system = await startTestSystem({
    startAt: toTimestamp(toParisMs(start)),
    ambientPower: { baseLoadW: 300 },
    devices: [
      { name: 'Heater', model: 'water-heater' },
      { name: 'Grid', model: 'grid-meter' },
      { name: 'Solar', model: 'solar-meter' },
      ...devices,
    ],
  });
  onTestFinished(system.stop);
  const { owner, params, equipment, clock } = system;
  await owner.call(createTariffVersion, { params, body: { validFrom: '2027-01-01', tariff } });

  const getLoadParams = (name = 'Heater') => ({ ...params, deviceId: system.deviceIds[name] });
  const listRelayCommands = (name = 'Heater') =>
    equipment.getDevice(name).receivedCommands.map(({ command, receivedAtMs }) => ({
      isOn: command === 'on',
      atMs: receivedAtMs,
    }));
  const listRelayRuns = (name?: string) => listRuns(listRelayCommands(name), clock.nowMs());

  return {
    ...system,
    heater: equipment.getDevice('Heater'),
    getLoadParams,
    listRelayRuns,
    advanceTo: (time: string) => clock.advanceTo(toTimestamp(toParisMs(time))),
    async saveLoad(overrides: Partial<LoadDefinition> = {}, name?: string) {
      const body = buildDefinition(overrides);
      await owner.call(saveFlexibleLoad, { params: getLoadParams(name), body });
      await system.waitUntilIdle();
    },
    /** What the relay was told, as `22:00 on`. */
    listSwitches: (name?: string) =>
      listRelayCommands(name).map(
        ({ isOn, atMs }) =>
          `${toLocalTime(toLocalDateTime(atMs, PARIS).minuteOfDay)} ${isOn ? 'on' : 'off'}`,
      ),
    sumRunMinutes: (name?: string) =>
      computeSum(listRelayRuns(name).map(({ startMs, endMs }) => endMs - startMs)) / MINUTE_MS,
    readScheduling: () => owner.call(getScheduling, { params }),
    readCommandLog: () => owner.call(listCommands, { params, query: {} }),
  };
}
