import { describe, expect, it } from 'vitest';
import { isEffectComplete, listLoopMembers } from './causes.ts';

describe('isEffectComplete', () => {
  const closing = { position: 60, motion: 'closing' };

  it.each([
    ['an ack that still has the old state', { command: 'on' }, {}, { on: false }, false],
    ['a switch that has switched', { command: 'on' }, {}, { on: true }, true],
    [
      'a dimmer that is still fading',
      { command: 'set-level', value: 40 },
      {},
      { on: true, level: 70 },
      false,
    ],
    [
      'a valve that is asleep',
      { command: 'set-setpoint', value: 20 },
      {},
      { setpoint: 17, pendingSetpoint: 20 },
      false,
    ],
    ['a cover that has not started', { command: 'close' }, {}, { position: 100 }, false],
    ['a cover that travels', { command: 'close' }, closing, { ...closing, position: 30 }, false],
    ['a cover that stopped short', { command: 'close' }, closing, { position: 50 }, true],
    ['a cover that reports only its arrival', { command: 'close' }, {}, { position: 0 }, true],
  ])('judges %s', (_label, command, previous, current, expected) => {
    expect(isEffectComplete(command, previous, current)).toBe(expected);
  });
});

describe('listLoopMembers', () => {
  it.each([
    ['D', []],
    ['C', ['C']],
    ['B', ['B', 'C']],
  ])('after A, B and C finds for %s the loop %j', (automationId, expected) => {
    expect(listLoopMembers(['A', 'B', 'C'], automationId)).toEqual(expected);
  });
});
