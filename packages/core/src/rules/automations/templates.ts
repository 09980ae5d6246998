import { automationDraftSchema, type AutomationDraft } from '../../api/automations.ts';
import type { Device } from '../../api/devices.ts';
import type { Action } from '../../model/action.ts';
import type { DeviceCommand } from '../../model/command.ts';
import type { ModeSetpoints } from '../../model/schedule.ts';
import { getTargetSetpointC } from '../devices.ts';
import { createSetpointAction } from '../schedules/modes.ts';

/** Long enough to outlast a passing cloud, or a kettle. */
const SURPLUS_HOLD_SEC = 120;
/** The heater stops once the sun covers less than this share of its power. */
const SURPLUS_STOP_RATIO = 0.8;
const WINDOW_HOLD_SEC = 60;

export function createSunsetDraft(name: string, coverIds: readonly string[]): AutomationDraft {
  return automationDraftSchema.parse({
    name,
    trigger: { type: 'sun', event: 'sunset' },
    actions: coverIds.map((deviceId) => ({ deviceId, command: 'close' })),
  });
}

/** One automation starts the heater on solar surplus, and another stops it. */
export function createSurplusDrafts(
  names: { start: string; stop: string },
  heater: { id: string; powerW: number },
): AutomationDraft[] {
  const trigger = {
    type: 'power',
    quantity: 'surplus',
    holdSec: SURPLUS_HOLD_SEC,
    unmeteredLoadW: heater.powerW,
  };
  const stopThresholdW = Math.round(heater.powerW * SURPLUS_STOP_RATIO);
  return automationDraftSchema.array().parse([
    {
      name: names.start,
      trigger: { ...trigger, comparison: 'above', thresholdW: heater.powerW },
      actions: [{ deviceId: heater.id, command: 'on' }],
    },
    {
      name: names.stop,
      trigger: { ...trigger, comparison: 'below', thresholdW: stopThresholdW },
      actions: [{ deviceId: heater.id, command: 'off' }],
    },
  ]);
}

/** One automation lowers the heating when a window opens, and another restores it on closing. */
export function createOpenWindowDrafts(
  names: { open: string; closed: string },
  contactId: string,
  thermostats: readonly Pick<Device, 'id' | 'traits'>[],
  { frost, eco, comfort }: ModeSetpoints,
): AutomationDraft[] {
  const trigger = { type: 'device', deviceId: contactId };
  const isLowered = {
    type: 'device',
    deviceId: thermostats[0]?.id,
    state: { field: 'setpoint', comparison: 'below', threshold: eco },
  };
  return automationDraftSchema.array().parse([
    {
      name: names.open,
      trigger: { ...trigger, state: { field: 'open', equals: true }, holdSec: WINDOW_HOLD_SEC },
      actions: thermostats.map((thermostat) => createSetpointAction(thermostat, frost)),
    },
    {
      name: names.closed,
      trigger: { ...trigger, state: { field: 'open', equals: false } },
      // A window that closed again within the hold time lowered nothing.
      conditions: [isLowered],
      followsCalendar: true,
      actions: thermostats.map((thermostat) => createSetpointAction(thermostat, comfort)),
    },
  ]);
}

function getRestoringCommand({ kind, state, traits }: Device): DeviceCommand | null {
  const { on, level, position } = state;
  if (kind === 'cover') {
    if (position === 0) return { command: 'close' };
    if (position === 100) return { command: 'open' };
    return position && traits.positionable ? { command: 'set-position', value: position } : null;
  }
  if (kind === 'dimmer' && on && level) return { command: 'set-level', value: level };
  const isSwitchable = kind === 'switch' || kind === 'dimmer';
  return isSwitchable && on !== undefined ? { command: on ? 'on' : 'off' } : null;
}

/** "Use current states": the action that brings a device back to its state, if that is known. */
export function createCurrentStateAction(device: Device): Action | null {
  const setpointC = getTargetSetpointC(device.state);
  if (setpointC !== undefined) return createSetpointAction(device, setpointC);
  const command = getRestoringCommand(device);
  return command && { ...command, deviceId: device.id, delaySec: 0 };
}
