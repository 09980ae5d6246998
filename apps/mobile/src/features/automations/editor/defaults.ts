import {
  DEFAULT_MARGIN_PCT,
  type Condition,
  type DeviceCondition,
  type PowerCondition,
  type StateField,
  type StatePredicate,
  type Trigger,
} from '@home-energy/core/model/automation';
import { ALL_WEEKDAYS } from '@home-energy/core/model/schedule';
import type { TriggerKind } from '../trigger-kinds.ts';

export const DEFAULT_PREDICATES: Record<StateField, StatePredicate> = {
  on: { field: 'on', equals: true },
  open: { field: 'open', equals: true },
  occupied: { field: 'occupied', equals: true },
  alarm: { field: 'alarm', equals: true },
  level: { field: 'level', comparison: 'above', threshold: 50 },
  position: { field: 'position', comparison: 'above', threshold: 50 },
  tempC: { field: 'tempC', comparison: 'above', threshold: 25 },
  setpoint: { field: 'setpoint', comparison: 'above', threshold: 21 },
  humidityPct: { field: 'humidityPct', comparison: 'above', threshold: 70 },
  batteryPct: { field: 'batteryPct', comparison: 'below', threshold: 15 },
};

const DEVICE_CONDITION: DeviceCondition = {
  type: 'device',
  deviceId: '',
  state: DEFAULT_PREDICATES.on,
};

const POWER_CONDITION: PowerCondition = {
  type: 'power',
  quantity: 'load',
  deviceId: null,
  comparison: 'above',
  thresholdW: 2000,
  unmeteredLoadW: 0,
};

const POWER_TRIGGER = { ...POWER_CONDITION, holdSec: 60, marginPct: DEFAULT_MARGIN_PCT };

export const DEFAULT_TRIGGERS: Record<TriggerKind, Trigger> = {
  time: { type: 'time', time: '07:00', days: ALL_WEEKDAYS },
  sun: {
    type: 'sun',
    event: 'sunset',
    offsetMin: 0,
    notBefore: null,
    notAfter: null,
    days: ALL_WEEKDAYS,
  },
  device: { ...DEVICE_CONDITION, holdSec: 0 },
  power: POWER_TRIGGER,
  solar: { ...POWER_TRIGGER, quantity: 'production' },
};

export const DEFAULT_CONDITIONS: Record<Condition['type'], Condition> = {
  'time-window': { type: 'time-window', start: '08:00', end: '22:00', days: ALL_WEEKDAYS },
  weekday: { type: 'weekday', days: [1, 2, 3, 4, 5] },
  sun: { type: 'sun', isUp: false },
  device: DEVICE_CONDITION,
  power: POWER_CONDITION,
  'tariff-band': { type: 'tariff-band', band: 'off-peak' },
  away: { type: 'away', isAway: false },
};
