import { expect, test } from 'vitest';
import { createDeviceStatuses } from './device-statuses.ts';

const lamp = { id: 'lamp', name: 'Lamp', state: { on: false }, statusVersion: 4 };
const plug = { id: 'plug', name: 'Plug', state: { on: false }, statusVersion: 9 };

function applyStatuses(...statuses) {
  const deviceStatuses = createDeviceStatuses();
  statuses.forEach(deviceStatuses.record);
  return deviceStatuses.applyTo([lamp, plug]);
}

test('a newer status replaces the state of an older response', () => {
  const [patchedLamp] = applyStatuses({ id: 'lamp', state: { on: true }, statusVersion: 5 });
  expect(patchedLamp).toEqual({ ...lamp, state: { on: true }, statusVersion: 5 });
});

test('an older status leaves a newer response alone', () => {
  const [patchedLamp] = applyStatuses({ id: 'lamp', state: { on: true }, statusVersion: 3 });
  expect(patchedLamp).toBe(lamp);
});

test('the highest version wins when statuses arrive out of order', () => {
  const [patchedLamp] = applyStatuses(
    { id: 'lamp', state: { on: true }, statusVersion: 6 },
    { id: 'lamp', state: { on: false }, statusVersion: 5 },
  );
  expect(patchedLamp.state).toEqual({ on: true });
});

test('other devices keep their identity', () => {
  const [, patchedPlug] = applyStatuses({ id: 'lamp', state: { on: true }, statusVersion: 5 });
  expect(patchedPlug).toBe(plug);
});
