import { describe, expect, it } from 'vitest';
import { createCurrentStateAction } from './templates.ts';

describe('createCurrentStateAction', () => {
  it.each([
    ['switch', { on: true }, { command: 'on' }],
    ['dimmer', { on: true, level: 40 }, { command: 'set-level', value: 40 }],
    ['dimmer', { on: false, level: 40 }, { command: 'off' }],
    ['cover', { position: 0 }, { command: 'close' }],
    ['cover', { position: 35 }, { command: 'set-position', value: 35 }],
    [
      'thermostat',
      { setpoint: 17, pendingSetpoint: 20.5 },
      { command: 'set-setpoint', value: 20.5 },
    ],
  ])('restores a %s in the state %j', (kind, state, expected) => {
    const device = { id: 'device', kind, state, traits: { positionable: true } };

    expect(createCurrentStateAction(device)).toEqual({
      deviceId: 'device',
      delaySec: 0,
      ...expected,
    });
  });

  it.each([
    ['switch', {}],
    ['cover', { position: null }],
    ['sensor', { open: true }],
  ])('has no action for a %s in the state %j', (kind, state) => {
    expect(createCurrentStateAction({ id: 'device', kind, state, traits: {} })).toBeNull();
  });
});
