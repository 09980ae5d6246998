import { describe, expect, it } from 'vitest';
import { findInterlockReason } from './interlocks.ts';

describe('a keep-on switch', () => {
  it.each([
    ['off', 'keep-on'],
    ['on', null],
  ])('answers %s with the hold %s', (command, expected) => {
    const freezer = { protocol: 'zigbee', state: { on: true }, keepOn: true };

    expect(findInterlockReason({ command }, freezer, new Map())).toBe(expected);
  });
});

describe('a cover with a door contact', () => {
  const shutter = { protocol: 'io', state: { position: 50 }, doorContactId: 'door' };
  const openDoor = { reachable: true, state: { open: true } };

  it.each([
    ['closed', { reachable: true, state: { open: false } }, null],
    ['open', openDoor, 'door-open'],
    ['unreachable', { reachable: false, state: { open: false } }, 'door-unknown'],
    ['silent', { reachable: true, state: {} }, 'door-unknown'],
    ['deleted', undefined, 'door-unknown'],
  ])('closes only if the door is known to be closed: %s', (_label, contact, expected) => {
    const devicesById = new Map([['door', contact]]);

    expect(findInterlockReason({ command: 'close' }, shutter, devicesById)).toBe(expected);
  });

  it.each([
    [{ command: 'open' }, {}, null],
    [{ command: 'set-position', value: 80 }, {}, null],
    [{ command: 'set-position', value: 20 }, {}, 'door-open'],
    [{ command: 'set-position', value: 80 }, { state: { position: null } }, 'door-open'],
    [
      { command: 'set-position', value: 80 },
      { state: { position: 50, estimated: true } },
      'door-open',
    ],
    [{ command: 'favourite' }, { favouritePosition: null }, 'door-open'],
    [{ command: 'favourite' }, { favouritePosition: 70 }, null],
  ])('with the door open answers %j on %j with the hold %s', (command, overrides, expected) => {
    const devicesById = new Map([['door', openDoor]]);

    expect(findInterlockReason(command, { ...shutter, ...overrides }, devicesById)).toBe(expected);
  });
});

describe('an RTS cover', () => {
  it.each([
    [{}, 'rts-idle'],
    [{ motion: 'closing' }, null],
  ])('in the state %j answers Stop with the hold %s', (state, expected) => {
    expect(findInterlockReason({ command: 'stop' }, { protocol: 'rts', state }, new Map())).toBe(
      expected,
    );
  });
});
