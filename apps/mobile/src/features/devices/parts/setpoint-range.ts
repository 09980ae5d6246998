import { SETPOINT_RANGE } from '@home-energy/core/model/command';
import type { DeviceTraits } from '@home-energy/core/model/device';
import { clampToRange } from '@home-energy/core/numbers';

export const DEFAULT_SETPOINT_C = 19;

/** The setpoints that both the device and the API accept. */
export function getSetpointRange({ setpointRange = SETPOINT_RANGE }: DeviceTraits) {
  const stepC = Math.ceil(setpointRange.stepC / SETPOINT_RANGE.stepC) * SETPOINT_RANGE.stepC;
  return {
    minC: Math.ceil(Math.max(setpointRange.minC, SETPOINT_RANGE.minC) / stepC) * stepC,
    maxC: Math.floor(Math.min(setpointRange.maxC, SETPOINT_RANGE.maxC) / stepC) * stepC,
    stepC,
  };
}

/** A setpoint chosen on the device itself may be off the step or outside the range. */
export function toValidSetpoint(tempC: number, traits: DeviceTraits): number {
  const { minC, maxC, stepC } = getSetpointRange(traits);
  return clampToRange(Math.round(tempC / stepC) * stepC, minC, maxC);
}
