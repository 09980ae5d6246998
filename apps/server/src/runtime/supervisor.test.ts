import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createSupervisor } from './supervisor.ts';

const failure = new Error('Failure');

function throwFailure() {
  throw failure;
}

test.each([
  ['throws', throwFailure],
  ['rejects', () => Promise.reject(failure)],
])('work that %s is logged, and its promise resolves', async (_outcome, work) => {
  const log = { error: vi.fn() };

  await createSupervisor(log).runInBackground('sample', work);

  expect(log.error.mock.calls).toEqual([[{ err: failure }, 'Background work "sample" failed']]);
});

test('stop waits for work in progress', async () => {
  const supervisor = createSupervisor({});
  const finishWork = vi.fn();
  void supervisor.runInBackground('sample', () => setImmediate().then(finishWork));

  await supervisor.stop();

  expect(finishWork).toHaveBeenCalled();
});
