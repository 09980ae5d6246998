import { expect, test } from 'vitest';
import { getExpectedState } from './expected-state.ts';

test.each([
  [{ on: false, level: 60 }, 'on', null, { on: true, level: 60 }],
  [{ on: false, level: 60 }, 'set-level', 40, { on: true, level: 40 }],
  [{ on: true, level: 60 }, 'set-level', 0, { on: false, level: 60 }],
  [{ setpoint: 17, pendingSetpoint: 19 }, 'set-setpoint', 20, { setpoint: 20 }],
  [{ position: 50 }, 'set-position', 20, { position: 50, motion: 'closing' }],
  [{ position: 10 }, 'favourite', null, { position: 10, motion: 'opening' }],
  [{ position: 100 }, 'open', null, { position: 100 }],
  [{ position: null }, 'close', null, { position: null, motion: 'closing' }],
  [{ position: null }, 'set-position', 20, { position: null }],
  [{ position: 50, motion: 'opening' }, 'stop', null, { position: 50 }],
])('from %o, %s %s is expected to give %o', (state, command, value, expectedState) => {
  expect(getExpectedState({ state, favouritePosition: 30 }, { command, value })).toEqual(
    expectedState,
  );
});
