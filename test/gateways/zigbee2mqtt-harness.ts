import { zigbee2mqttGatewayType } from '@home-energy/hub/drivers/zigbee2mqtt/zigbee2mqtt';
import { expect, onTestFinished } from 'vitest';
import { startDriver } from './driver-harness.ts';
import { startZigbee2mqttStandIn } from './zigbee2mqtt-stand-in.ts';
import type { StandInUnit } from './zigbee2mqtt-units.ts';

/** Runs the stand-in until the current test ends. */
export async function startBridge(...units: StandInUnit[]) {
  const bridge = await startZigbee2mqttStandIn(units);
  onTestFinished(bridge.stop);

  async function connectDriver() {
    const hub = await startDriver(zigbee2mqttGatewayType, bridge.settings);

    /** A round trip, after which both sides have handled every earlier message. */
    async function flushMessages() {
      const result = await hub.runJob({ type: 'network-map' });
      expect(result.status).toBe('succeeded');
    }

    await flushMessages();
    return { bridge, hub, flushMessages };
  }

  return { ...bridge, connectDriver };
}

export async function connectUnits(...units: StandInUnit[]) {
  return (await startBridge(...units)).connectDriver();
}
