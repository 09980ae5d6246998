import { MINUTE_MS } from '@home-energy/core/durations';
import type { Actuator, ActuatorContext } from './actuator.ts';

export const VALVE_WAKE_DELAY_MS = 4 * MINUTE_MS;

/** A battery radiator valve. A new setpoint stays pending until the valve wakes. */
export function createSleepingValve(context: ActuatorContext): Actuator {
  const { clock, faults, onChange } = context;
  let state = context.initialState;

  function applyPendingSetpoint() {
    if (faults.isUnplugged) {
      clock.setTimer(VALVE_WAKE_DELAY_MS, applyPendingSetpoint);
      return;
    }
    const { pendingSetpoint, ...confirmedState } = state;
    state = { ...confirmedState, setpoint: pendingSetpoint };
    onChange();
  }

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      onChange();
    },
    executeCommand(command) {
      if (command.command !== 'set-setpoint') {
        throw new Error(`Command "${command.command}" does not apply to a valve`);
      }
      const isWakeScheduled = state.pendingSetpoint !== undefined;
      if (!isWakeScheduled) clock.setTimer(VALVE_WAKE_DELAY_MS, applyPendingSetpoint);
      state = { ...state, pendingSetpoint: command.value };
      onChange();
    },
  };
}
