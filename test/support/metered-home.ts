import { getEnergyReport } from '@home-energy/core/api/energy';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import type { MeterRole } from '@home-energy/core/model/device';
import type { PeriodUnit } from '@home-energy/core/rules/energy/periods';
import type { createHour } from './energy-fixtures.ts';
import { createConnectedHome } from './test-home.ts';
import type { TestInstance } from './test-server.ts';

export type MeasurementsByName = Record<string, ReturnType<typeof createHour>[]>;

/** A scripted hub's devices have their names as addresses. */
export function buildBatch(measurementsByName: MeasurementsByName, epoch: number, batchId = 1) {
  const measurements = Object.entries(measurementsByName).flatMap(([address, items]) =>
    items.map((item) => ({ ...item, protocol: 'zigbee' as const, address })),
  );
  return { type: 'measurements' as const, epoch, batchId, measurements };
}

/** A connected home with one meter for each name, and shortcuts to feed and read it. */
export async function createMeteredHome(
  server: TestInstance,
  rolesByName: Record<string, MeterRole | undefined>,
  details?: Parameters<typeof createConnectedHome>[2],
) {
  const meters = Object.entries(rolesByName).map(([name, defaultMeterRole]) => ({
    name,
    kind: 'meter' as const,
    traits: { metering: true, defaultMeterRole },
  }));
  const home = await createConnectedHome(server, meters, details);
  const { owner, params, hub } = home;
  let batchId = 0;

  return {
    ...home,
    sendMeasurements: (measurementsByName: MeasurementsByName, epoch = hub.welcome.epoch) =>
      hub.sendAndFlush(buildBatch(measurementsByName, epoch, ++batchId)),
    readReport: (unit: PeriodUnit, date: string) =>
      owner.call(getEnergyReport, { params, query: { unit, date } }),
    addTariff: (tariff, validFrom = '2027-01-01') =>
      owner.call(createTariffVersion, { params, body: { validFrom, tariff } }),
  };
}
