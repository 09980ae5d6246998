import { SECOND_MS } from '@home-energy/core/durations';
import type { DeviceCommand } from '@home-energy/core/model/command';
import { overkizGatewayType } from '@home-energy/hub/drivers/overkiz/overkiz';
import { startDriver } from './driver-harness.ts';
import { OVERKIZ_DEVICES, type OverkizFixture } from './overkiz-devices.ts';
import { startOverkizStandIn } from './overkiz-stand-in.ts';

/** Starts a stand-in with `devices`, and a driver that is connected to it. */
export async function connectBox(devices = OVERKIZ_DEVICES) {
  const box = await startOverkizStandIn({ devices });
  const hub = await startDriver(overkizGatewayType, box.settings);
  // The driver's requests run in order, so a rescan ends after those that were already due.
  const waitForRequests = () => hub.runJob({ type: 'rescan' });

  async function startCommand(
    device: OverkizFixture,
    command: DeviceCommand,
    signal?: AbortSignal,
  ) {
    const result = hub.sendCommand(device, command, signal && { signal });
    await hub.clock.advanceBy(0);
    await waitForRequests();
    return { result };
  }

  function fillExecutionQueue() {
    box.runningExecutions = Array.from({ length: 10 }, (_, index) => ({
      id: `other-${index}`,
      actions: [],
    }));
  }

  const fetchEvents = () => hub.clock.advanceBy(SECOND_MS);
  return { box, hub, startCommand, waitForRequests, fillExecutionQueue, fetchEvents };
}
