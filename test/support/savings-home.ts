import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { toTimestamp } from '@home-energy/core/rules/time';
import { onTestFinished } from 'vitest';
import { OFF_PEAK_TARIFF } from './energy-fixtures.ts';
import { buildBatch, type MeasurementsByName } from './metered-home.ts';
import { connectScriptedHub } from './scripted-hub.ts';
import { createConnectedHome } from './test-home.ts';
import { startTestServer } from './test-server.ts';

/**
 * A home with a "House" meter and a metering "Heater", at noon on 12 January 2027. It has a server
 * of its own, whose clock the test can move by days, and which stops with the test.
 */
export async function startSavingsHome() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { hub: firstHub, ...home } = await createConnectedHome(server, [
    { name: 'House', kind: 'meter', traits: { defaultMeterRole: 'load' } },
    { name: 'Heater', traits: { metering: true, defaultMeterRole: 'appliance' } },
  ]);
  const body = { validFrom: '2026-01-01', tariff: OFF_PEAK_TARIFF };
  await home.owner.call(createTariffVersion, { params: home.params, body });
  let hub = firstHub;

  return {
    ...home,
    server,
    async reconnectAt(instantMs: number) {
      hub.socket.close();
      await hub.closeCode;
      await server.clock.jumpTo(toTimestamp(instantMs));
      hub = await connectScriptedHub(server, home.hubLogin);
      return hub;
    },
    sendMeasurements: (measurementsByName: MeasurementsByName) =>
      hub.sendAndFlush(buildBatch(measurementsByName, hub.welcome.epoch)),
  };
}
