import { RTS_COMMAND_SPACING_MS, type DeviceCommand } from '@home-energy/core/model/command';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyButton,
  createIdleTravel,
  estimateState,
  getStopDelayMs,
  planCommand,
} from './timed-travel.ts';

const INPUTS = { nowMs: 0, travelTimes: { closeSeconds: 20, openSeconds: 25 } };

const createMove = (value: number): DeviceCommand => ({ command: 'set-position', value });

function planTransmissions(startPosition: number | null, command: DeviceCommand) {
  const idleTravel = createIdleTravel(startPosition);
  const plan = planCommand(idleTravel, command, INPUTS);
  if (plan.type !== 'press') return plan;
  const travel = applyButton(idleTravel, plan.button, INPUTS);
  return {
    button: plan.button,
    stopAfterMs: plan.stopPosition && getStopDelayMs(travel, plan.stopPosition),
  };
}

describe('a cover that closes in 20 s and opens in 25 s', () => {
  it.each<[number | null, DeviceCommand, object]>([
    [100, createMove(50), { button: 'close', stopAfterMs: 10_000 }],
    [50, createMove(70), { button: 'open', stopAfterMs: 5000 }],
    [70, createMove(0), { button: 'close' }],
    [0, { command: 'close' }, { button: 'close' }],
    [0, createMove(0), { button: 'close' }],
    [50, createMove(50), { type: 'at-target' }],
    [50, createMove(49), { button: 'close', stopAfterMs: RTS_COMMAND_SPACING_MS }],
    [3, createMove(2), { button: 'close' }],
    [null, createMove(100), { button: 'open' }],
    [null, createMove(50), { type: 'refuse', reason: 'position-unknown' }],
  ])('at %s turns %j into %j', (startPosition, command, expected) => {
    expect(planTransmissions(startPosition, command)).toEqual(expected);
  });

  it('has a known position again only after a full travel', () => {
    const travel = applyButton(createIdleTravel(null), 'close', INPUTS);

    expect(estimateState(travel, 19_999)).toMatchObject({ position: null, motion: 'closing' });
    expect(estimateState(travel, 20_000)).toEqual({ position: 0, estimated: true });
  });

  it.each([
    ['favourite', 35, 35],
    ['favourite', undefined, null],
    ['stop', undefined, null],
  ] as const)(
    'when idle, takes %s with favourite position %s to %s',
    (button, favouritePosition, expected) => {
      const travel = applyButton(createIdleTravel(100), button, { ...INPUTS, favouritePosition });

      expect(estimateState(travel, 30_000).position).toBe(expected);
    },
  );

  it('is still moving whenever a timed Stop falls due', () => {
    const percent = fc.integer({ min: 0, max: 100 });
    fc.assert(
      fc.property(percent, percent, (startPosition, stopPosition) => {
        const button = stopPosition > startPosition ? 'open' : 'close';
        const travel = applyButton(createIdleTravel(startPosition), button, INPUTS);
        const delayMs = getStopDelayMs(travel, stopPosition);
        fc.pre(delayMs !== undefined);

        expect(estimateState(travel, delayMs)).toHaveProperty('motion');
      }),
    );
  });
});

it('refuses a partial position without travel times', () => {
  expect(planCommand(createIdleTravel(100), createMove(50), { nowMs: 0 })).toEqual({
    type: 'refuse',
    reason: 'unsupported',
  });
});
