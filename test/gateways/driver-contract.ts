import { SECOND_MS } from '@home-energy/core/durations';
import { hubDeviceSchema } from '@home-energy/core/hub-protocol/from-hub';
import type { DeviceCommand } from '@home-energy/core/model/command';
import { toAddressKey, type DeviceAddress, type DeviceState } from '@home-energy/core/model/device';
import type { GatewayType } from '@home-energy/hub/drivers/driver';
import { describe, expect, it } from 'vitest';
import {
  checkConnection,
  createDriverHarness,
  startDriver,
  type DriverHarness,
} from './driver-harness.ts';
import { createFaultProxy, FAULTS, type FaultProxy } from './fault-proxy.ts';
import { LOOPBACK_HOST } from './loopback.ts';

interface DriverContract<Settings> {
  gatewayType: GatewayType<Settings>;
  /** Starts a stand-in for the current test. The settings name ports from `forwardPort`. */
  startGateway(forwardPort: FaultProxy['forwardPort']): Promise<{
    settings: object;
    /** How many commands have reached the stand-in. */
    countCommands?(): number;
  }>;
  /** The setting that holds a token or password. */
  secretSetting?: string;
  /** A command that the stand-in carries out. Omit it for a driver that only measures. */
  sampleCommand?: { device: DeviceAddress; command: DeviceCommand; expectedState: DeviceState };
}

/** Does not await each advance, because a request to a silent gateway ends only on a later one. */
function pollWhileAdvancing<Value>({ clock }: DriverHarness, getValue: () => Value) {
  return expect.poll(() => {
    void clock.advanceBy(SECOND_MS / 2);
    return getValue();
  });
}

/** What the hub relies on from every driver. */
export function describeDriverContract<Settings>(contract: DriverContract<Settings>) {
  const { gatewayType, secretSetting, sampleCommand } = contract;

  async function startGateway() {
    const proxy = createFaultProxy();
    return { proxy, ...(await contract.startGateway(proxy.forwardPort)) };
  }

  async function connectDriver() {
    const gateway = await startGateway();
    return { ...gateway, hub: await startDriver(gatewayType, gateway.settings) };
  }

  describe('driver contract: connection', () => {
    it('lists devices that the hub protocol accepts', async () => {
      const { hub } = await connectDriver();

      expect(hub.recorded.devices).not.toEqual([]);
      for (const device of hub.recorded.devices) {
        expect(hubDeviceSchema.safeParse({ ...device, gatewayId: 'test' }).error).toBeUndefined();
        expect(hub.driver.protocols).toContain(device.protocol);
      }
    });

    it('gives each device its own address', async () => {
      const { devices } = (await connectDriver()).hub.recorded;

      expect(new Set(devices.map(toAddressKey)).size).toBe(devices.length);
    });

    it.each(FAULTS)('goes offline while the gateway is %s, then recovers', async (fault) => {
      const { hub, proxy } = await connectDriver();
      const deviceCount = hub.recorded.devices.length;

      proxy.setFault(fault);
      await pollWhileAdvancing(hub, () => hub.recorded.isOnline).toBe(false);
      hub.recorded.devices = [];
      proxy.setFault(undefined);

      await pollWhileAdvancing(hub, () => hub.recorded.isOnline).toBe(true);
      await pollWhileAdvancing(hub, () => hub.recorded.devices).toHaveLength(deviceCount);
    });

    it('connects to a gateway that starts after the hub', async () => {
      const { settings, proxy } = await startGateway();
      const hub = createDriverHarness(gatewayType, settings);
      proxy.setFault('down');
      hub.driver.start();
      await expect.poll(() => hub.recorded.logText).not.toBe('');

      proxy.setFault(undefined);

      await pollWhileAdvancing(hub, () => hub.recorded.isOnline).toBe(true);
    });

    it('holds no connection once stopped', async () => {
      const { hub, proxy } = await connectDriver();

      await hub.driver.stop();
      await hub.clock.advanceBy(120 * SECOND_MS);

      await expect.poll(proxy.countConnections).toBe(0);
    });
  });

  describe('driver contract: checkConnection', () => {
    it('lists the same devices as the driver', async () => {
      const { hub, settings } = await connectDriver();

      const devices = await checkConnection(gatewayType, settings);

      expect(devices.map(toAddressKey)).toEqual(hub.recorded.devices.map(toAddressKey));
    });

    it('names the host that it cannot reach', async () => {
      const { settings, proxy } = await startGateway();
      proxy.setFault('down');

      await expect(checkConnection(gatewayType, settings)).rejects.toThrow(LOOPBACK_HOST);
    });

    it('disconnects from a silent gateway when aborted', async () => {
      const { settings, proxy } = await startGateway();
      const controller = new AbortController();
      proxy.setFault('silent');
      const check = checkConnection(gatewayType, settings, controller.signal);
      await expect.poll(proxy.countConnections).toBeGreaterThan(0);

      controller.abort();

      await expect(check).rejects.toThrow();
      await expect.poll(proxy.countConnections).toBe(0);
    });
  });

  if (secretSetting) {
    const wrongSecret = 'wrong-secret-4711';

    describe('driver contract: secrets', () => {
      it(`names "${secretSetting}" when the gateway refuses it`, async () => {
        const { settings } = await startGateway();

        const check = checkConnection(gatewayType, { ...settings, [secretSetting]: wrongSecret });

        await expect(check).rejects.toThrow(secretSetting);
      });

      it(`logs a refused "${secretSetting}" without its value`, async () => {
        const { settings } = await startGateway();
        const hub = createDriverHarness(gatewayType, { ...settings, [secretSetting]: wrongSecret });

        hub.driver.start();

        await expect.poll(() => hub.recorded.logText).not.toBe('');
        expect(hub.recorded.logText).not.toContain(wrongSecret);
      });
    });
  }

  if (sampleCommand) {
    const { device, command, expectedState } = sampleCommand;

    describe('driver contract: commands', () => {
      it('acks a command and reports the new state', async () => {
        const { hub, countCommands } = await connectDriver();

        const result = hub.sendCommand(device, command);
        await expect.poll(countCommands!).toBe(1);
        await hub.clock.advanceBy(SECOND_MS);

        expect(await result).toEqual({ status: 'acked' });
        await expect.poll(() => hub.getState(device)).toMatchObject(expectedState);
      });

      it('transmits nothing for an expired command', async () => {
        const { hub, countCommands } = await connectDriver();

        const result = await hub.sendCommand(device, command, { signal: AbortSignal.abort() });

        expect(result).toEqual({ status: 'failed', reason: 'expired' });
        expect(countCommands!()).toBe(0);
      });

      it('fails a command for an unknown device', async () => {
        const { hub } = await connectDriver();

        const result = await hub.sendCommand({ ...device, address: 'unknown' }, command);

        expect(result).toEqual({ status: 'failed', reason: 'device-unreachable' });
      });

      it('fails a command while the gateway is offline', async () => {
        const { hub, proxy } = await connectDriver();
        proxy.setFault('down');
        await pollWhileAdvancing(hub, () => hub.recorded.isOnline).toBe(false);

        const result = await hub.sendCommand(device, command);

        expect(result).toEqual({ status: 'failed', reason: 'device-unreachable' });
      });
    });
  }
}
