import type { DeviceTraits } from '@home-energy/core/model/device';
import { Stepper, useFormat } from '../../../ui/index.ts';
import { getSetpointRange, toValidSetpoint } from './setpoint-range.ts';

interface SetpointStepperProps {
  label: string;
  value: number;
  onChange(setpointC: number): void;
  /** Narrows the range to that of one thermostat. */
  traits?: DeviceTraits;
}

export function SetpointStepper({ traits = {}, onChange, ...stepperProps }: SetpointStepperProps) {
  const { formatTemperature } = useFormat();
  const { minC, maxC, stepC } = getSetpointRange(traits);
  return (
    <Stepper
      {...stepperProps}
      min={minC}
      max={maxC}
      step={stepC}
      formatValue={formatTemperature}
      onChange={(setpointC) => onChange(toValidSetpoint(setpointC, traits))}
    />
  );
}
