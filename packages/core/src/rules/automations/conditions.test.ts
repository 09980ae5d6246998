import { describe, expect, it } from 'vitest';
import { findUnmetCondition } from './conditions.ts';

const TROMSO = { latitude: 69.65, longitude: 18.96 };
const AWAY_UNTIL_MORNING = {
  startDate: '2027-01-10',
  startTime: '08:00',
  returnDate: '2027-01-13',
  returnTime: '02:00',
  resumeBeforeMin: 180,
};

// Half past midnight on a Wednesday at home, and still Tuesday in UTC.
const BASE_CONTEXT = {
  nowMs: Date.parse('2027-01-12T23:30Z'),
  timezone: 'Europe/Paris',
  coordinates: { latitude: 45.76, longitude: 4.84 },
  away: null,
  tariffBand: null,
  devicesById: new Map(),
  power: null,
};

describe('findUnmetCondition', () => {
  const sunUp = { type: 'sun', isUp: true };
  const sunDown = { type: 'sun', isUp: false };
  const offPeak = { type: 'tariff-band', band: 'off-peak' };
  const lowLoad = { type: 'power', quantity: 'load', comparison: 'below', thresholdW: 500 };

  it.each([
    ['the weekday at home', { type: 'weekday', days: [3] }, {}],
    [
      'a window that began yesterday',
      { type: 'time-window', start: '22:00', end: '06:00', days: [2] },
      {},
    ],
    ['the sun down at night', sunDown, {}],
    ['the midnight sun', sunUp, { coordinates: TROMSO, nowMs: Date.parse('2027-06-21T22:45Z') }],
    ['the current tariff band', offPeak, { tariffBand: 'off-peak' }],
    ['a load below its threshold', lowLoad, { power: { loadW: 200 } }],
    ['Away until the return itself', { type: 'away', isAway: true }, { away: AWAY_UNTIL_MORNING }],
    ['being at home', { type: 'away', isAway: false }, {}],
  ])('accepts %s', (_label, condition, overrides) => {
    const rule = { conditions: [condition], actions: [] };

    expect(findUnmetCondition(rule, { ...BASE_CONTEXT, ...overrides })).toBeNull();
  });

  it.each([
    ['the weekday in UTC', { type: 'weekday', days: [2] }, {}],
    [
      'the sun up at noon in the polar night',
      sunUp,
      { coordinates: TROMSO, nowMs: Date.parse('2027-12-21T10:45Z') },
    ],
    ['the sun without coordinates', sunDown, { coordinates: null }],
    ['an unknown tariff band', offPeak, {}],
    ['an unknown load', lowLoad, {}],
    [
      'an unknown device',
      { type: 'device', deviceId: 'door', state: { field: 'open', equals: false } },
      {},
    ],
  ])('rejects %s', (_label, condition, overrides) => {
    const rule = { conditions: [{ type: 'away', isAway: false }, condition], actions: [] };

    expect(findUnmetCondition(rule, { ...BASE_CONTEXT, ...overrides })).toBe(condition);
  });
});
