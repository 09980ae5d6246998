import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import type {
  Condition,
  DeviceCondition,
  PowerCondition,
  StateField,
  Trigger,
} from '@home-energy/core/model/automation';
import { ALL_WEEKDAYS, type SunSchedule } from '@home-energy/core/model/schedule';
import { describeDays } from '../../automate/parts/describe-schedule.ts';
import type { PhraseContext } from '../../automate/parts/phrase-context.ts';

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

function describeReading(
  reading: DeviceCondition | PowerCondition,
  aspect: Aspect,
  context: PhraseContext,
): string {
  if (reading.type === 'device') return describeDeviceState(reading, aspect, context);

  const { t, format, getDeviceName } = context;
  const device = t('sentence.name', { name: getDeviceName(reading.deviceId) });
  return t(`sentence.${aspect}.${reading.comparison}`, {
    quantity: t(`sentence.quantities.${reading.quantity}`, { device }),
    threshold: format.formatPower(reading.thresholdW),
  });
}

function describeSunEvent(
  { event, offsetMin, notBefore, notAfter }: SunSchedule,
  { t, format }: PhraseContext,
): string {
  const direction = offsetMin < 0 ? 'before' : 'after';
  const duration = format.formatDuration(Math.abs(offsetMin) * MINUTE_MS);
  const clause = t(`sentence.${event}.${offsetMin === 0 ? 'at' : direction}`, { duration });
  const limits = [
    notBefore && t('sentence.notBefore', { time: format.formatLocalTime(notBefore) }),
    notAfter && t('sentence.notAfter', { time: format.formatLocalTime(notAfter) }),
  ].filter(Boolean);
  return limits.length > 0 ? `${clause} (${limits.join(', ')})` : clause;
}

function appendDays(clause: string, days: readonly number[], context: PhraseContext): string {
  return days.length === ALL_WEEKDAYS.length ? clause : `${clause} ${describeDays(days, context)}`;
}

/** The words that follow "When". */
export function describeTrigger(trigger: Trigger, context: PhraseContext): string {
  const { t, format } = context;
  if (trigger.type === 'time') {
    const clause = t('sentence.time', { time: format.formatLocalTime(trigger.time) });
    return appendDays(clause, trigger.days, context);
  }
  if (trigger.type === 'sun')
    return appendDays(describeSunEvent(trigger, context), trigger.days, context);
  if (trigger.holdSec === 0) return describeReading(trigger, 'change', context);
  return t('sentence.held', {
    state: describeReading(trigger, 'state', context),
    duration: format.formatDuration(trigger.holdSec * SECOND_MS),
  });
}

/** The words that follow "if". */
export function describeCondition(condition: Condition, context: PhraseContext): string {
  const { t, format } = context;
  switch (condition.type) {
    case 'time-window': {
      const [start, end] = [condition.start, condition.end].map(format.formatLocalTime);
      return appendDays(t('sentence.timeWindow', { start, end }), condition.days, context);
    }
    case 'weekday':
      return t('sentence.weekday', { days: describeDays(condition.days, context) });
    case 'sun':
      return t(condition.isUp ? 'sentence.sunUp' : 'sentence.sunDown');
    case 'device':
    case 'power':
      return describeReading(condition, 'state', context);
    case 'tariff-band':
      return t(`sentence.bands.${condition.band}`);
    case 'away':
      return t(condition.isAway ? 'sentence.away' : 'sentence.notAway');
  }
}
