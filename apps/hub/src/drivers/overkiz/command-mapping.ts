import type { DeviceCommand } from '@home-energy/core/model/command';
import type { DeviceState } from '@home-energy/core/model/device';
import { hasCommand, isAwning, isRts } from './device-mapping.ts';
import { isFollowingProgram } from './device-states.ts';
import type { OverkizCommand, OverkizDevice } from './messages.ts';

/** Without it, an RTS movement blocks the device's later commands, Stop included, for 30 s. */
const RTS_DURATION_SECONDS = 0;

interface Candidates {
  /** In order of preference. */
  names: string[];
  parameters?: OverkizCommand['parameters'];
}

function listSetpointCandidates(device: OverkizDevice, setpointC: number): Candidates {
  if (hasCommand(device, 'setDerogation')) {
    return { names: ['setDerogation'], parameters: [setpointC, 'further_notice'] };
  }
  const names = isFollowingProgram(device)
    ? ['setDerogatedTargetTemperature', 'setTargetTemperature']
    : ['setTargetTemperature'];
  return { names, parameters: [setpointC] };
}

function listCandidates(device: OverkizDevice, { command, value }: DeviceCommand): Candidates {
  switch (command) {
    // An awning's own `close` rolls it out.
    case 'open':
      return { names: isAwning(device) ? ['deploy', 'down'] : ['open', 'up'] };
    case 'close':
      return { names: isAwning(device) ? ['undeploy', 'up'] : ['close', 'down'] };
    case 'set-position':
      return isAwning(device)
        ? { names: ['setDeployment'], parameters: [value] }
        : { names: ['setClosure'], parameters: [100 - value] };
    case 'favourite':
      return { names: ['my'] };
    case 'set-level':
      return { names: ['setIntensity'], parameters: [value] };
    case 'set-setpoint':
      return listSetpointCandidates(device, value);
    default:
      return { names: [command] };
  }
}

/** Returns nothing if the device declares no suitable command. */
export function mapCommand(
  device: OverkizDevice,
  command: DeviceCommand,
): OverkizCommand | undefined {
  const { names, parameters } = listCandidates(device, command);
  const name = names.find((candidate) => hasCommand(device, candidate));
  if (!name) return undefined;
  const takesDuration = isRts(device) && device.definition.commands.get(name)?.acceptsParameter;
  return { name, parameters: parameters ?? (takesDuration ? [RTS_DURATION_SECONDS] : []) };
}

export type CommandProgress = 'none' | 'started' | 'done';

function getTravelProgress({ position, motion }: DeviceState, target: number): CommandProgress {
  if (position === target) return 'done';
  if (typeof position !== 'number') return 'none';
  return motion === (target > position ? 'opening' : 'closing') ? 'started' : 'none';
}

/** How far `state` shows the command to have been carried out. */
export function getCommandProgress(
  state: DeviceState,
  { command, value }: DeviceCommand,
): CommandProgress {
  switch (command) {
    case 'open':
      return getTravelProgress(state, 100);
    case 'close':
      return getTravelProgress(state, 0);
    case 'set-position':
      return getTravelProgress(state, value);
    case 'favourite':
      return state.motion ? 'started' : 'none';
    case 'stop':
      return state.motion ? 'none' : 'done';
    case 'set-level':
      return state.level === value ? 'done' : 'none';
    case 'set-setpoint':
      return state.setpoint === value ? 'done' : 'none';
    default:
      return state.on === (command === 'on') ? 'done' : 'none';
  }
}
