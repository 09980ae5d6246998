import type { DeviceCommand } from '@home-energy/core/model/command';
import { clampToRange } from '@home-energy/core/numbers';
import { toBrightness, type ChannelFeatures } from './channel-state.ts';
import { hasAccess, type Feature } from './exposes.ts';
import { getSetpointRange } from './traits.ts';

/** What a command publishes on a unit's `set` topic. */
export interface WriteRequest {
  feature: Feature;
  value: unknown;
}

/** Zigbee2MQTT refuses a value outside the range, and a frost setting must still apply. */
function toNearestSetpointC(feature: Feature, requestedC: number): number {
  const { minC, maxC, stepC } = getSetpointRange(feature);
  return clampToRange(Math.round(requestedC / stepC) * stepC, minC, maxC);
}

function createRequest(feature: Feature | undefined, value: unknown): WriteRequest | undefined {
  return feature && hasAccess(feature, 'settable') ? { feature, value } : undefined;
}

/** Undefined when the device cannot carry out the command. */
export function toWriteRequest(
  { onOff, brightness, movement, position, setpoint }: ChannelFeatures,
  { command, value }: DeviceCommand,
): WriteRequest | undefined {
  switch (command) {
    case 'on':
      return createRequest(onOff, onOff?.value_on);
    case 'off':
      return createRequest(onOff, onOff?.value_off);
    case 'set-level':
      return createRequest(brightness, toBrightness(value));
    case 'open':
    case 'close':
    case 'stop':
      return createRequest(movement, command.toUpperCase());
    case 'set-position':
      return createRequest(position, value);
    case 'set-setpoint':
      return setpoint && createRequest(setpoint, toNearestSetpointC(setpoint, value));
    case 'favourite':
      return undefined;
  }
}
