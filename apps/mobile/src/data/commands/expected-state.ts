import type { Device } from '@home-energy/core/api/devices';
import type { DeviceCommand } from '@home-energy/core/model/command';
import type { DeviceState } from '@home-energy/core/model/device';
import { getTargetPosition } from '@home-energy/core/rules/devices';
import type { TrackedCommand } from './command-store.ts';

/** Undefined for a command that names no position, such as Stop. */
export function getExpectedPosition(cover: Device, command: DeviceCommand): number | undefined {
  if (command.command === 'favourite') return cover.favouritePosition ?? undefined;
  return getTargetPosition(command);
}

export function getExpectedMotion(cover: Device, command: DeviceCommand): DeviceState['motion'] {
  const targetPosition = getExpectedPosition(cover, command);
  const { position = null } = cover.state;
  if (targetPosition === undefined || targetPosition === position) return undefined;
  if (targetPosition === 100) return 'opening';
  if (targetPosition === 0) return 'closing';
  if (position === null) return undefined;
  return targetPosition > position ? 'opening' : 'closing';
}

/** The state that an ack of `command` should bring. A cover only starts to move. */
export function getExpectedState(device: Device, command: DeviceCommand): DeviceState {
  const { state } = device;
  switch (command.command) {
    case 'on':
    case 'off':
      return { ...state, on: command.command === 'on' };
    case 'set-level':
      return command.value === 0
        ? { ...state, on: false }
        : { ...state, on: true, level: command.value };
    case 'set-setpoint':
      return { ...state, setpoint: command.value, pendingSetpoint: undefined };
    default:
      return { ...state, motion: getExpectedMotion(device, command) };
  }
}

export function overlayCommand(device: Device, latest: TrackedCommand | undefined): Device {
  if (latest?.status === 'sent') {
    return { ...device, state: getExpectedState(device, latest.command) };
  }
  // The query cache batches its notifications, so it can deliver this status a frame later.
  const status = latest?.deviceStatus;
  return status && status.statusVersion > device.statusVersion ? { ...device, ...status } : device;
}
