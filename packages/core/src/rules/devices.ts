import { KINDS_BY_COMMAND, type CommandName, type DeviceCommand } from '../model/command.ts';
import type { DeviceKind, DeviceState, DeviceTraits, Protocol } from '../model/device.ts';

interface DeviceType {
  protocol: Protocol;
  kind: DeviceKind;
  traits: DeviceTraits;
}

export function supportsCommand(device: DeviceType, command: CommandName): boolean {
  if (!KINDS_BY_COMMAND[command].includes(device.kind)) return false;
  if (command === 'favourite') return device.protocol === 'rts';
  if (command === 'set-position') return device.traits.positionable === true;
  return true;
}

export function listSupportedCommands(device: DeviceType): CommandName[] {
  const commands = Object.keys(KINDS_BY_COMMAND) as CommandName[];
  return commands.filter((command) => supportsCommand(device, command));
}

export function isMetering({ kind, traits }: Omit<DeviceType, 'protocol'>): boolean {
  return kind === 'meter' || traits.metering === true;
}

export function isSwitchOff({ command, value }: DeviceCommand): boolean {
  return command === 'off' || (command === 'set-level' && value === 0);
}

export function isSwitchOn({ command, value }: DeviceCommand): boolean {
  return command === 'on' || (command === 'set-level' && value > 0);
}

export function isCoverCommand({ command }: DeviceCommand): boolean {
  return KINDS_BY_COMMAND[command].includes('cover');
}

/** A sleeping valve will take its pending setpoint, so rules treat that one as set. */
export function getTargetSetpointC({ pendingSetpoint, setpoint }: DeviceState): number | undefined {
  return pendingSetpoint ?? setpoint;
}

/** What a reversed cover's report means to the household. */
export function mirrorCoverState(state: DeviceState): DeviceState {
  const mirrored = { ...state };
  if (typeof state.position === 'number') mirrored.position = 100 - state.position;
  if (state.motion) mirrored.motion = state.motion === 'opening' ? 'closing' : 'opening';
  return mirrored;
}

/** What a reversed cover's motor must be told. */
export function mirrorCoverCommand(command: DeviceCommand): DeviceCommand {
  if (command.command === 'open') return { command: 'close' };
  if (command.command === 'close') return { command: 'open' };
  if (command.command === 'set-position') return { ...command, value: 100 - command.value };
  return command;
}

/** Undefined for Stop and Favourite, which name no position. */
export function getTargetPosition(command: DeviceCommand): number | undefined {
  if (command.command === 'open') return 100;
  if (command.command === 'close') return 0;
  return command.command === 'set-position' ? command.value : undefined;
}
