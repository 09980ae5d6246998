import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { listCommands } from '@home-energy/core/api/commands';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import { describe, expect, test } from 'vitest';
import { createTestClock } from '../../../../../test/support/test-clock.ts';
import { ApiError } from '../api-error.ts';
import {
  createCommandSender,
  MIN_POST_INTERVAL_MS,
  OUTCOME_CHECK_INTERVAL_MS,
  RETRY_DELAY_MS,
} from './command-sender.ts';
import { createCommandStore } from './command-store.ts';

const homeId = 'home';
const deviceId = 'lamp';
const LOST_REPLY = new ApiError({ code: 'unreachable', message: 'No reply' });

/** Each request stays open until the test resolves or rejects it. */
function createSender({ reloadDevices = async () => {} } = {}) {
  const clock = createTestClock();
  const commandStore = createCommandStore();
  const posts = [];
  const logReads = [];
  const failures = [];
  const callEndpoint = (endpoint, { body }) =>
    new Promise((resolve, reject) =>
      (endpoint === listCommands ? logReads : posts).push({ body, resolve, reject }),
    );
  const sender = createCommandSender({
    commandStore,
    clock,
    apiClient: { callEndpoint },
    createUuid: randomUUID,
    reloadDevices,
  });

  return {
    ...sender,
    posts,
    logReads,
    failures,
    getStatus: (id = deviceId) => commandStore.getLatest(id).status,
    /** Returns the command's outcome while it is `sent`. */
    async sendCommand(command, value?) {
      sender.sendCommand({
        homeId,
        deviceId,
        command: { command, value },
        onFailure: (result) => failures.push(result),
      });
      await yieldToEventLoop();
      return {
        deviceId,
        requestId: commandStore.getLatest(deviceId).requestId,
        status: 'sent',
        reason: null,
      };
    },
    announceOutcome: (outcome) => sender.handleLiveMessage({ type: 'command', outcome }),
    async advanceClock(durationMs) {
      await yieldToEventLoop();
      await clock.advanceBy(durationMs);
    },
  };
}

describe('rapid taps', () => {
  test('collapse to the latest intent', async () => {
    const { sendCommand, posts, advanceClock } = createSender();
    const first = await sendCommand('set-level', 10);
    for (const level of [20, 30, 40]) await sendCommand('set-level', level);

    posts[0].resolve(first);
    await advanceClock(MIN_POST_INTERVAL_MS);

    expect(posts.map(({ body }) => body.value)).toEqual([10, 40]);
  });

  test('do not hold back a Stop', async () => {
    const { sendCommand, posts } = createSender();
    await sendCommand('open');

    await sendCommand('stop');

    expect(posts.map(({ body }) => body.command)).toEqual(['open', 'stop']);
  });

  test('send no queued move after a Stop', async () => {
    const { sendCommand, posts, advanceClock } = createSender();
    const first = await sendCommand('open');
    await sendCommand('close');
    await sendCommand('stop');

    posts[0].resolve(first);
    await advanceClock(MIN_POST_INTERVAL_MS);

    expect(posts.map(({ body }) => body.command)).toEqual(['open', 'stop']);
  });
});

describe('a lost reply', () => {
  test('repeats the request with the same requestId', async () => {
    const { sendCommand, posts, advanceClock } = createSender();
    await sendCommand('on');

    posts[0].reject(LOST_REPLY);
    await advanceClock(RETRY_DELAY_MS);

    expect(posts[1].body).toEqual(posts[0].body);
  });

  test('does not repeat a superseded request', async () => {
    const { sendCommand, posts, advanceClock } = createSender();
    await sendCommand('on');
    await sendCommand('off');

    posts[0].reject(LOST_REPLY);
    await advanceClock(RETRY_DELAY_MS);

    expect(posts.map(({ body }) => body.command)).toEqual(['on', 'off']);
  });

  test('times out instead of repeating an expired request', async () => {
    const { sendCommand, posts, failures, advanceClock } = createSender();
    await sendCommand('open');
    await advanceClock(COMMAND_TIMEOUT_MS);

    posts[0].reject(LOST_REPLY);
    await advanceClock(RETRY_DELAY_MS);

    expect(posts).toHaveLength(1);
    expect(failures).toMatchObject([{ status: 'timeout' }]);
  });

  test('repeats only the unfinished targets of a group', async () => {
    const { sendGroupFavourite, announceOutcome, posts, advanceClock } = createSender();
    sendGroupFavourite(homeId, ['left', 'right']);
    const [leftTarget, rightTarget] = posts[0].body.targets;
    announceOutcome({ ...leftTarget, status: 'acked' });

    posts[0].reject(LOST_REPLY);
    await advanceClock(RETRY_DELAY_MS);

    expect(posts[1].body.targets).toEqual([rightTarget]);
  });
});

