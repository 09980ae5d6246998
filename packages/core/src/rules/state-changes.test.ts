import { expect, it } from 'vitest';
import { SECOND_MS } from '../durations.ts';
import { COMMAND_TIMEOUT_MS } from '../model/command.ts';
import { canExplainChange, findEquivalentCommand } from './state-changes.ts';

/** From text such as `set-level 40`. */
function parseCommand(text: string) {
  const [command, value] = text.split(' ');
  return { command, value: value && Number(value) };
}

it.each([
  [{ on: false, level: 0 }, { on: true, level: 80 }, 'on'],
  [{ on: true, level: 80 }, { on: true, level: 40 }, 'set-level 40'],
  [{ position: 100 }, { position: 0 }, 'close'],
  [{ position: 0 }, { position: 100 }, 'open'],
  [{ position: 0 }, { position: 30 }, 'set-position 30'],
  [{ setpoint: 17, pendingSetpoint: 20 }, { setpoint: 22 }, 'set-setpoint 22'],
])('%j to %j is "%s"', (previous, current, expected) => {
  expect(findEquivalentCommand(previous, current)).toEqual(parseCommand(expected));
});

it.each([
  [{}, { on: true }],
  [{ position: null }, { position: 0 }],
  [{ position: 40 }, { position: null }],
  [{ tempC: 19 }, { tempC: 20 }],
  [{ setpoint: 17, pendingSetpoint: 20 }, { setpoint: 20 }],
  [{ setpoint: 17, pendingSetpoint: 20 }, { setpoint: 17 }],
])('%j to %j is no change', (previous, current) => {
  expect(findEquivalentCommand(previous, current)).toBeNull();
});

it.each([
  ['on', 'on', 5, true],
  ['on', 'on', 60, false],
  ['on', 'on', -5, false],
  ['on', 'off', 1, false],
  ['off', 'on', 1, false],
  ['off', 'set-level 20', 1, true],
  ['set-level 40', 'set-level 39', 2, true],
  ['close', 'set-position 50', 1, true],
  ['close', 'set-position 2', 40, true],
  ['close', 'set-position 30', 40, true],
  ['close', 'set-position 80', 40, false],
  ['set-position 40', 'close', 40, false],
  ['close', 'open', 40, false],
  ['stop', 'open', 40, false],
  ['set-setpoint 20', 'set-setpoint 20', 600, true],
  ['set-setpoint 20', 'set-setpoint 21', 600, false],
])('"%s" explains "%s" %i s later: %s', (command, change, delaySec, expected) => {
  const sent = { command: parseCommand(command), sentAtMs: 0, expiresAtMs: COMMAND_TIMEOUT_MS };
  const reportedChange = {
    command: parseCommand(change),
    startState: { position: 60 },
    startMs: delaySec * SECOND_MS,
  };

  expect(canExplainChange(sent, reportedChange)).toBe(expected);
});
