import { expect, test } from 'vitest';
import { applyCurrentStates } from './action-lists.ts';

const lamp = { id: 'lamp', kind: 'dimmer', state: { on: true, level: 40 }, traits: {} };

test('a current state replaces only the first action of its device, and keeps the delay', () => {
  const switchOff = { deviceId: 'lamp', command: 'off', delaySec: 900 };
  const actions = [{ deviceId: 'lamp', command: 'on', delaySec: 5 }, switchOff];

  expect(applyCurrentStates(actions, [lamp])).toEqual([
    { deviceId: 'lamp', command: 'set-level', value: 40, delaySec: 5 },
    switchOff,
  ]);
});

test('a device in an unknown state adds no action', () => {
  const shutter = { id: 'shutter', kind: 'cover', state: { position: null }, traits: {} };

  expect(applyCurrentStates([], [shutter])).toEqual([]);
});