describe('outcomes', () => {
  test('a refused request fails with the error of the server', async () => {
    const { sendCommand, posts, failures, advanceClock } = createSender();
    await sendCommand('on');

    posts[0].reject(new ApiError({ code: 'hub-unreachable', message: 'Offline' }));
    await advanceClock(0);

    expect(failures).toMatchObject([
      { status: 'failed', requestFailure: { code: 'hub-unreachable' } },
    ]);
  });

  test('an ack that overtakes the reply stays', async () => {
    const { sendCommand, announceOutcome, posts, advanceClock, getStatus } = createSender();
    const outcome = await sendCommand('on');

    announceOutcome({ ...outcome, status: 'acked' });
    posts[0].resolve(outcome);
    await advanceClock(0);

    expect(getStatus()).toBe('acked');
  });

  test('the timeout of an earlier command leaves the latest one pending', async () => {
    const { sendCommand, announceOutcome, failures, getStatus } = createSender();
    const first = await sendCommand('set-level', 40);
    await sendCommand('set-level', 70);

    announceOutcome({ ...first, status: 'timeout' });

    expect(getStatus()).toBe('sent');
    expect(failures).toEqual([]);
  });

  test('a refusal after the ack is reported once', async () => {
    const { sendCommand, announceOutcome, failures } = createSender();
    const outcome = await sendCommand('close');
    const refusal = { ...outcome, status: 'failed', reason: 'obstacle' };

    [{ ...outcome, status: 'acked' }, refusal, refusal].forEach(announceOutcome);

    expect(failures).toEqual([refusal]);
  });

  test('an outcome missed during a socket break is read from the log', async () => {
    const { sendCommand, handleLiveMessage, logReads, advanceClock, getStatus } = createSender();
    const outcome = await sendCommand('on');

    handleLiveMessage({ type: 'subscribed', homeId });
    logReads[0].resolve([{ ...outcome, status: 'acked' }]);
    await advanceClock(0);

    expect(getStatus()).toBe('acked');
  });

  test('a recovered ack waits for the device list that holds its state', async () => {
    const reloadDevices = () => new Promise(() => {});
    const { sendCommand, handleLiveMessage, logReads, advanceClock, getStatus } = createSender({
      reloadDevices,
    });
    const outcome = await sendCommand('on');

    handleLiveMessage({ type: 'subscribed', homeId });
    logReads[0].resolve([{ ...outcome, status: 'acked' }]);
    await advanceClock(0);

    expect(getStatus()).toBe('sent');
  });

  test('a command times out when neither the socket nor the log answers', async () => {
    const { sendCommand, logReads, advanceClock, getStatus } = createSender();
    await sendCommand('on');

    const check = advanceClock(OUTCOME_CHECK_INTERVAL_MS);
    await expect.poll(() => logReads).toHaveLength(1);
    logReads[0].reject(LOST_REPLY);
    await check;

    expect(getStatus()).toBe('timeout');
  });

  test('a command stays pending while the server still has it queued', async () => {
    const { sendCommand, logReads, advanceClock, getStatus } = createSender();
    const outcome = await sendCommand('favourite');

    const check = advanceClock(OUTCOME_CHECK_INTERVAL_MS);
    await expect.poll(() => logReads).toHaveLength(1);
    logReads[0].resolve([outcome]);
    await check;

    expect(getStatus()).toBe('sent');
  });
});
