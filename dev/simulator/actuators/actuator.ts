import type { Clock } from '@home-energy/core/clock';
import type { DeviceCommand } from '@home-energy/core/model/command';
import type { DeviceState } from '@home-energy/core/model/device';
import type { CommandContext } from '@home-energy/hub/drivers/driver';

export const REFUSALS = ['rain', 'wind', 'obstacle', 'locked'] as const;
export type Refusal = (typeof REFUSALS)[number];

export interface DeviceFaults {
  isUnplugged: boolean;
  refusal: Refusal | null;
}

export interface ActuatorContext {
  clock: Clock;
  initialState: DeviceState;
  faults: Readonly<DeviceFaults>;
  onChange(): void;
}

/** How one kind of device holds its state and reacts to commands. */
export interface Actuator {
  getState(): DeviceState;
  /** What the gateway assumes, where the radio is one-way. */
  getEstimatedState?(): DeviceState;
  setState(changes: DeviceState): void;
  executeCommand(command: DeviceCommand, context: CommandContext): void;
  storeFavourite?(position: number): void;
}
