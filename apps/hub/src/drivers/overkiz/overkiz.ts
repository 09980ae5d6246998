import type { DeviceCommand } from '@home-energy/core/model/command';
import type {
  CommandContext,
  CommandResult,
  Driver,
  DriverContext,
  GatewayType,
} from '../driver.ts';
import { createConnectionLoop } from '../shared/connection-loop.ts';
import { runInTemporaryScope } from '../shared/connection-scope.ts';
import { createFoundResult } from '../shared/job-results.ts';
import { createOverkizApi } from './api.ts';
import { mapSetup } from './device-mapping.ts';
import { createInventory } from './inventory.ts';
import { setupSchema } from './messages.ts';
import { createRtsCovers, isRtsCover } from './rts-covers.ts';
import { createRtsRadio } from './rts-radio.ts';
import { sendCommand } from './send-command.ts';
import { openSession } from './session.ts';
import { createSettingsSchema, type OverkizSettings } from './settings.ts';

function createDriver(settings: OverkizSettings, driverContext: DriverContext): Driver {
  const rtsRadio = createRtsRadio(driverContext.clock);
  const rtsCovers = createRtsCovers(driverContext, {
    transmitButton: (deviceUrl, command, context) =>
      transmitCommand(deviceUrl, { command }, context),
    onStateChange: (deviceUrl) => inventory.reportDevice(deviceUrl),
  });
  const inventory = createInventory(driverContext.listener, rtsCovers);
  const loop = createConnectionLoop(driverContext, (scope) =>
    openSession(settings, scope, inventory),
  );

  // Looks the session up each time, because a timed Stop can follow a reconnection.
  function transmitCommand(
    deviceUrl: string,
    command: DeviceCommand,
    context: CommandContext,
  ): Promise<CommandResult> {
    const { signal } = context;
    const transmit = () =>
      loop.runCommand(signal, (session) =>
        sendCommand({ session, inventory }, deviceUrl, command, context),
      );
    if (inventory.getDevice(deviceUrl)?.protocol !== 'rts') return transmit();
    return rtsRadio.sendFrame({ deviceUrl, isStop: command.command === 'stop', signal, transmit });
  }

  return {
    label: 'TaHoma / Energeasy Connect',
    protocols: ['io', 'rts'],
    start: loop.start,
    async stop() {
      await loop.stop();
      rtsRadio.stop();
      rtsCovers.stop();
    },
    executeCommand: ({ address }, command, context) =>
      isRtsCover(inventory.getDevice(address))
        ? loop.runCommand(context.signal, () =>
            rtsCovers.getCover(address).executeCommand(command, context),
          )
        : transmitCommand(address, command, context),
    jobs: {
      rescan: (_request, { signal }) =>
        loop.runJob(signal, async (session) => {
          await session.reloadSetup();
          return createFoundResult(inventory.listDevices());
        }),
      'travel-times': ({ device: { address }, travelTimes }, { signal }) =>
        loop.runJob(signal, () => {
          if (!isRtsCover(inventory.getDevice(address)))
            return { status: 'failed', reason: 'unsupported' };
          rtsCovers.getCover(address).setTravelTimes(travelTimes);
          inventory.reportList();
          return { status: 'succeeded' };
        }),
    },
  };
}

export const overkizGatewayType: GatewayType<OverkizSettings> = {
  createSettingsSchema,
  createDriver,
  checkConnection: (settings, signal) =>
    runInTemporaryScope(signal, async (scope) => {
      const api = await createOverkizApi(settings, scope);
      return mapSetup(await api.readSetup());
    }),
  inspectDeviceList: (json) => mapSetup(setupSchema.parse(json)),
};
