import type { Device } from '@home-energy/core/api/devices';
import type { DeviceState } from '@home-energy/core/model/device';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../../ui/index.ts';

const LOW_BATTERY_PCT = 15;

/** A falsy phrase is left out. */
type Phrase = string | false | undefined;

export function joinPhrases(phrases: Phrase[]): string {
  return phrases.filter(Boolean).join(' · ');
}

export function describePosition(
  position: DeviceState['position'],
  t: TFunction,
  format: Formatters,
) {
  if (typeof position !== 'number') return t('devices.state.positionUnknown');
  if (position === 0) return t('devices.state.closed');
  if (position === 100) return t('devices.state.open');
  return t('devices.state.partlyOpen', { percent: format.formatPercent(position) });
}

export function describeSwitch({ on, level }: DeviceState, t: TFunction, format: Formatters) {
  if (on === undefined) return t('devices.state.unknown');
  if (!on) return t('devices.state.off');
  return joinPhrases([t('devices.state.on'), level !== undefined && format.formatPercent(level)]);
}

function describeCover(
  { motion, position, estimated }: DeviceState,
  t: TFunction,
  format: Formatters,
) {
  return joinPhrases([
    motion ? t(`devices.state.${motion}`) : describePosition(position, t, format),
    motion && typeof position === 'number' && format.formatPercent(position),
    estimated && typeof position === 'number' && t('devices.state.estimated'),
  ]);
}

function describeThermostat(state: DeviceState, t: TFunction, { formatTemperature }: Formatters) {
  const { pendingSetpoint, tempC } = state;
  const setpoint = pendingSetpoint ?? state.setpoint;
  return joinPhrases([
    setpoint !== undefined && t('devices.state.setTo', { value: formatTemperature(setpoint) }),
    pendingSetpoint !== undefined
      ? t('devices.state.waiting')
      : tempC !== undefined && t('devices.state.inRoom', { value: formatTemperature(tempC) }),
  ]);
}

interface SensorReading {
  label: string;
  value: string;
  /** Replaces `value` where it appears without `label`. */
  phrase?: string;
}

export function listSensorReadings(
  state: DeviceState,
  t: TFunction,
  format: Formatters,
): SensorReading[] {
  const { alarm, open, occupied, tempC, humidityPct } = state;
  const readings = [
    alarm !== undefined && {
      label: t('devices.readings.alarm'),
      value: t(alarm ? 'devices.state.alarm' : 'devices.state.noAlarm'),
    },
    open !== undefined && {
      label: t('devices.readings.contact'),
      value: t(open ? 'devices.state.open' : 'devices.state.closed'),
    },
    occupied !== undefined && {
      label: t('devices.readings.presence'),
      value: t(occupied ? 'devices.state.motion' : 'devices.state.noMotion'),
    },
    tempC !== undefined && {
      label: t('devices.readings.temperature'),
      value: format.formatTemperature(tempC),
    },
    humidityPct !== undefined && {
      label: t('devices.readings.humidity'),
      value: format.formatPercent(humidityPct),
      phrase: t('devices.state.humidity', { value: format.formatPercent(humidityPct) }),
    },
  ];
  return readings.filter((reading) => reading !== false);
}

function describeKindState({ kind, state, meterRole }: Device, t: TFunction, format: Formatters) {
  switch (kind) {
    case 'switch':
    case 'dimmer':
      return describeSwitch(state, t, format);
    case 'cover':
      return describeCover(state, t, format);
    case 'thermostat':
      return describeThermostat(state, t, format);
    case 'meter':
      return t(`devices.meterRoles.${meterRole ?? 'unset'}`);
    case 'sensor':
      return joinPhrases(
        listSensorReadings(state, t, format).map(({ phrase, value }) => phrase ?? value),
      );
  }
}

export function hasLowBattery({ batteryPct }: DeviceState): boolean {
  return batteryPct !== undefined && batteryPct <= LOW_BATTERY_PCT;
}

/** One line: "Closing · 60% · estimated". */
export function describeState(device: Device, t: TFunction, format: Formatters): string {
  if (!device.reachable) return t('devices.state.unreachable');
  return joinPhrases([
    describeKindState(device, t, format) || t('devices.state.unknown'),
    hasLowBattery(device.state) && t('devices.state.lowBattery'),
  ]);
}
