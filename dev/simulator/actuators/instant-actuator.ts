import type { DeviceCommand } from '@home-energy/core/model/command';
import type { DeviceState } from '@home-energy/core/model/device';
import type { Actuator, ActuatorContext } from './actuator.ts';

function toStateChanges(command: DeviceCommand): DeviceState {
  switch (command.command) {
    case 'on':
      return { on: true };
    case 'off':
      return { on: false };
    case 'set-level':
      return command.value === 0 ? { on: false } : { on: true, level: command.value };
    case 'set-setpoint':
      return { setpoint: command.value };
    default:
      throw new Error(`Command "${command.command}" applies only to covers`);
  }
}

/** A switch, dimmer, mains thermostat, meter or sensor: its state changes without delay. */
export function createInstantActuator({ initialState, onChange }: ActuatorContext): Actuator {
  let state = initialState;

  function setState(changes: DeviceState) {
    state = { ...state, ...changes };
    onChange();
  }

  return {
    getState: () => state,
    setState,
    executeCommand: (command) => setState(toStateChanges(command)),
  };
}
