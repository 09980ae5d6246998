import type { DeviceState } from '@home-energy/core/model/device';
import { omitUnknownFields } from '../shared/device-report.ts';
import { readBoolean, readNumber, type Feature, type Values } from './exposes.ts';

const MAX_BRIGHTNESS = 254;

/** The features behind a device's state and commands. */
export interface ChannelFeatures {
  onOff?: Feature;
  brightness?: Feature;
  /** Takes OPEN, CLOSE and STOP. It is never read, because it often contradicts the position. */
  movement?: Feature;
  position?: Feature;
  setpoint?: Feature;
  temperature?: Feature;
  humidity?: Feature;
  contact?: Feature;
  occupancy?: Feature;
  alarm?: Feature;
  battery?: Feature;
}

export function toBrightness(level: number): number {
  return Math.round((level * MAX_BRIGHTNESS) / 100);
}

function toPercent(value: number | undefined): number | undefined {
  if (value === undefined) return undefined;
  const percent = Math.round(value);
  return value >= 0 && percent <= 100 ? percent : undefined;
}

/** A lit lamp never rounds to 0. */
function toLevel(brightness: number | undefined): number | undefined {
  if (brightness === undefined) return undefined;
  const level = (brightness * 100) / MAX_BRIGHTNESS;
  return toPercent(brightness > 0 ? Math.max(1, level) : level);
}

/** Null is unknown. Until the first report it is left out, so that the server keeps its own. */
function readPosition({ movement, position }: ChannelFeatures, values: Values) {
  if (!movement || (position && !(position.property in values))) return undefined;
  return toPercent(readNumber(values, position)) ?? null;
}

/** A missing or impossible value is left out. */
export function readChannelState(features: ChannelFeatures, values: Values): DeviceState {
  return omitUnknownFields({
    on: readBoolean(values, features.onOff),
    level: toLevel(readNumber(values, features.brightness)),
    position: readPosition(features, values),
    setpoint: readNumber(values, features.setpoint),
    tempC: readNumber(values, features.temperature),
    humidityPct: readNumber(values, features.humidity),
    // A contact's `value_on` is false, which means open.
    open: readBoolean(values, features.contact),
    occupied: readBoolean(values, features.occupancy),
    alarm: readBoolean(values, features.alarm),
    batteryPct: toPercent(readNumber(values, features.battery)),
  });
}
