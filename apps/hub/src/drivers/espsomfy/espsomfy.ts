import type { CommandContext, Driver, DriverContext, GatewayType } from '../driver.ts';
import { createConnectionLoop } from '../shared/connection-loop.ts';
import { runInTemporaryScope } from '../shared/connection-scope.ts';
import { createEspsomfyApi } from './api.ts';
import { sendCommand } from './commands.ts';
import { openEventSocket } from './event-socket.ts';
import { removeShade, saveTravelTimes, storeFavourite } from './jobs.ts';
import { pairCover } from './pairing.ts';
import { openSession } from './session.ts';
import { espsomfySettingsSchema, type EspsomfySettings } from './settings.ts';
import { mapShades } from './shade-mapping.ts';

function createDriver(settings: EspsomfySettings, driverContext: DriverContext): Driver {
  const { clock } = driverContext;
  const loop = createConnectionLoop(driverContext, (scope) =>
    openSession(settings, scope, driverContext),
  );
  const latestCommands = new Map<string, CommandContext>();

  return {
    label: 'ESPSomfy-RTS',
    protocols: ['rts'],
    start: loop.start,
    stop: loop.stop,
    executeCommand(device, command, context) {
      const { signal } = context;
      latestCommands.set(device.address, context);
      const isSuperseded = () => latestCommands.get(device.address) !== context;
      return loop.runCommand(signal, (session) =>
        sendCommand({ session, clock, device, signal, isSuperseded }, command),
      );
    },
    jobs: {
      'rts-pairing': ({ coverType }, context) =>
        loop.runJob(context.signal, (session) => pairCover(session, coverType, context)),
      'travel-times': ({ device, travelTimes }, { signal }) =>
        loop.runJob(signal, (session) => saveTravelTimes(session, device, travelTimes)),
      'store-favourite': (request, { signal }) =>
        loop.runJob(signal, (session) => storeFavourite(session, request, signal)),
      remove: ({ device }, { signal }) =>
        loop.runJob(signal, (session) => removeShade(session, device)),
    },
  };
}

export const espsomfyGatewayType: GatewayType<EspsomfySettings> = {
  createSettingsSchema: () => espsomfySettingsSchema,
  createDriver,
  checkConnection: (settings, signal) =>
    runInTemporaryScope(signal, async (scope) => {
      const shades = await createEspsomfyApi(settings, scope).listShades();
      await openEventSocket(settings, scope);
      return mapShades(shades);
    }),
};
