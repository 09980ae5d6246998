import type { Device } from '../../api/devices.ts';
import type { DeviceCommand } from '../../model/command.ts';
import type { InterlockReason } from '../../model/run.ts';
import { isSwitchOff } from '../devices.ts';

export type GuardedDevice = Pick<
  Device,
  | 'protocol'
  | 'kind'
  | 'traits'
  | 'state'
  | 'reachable'
  | 'keepOn'
  | 'doorContactId'
  | 'favouritePosition'
>;

function canLowerCover({ command, value }: DeviceCommand, cover: GuardedDevice): boolean {
  // A cover whose position is unknown or only estimated may be fully open.
  const position = cover.state.estimated ? 100 : (cover.state.position ?? 100);
  if (command === 'set-position') return value < position;
  if (command === 'favourite') return (cover.favouritePosition ?? 0) < position;
  return command === 'close';
}

/** Why nothing automatic may send `command` to `device` now, or null if it is safe. */
export function findInterlockReason(
  command: DeviceCommand,
  device: GuardedDevice,
  devicesById: ReadonlyMap<string, GuardedDevice>,
): InterlockReason | null {
  if (device.keepOn && isSwitchOff(command)) return 'keep-on';
  // Stop sends an idle RTS motor to its favourite position.
  const isIdleRtsCover = device.protocol === 'rts' && !device.state.motion;
  if (command.command === 'stop' && isIdleRtsCover) return 'rts-idle';
  if (!device.doorContactId || !canLowerCover(command, device)) return null;

  const contact = devicesById.get(device.doorContactId);
  if (!contact?.reachable || contact.state.open === undefined) return 'door-unknown';
  return contact.state.open ? 'door-open' : null;
}
