import { SECOND_MS } from '@home-energy/core/durations';
import type {
  DeviceCondition,
  PowerCondition,
  StateField,
} from '@home-energy/core/model/automation';
import type { PhraseContext } from '../../automate/parts/phrase-context.ts';

type Reading = DeviceCondition | PowerCondition;

/** A trigger reads as a change ("turns on"), and a condition as a state ("is on"). */
type Aspect = 'change' | 'state';

export function isTemperatureField(field: StateField): boolean {
  return field === 'tempC' || field === 'setpoint';
}

function describeDeviceState(
  { deviceId, state }: DeviceCondition,
  aspect: Aspect,
  { t, format, getDeviceName }: PhraseContext,
): string {
  const device = t('sentence.name', { name: getDeviceName(deviceId) });
  if ('equals' in state) return t(`sentence.${aspect}.${state.field}.${state.equals}`, { device });

  const formatValue = isTemperatureField(state.field)
    ? format.formatTemperature
    : format.formatPercent;
  return t(`sentence.${aspect}.${state.comparison}`, {
    quantity: t(`sentence.quantities.${state.field}`, { device }),
    threshold: formatValue(state.threshold, 1),
  });
}

export function describeReading(reading: Reading, aspect: Aspect, context: PhraseContext): string {
  if (reading.type === 'device') return describeDeviceState(reading, aspect, context);

  const { t, format, getDeviceName } = context;
  const device = t('sentence.name', { name: getDeviceName(reading.deviceId) });
  return t(`sentence.${aspect}.${reading.comparison}`, {
    quantity: t(`sentence.quantities.${reading.quantity}`, { device }),
    threshold: format.formatPower(reading.thresholdW),
  });
}

/** With a hold time, the trigger reads as a state that has lasted. */
export function describeStateTrigger(
  trigger: Reading & { holdSec: number },
  context: PhraseContext,
): string {
  if (trigger.holdSec === 0) return describeReading(trigger, 'change', context);
  return context.t('sentence.held', {
    state: describeReading(trigger, 'state', context),
    duration: context.format.formatDuration(trigger.holdSec * SECOND_MS),
  });
}
