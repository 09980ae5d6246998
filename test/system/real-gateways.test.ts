import { listCommands } from '@home-energy/core/api/commands';
import { espsomfyGatewayType } from '@home-energy/hub/drivers/espsomfy/espsomfy';
import { klf200GatewayType } from '@home-energy/hub/drivers/klf200/klf200';
import { klf200SettingsSchema } from '@home-energy/hub/drivers/klf200/settings';
import { expect, it, onTestFinished } from 'vitest';
import { createShade, startEspsomfyStandIn } from '../gateways/espsomfy-stand-in.ts';
import { createFaultProxy } from '../gateways/fault-proxy.ts';
import { startKlf200StandIn, WINDOW } from '../gateways/klf200-stand-in.ts';
import { startTestSystem } from '../support/test-system.ts';

const SHADE = createShade(1);

/** The server and the hub with two real drivers. The KLF 200 is behind `proxy`. */
async function startSystem() {
  const proxy = createFaultProxy();
  const klf200 = await startKlf200StandIn();
  const espsomfy = await startEspsomfyStandIn([SHADE]);
  const port = await proxy.forwardPort(klf200.settings.port);
  const klf200Settings = klf200SettingsSchema.parse({ ...klf200.settings, port });
  const system = await startTestSystem({
    extraGateways: [
      {
        id: 'velux',
        createDriver: (context) => klf200GatewayType.createDriver(klf200Settings, context),
      },
      {
        id: 'somfy',
        createDriver: (context) => espsomfyGatewayType.createDriver(espsomfy.settings, context),
      },
    ],
  });
  onTestFinished(() => system.stop());
  for (const { name } of [WINDOW, SHADE]) {
    await expect.poll(() => system.readDevice(name)).toMatchObject({ reachable: true });
  }
  return { system, proxy, klf200 };
}

it('makes only the devices of a lost gateway unreachable', async () => {
  const { system, proxy } = await startSystem();

  proxy.setFault('down');

  await expect.poll(() => system.readDevice(WINDOW.name)).toMatchObject({ reachable: false });
  expect(await system.readDevice(SHADE.name)).toMatchObject({ reachable: true });
});

it("logs a window's refusal for rain, and stores the position that it has", async () => {
  const { system, klf200 } = await startSystem();
  const readCommandLog = () =>
    system.owner.call(listCommands, { params: system.params, query: {} });
  await system.sendCommand(WINDOW.name, { command: 'open' });
  await expect.poll(readCommandLog).toMatchObject([{ status: 'acked' }]);

  klf200.endLastMove({ runStatus: 1, statusReply: 0xe3, value: 93 * 512 });

  await expect.poll(readCommandLog).toMatchObject([{ status: 'failed', reason: 'rain' }]);
  expect((await system.readDevice(WINDOW.name)).state).toEqual({ position: 7 });
});
