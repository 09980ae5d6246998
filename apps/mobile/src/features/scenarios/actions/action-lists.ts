import type { Device } from '@home-energy/core/api/devices';
import type { Action } from '@home-energy/core/model/action';
import { createCurrentStateAction } from '@home-energy/core/rules/automations/templates';

export function moveAction(
  actions: readonly Action[],
  fromIndex: number,
  toIndex: number,
): Action[] {
  const movedActions = [...actions];
  movedActions.splice(toIndex, 0, ...movedActions.splice(fromIndex, 1));
  return movedActions;
}

/** Updates the first action of each device to its current state, or appends one if it has none. */
export function applyCurrentStates(
  actions: readonly Action[],
  devices: readonly Device[],
): Action[] {
  const updatedActions = [...actions];
  for (const action of devices.flatMap((device) => createCurrentStateAction(device) ?? [])) {
    const index = actions.findIndex(({ deviceId }) => deviceId === action.deviceId);
    const existingAction = actions[index];
    if (existingAction) updatedActions[index] = { ...action, delaySec: existingAction.delaySec };
    else updatedActions.push(action);
  }
  return updatedActions;
}
