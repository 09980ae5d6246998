import { expect, test } from 'vitest';
import { getExpectedState, overlayCommand } from './expected-state.ts';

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

test.each([
  { listVersion: 1, expectedLevel: 40 },
  { listVersion: 3, expectedLevel: 10 },
])(
  'the newer of an ack at version 2 and a list at version $listVersion wins',
  ({ listVersion, expectedLevel }) => {
    const device = { state: { level: 10 }, statusVersion: listVersion };
    const latest = { status: 'acked', deviceStatus: { state: { level: 40 }, statusVersion: 2 } };

    expect(overlayCommand(device, latest).state.level).toBe(expectedLevel);
  },
);
