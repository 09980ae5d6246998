import { isDeepStrictEqual } from 'node:util';
import { SETPOINT_RANGE } from '@home-energy/core/model/command';
import type { DeviceTraits, MeterRole } from '@home-energy/core/model/device';
import { sanitizeLabel } from '../shared/schemas.ts';
import type { Channel } from './channels.ts';
import { hasAccess, type Feature } from './exposes.ts';
import type { Definition } from './payloads.ts';

/** Fitted in the electrical panel, where it may measure the whole home or its solar roof. */
const PANEL_DEVICE_DESCRIPTION = /\b(din|clamp|breaker|energy meter)\b/i;
const BLIND_DESCRIPTION = /\b(blinds?|curtains?|shades?)\b/i;

/** The setpoints that both the product and the thermostat allow. */
export function getSetpointRange(setpoint: Feature) {
  return {
    minC: Math.max(SETPOINT_RANGE.minC, setpoint.value_min ?? -Infinity),
    maxC: Math.min(SETPOINT_RANGE.maxC, setpoint.value_max ?? Infinity),
    stepC: Math.max(SETPOINT_RANGE.stepC, setpoint.value_step ?? 0),
  };
}

function getDefaultMeterRole({ kind, meter }: Channel, description: string): MeterRole | undefined {
  if (meter?.isUtilityMeter) return 'grid';
  return kind === 'meter' || PANEL_DEVICE_DESCRIPTION.test(description) ? undefined : 'appliance';
}

export function getChannelTraits(channel: Channel, definition: Definition): DeviceTraits {
  const { position, setpoint, contact } = channel.features;
  const { vendor, model, description } = definition;
  const traits: DeviceTraits = { model: sanitizeLabel(`${vendor} ${model}`) };

  if (channel.meter) {
    traits.metering = true;
    traits.defaultMeterRole = getDefaultMeterRole(channel, description);
  }
  if (channel.kind === 'cover') {
    traits.positionable = position !== undefined && hasAccess(position, 'settable');
    traits.defaultCoverType = BLIND_DESCRIPTION.test(description) ? 'blind' : 'shutter';
  }
  const range = setpoint && getSetpointRange(setpoint);
  if (range && !isDeepStrictEqual(range, SETPOINT_RANGE)) traits.setpointRange = range;
  if (contact) traits.contact = true;
  return traits;
}
