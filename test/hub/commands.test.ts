import { appendFileSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import { describe, expect, it } from 'vitest';
import { connectHub, createHubHarness } from './hub-harness.ts';

const NEVER_SETTLED = new Promise(() => undefined);

describe('a command', () => {
  it('reports its effect in the ack alone', async () => {
    const { server, createCommand } = await connectHub();
    const command = createCommand();

    await server.send(command);

    expect(server.messages).toEqual([
      { type: 'ack', requestId: command.requestId, status: 'acked', state: { on: true } },
    ]);
  });

  it('is failed by a second ack when the device refuses it later', async () => {
    const { server, gateway, createCommand } = await connectHub();
    await server.send(createCommand());

    gateway.driver.executeCommand.mock.lastCall[2].reportRefusal('obstacle');

    expect(server.messages).toMatchObject([
      { status: 'acked' },
      { status: 'failed', reason: 'obstacle' },
    ]);
  });

  it.each([
    ['an unknown device', { address: 'other' }, 'device-unreachable'],
    ['another kind of device', { command: 'open' }, 'unsupported'],
  ])('for %s fails without reaching the driver', async (_target, overrides, reason) => {
    const { server, gateway, createCommand } = await connectHub();

    await server.send(createCommand(overrides));

    expect(server.messages).toMatchObject([{ status: 'failed', reason }]);
    expect(gateway.driver.executeCommand).not.toHaveBeenCalled();
  });

  it('fails when the driver throws', async () => {
    const { server, gateway, createCommand } = await connectHub();
    gateway.driver.executeCommand.mockRejectedValue(new Error('Driver bug'));

    await server.send(createCommand());

    expect(server.messages).toMatchObject([{ status: 'failed', reason: 'gateway-error' }]);
  });
});

describe('expiry', () => {
  it.each([0, -DAY_MS, DAY_MS])('holds when the hub is off by %d ms', async (offsetMs) => {
    const { clock, server, startHub, createCommand } = createHubHarness();
    await startHub({ clock: { ...clock, nowMs: () => clock.nowMs() + offsetMs } });
    const [timelyCommand, lateCommand] = [createCommand(), createCommand({ command: 'off' })];

    await clock.advanceBy(COMMAND_TIMEOUT_MS - 1);
    await server.send(timelyCommand);
    await clock.advanceBy(1);
    await server.send(lateCommand);

    expect(server.listMessages('ack')).toMatchObject([
      { status: 'acked' },
      { status: 'failed', reason: 'expired', state: { on: true } },
    ]);
  });

  it('holds when a heartbeat is delayed along with the command', async () => {
    const { clock, server, createCommand } = await connectHub();
    server.ignoredTypes = ['heartbeat'];
    await clock.advanceBy(20 * SECOND_MS);
    const delayedMessages = [{ type: 'heartbeat', serverTimeMs: clock.nowMs() }, createCommand()];

    await clock.advanceBy(35 * SECOND_MS);
    for (const message of delayedMessages) await server.send(message);

    expect(server.listMessages('ack')).toMatchObject([{ reason: 'expired', state: { on: false } }]);
  });

  it('aborts an unanswered command, and sends no ack', async () => {
    const { clock, server, gateway, createCommand } = await connectHub();
    gateway.driver.executeCommand.mockReturnValue(NEVER_SETTLED);

    await server.send(createCommand());
    await clock.advanceBy(COMMAND_TIMEOUT_MS);

    expect(gateway.driver.executeCommand.mock.lastCall[2].signal.aborted).toBe(true);
    expect(server.messages).toEqual([]);
  });

  it('releases the reports that an unanswered command held', async () => {
    const { clock, server, gateway, createCommand } = await connectHub();
    gateway.driver.executeCommand.mockReturnValue(NEVER_SETTLED);
    await server.send(createCommand());
    gateway.reportDevice({ state: { on: true } });
    expect(server.messages).toEqual([]);

    await clock.advanceBy(COMMAND_TIMEOUT_MS);

    expect(server.messages).toMatchObject([{ type: 'state', state: { on: true } }]);
  });
});

describe('a repeated request', () => {
  it('gets the stored result with the current state', async () => {
    const { server, gateway, createCommand } = await connectHub();
    const command = createCommand();
    await server.send(command);
    await server.send(createCommand({ command: 'off' }));

    await server.send(command);

    expect(gateway.driver.executeCommand).toHaveBeenCalledTimes(2);
    expect(server.messages.at(-1)).toMatchObject({
      requestId: command.requestId,
      status: 'acked',
      state: { on: false },
    });
  });

  it('is not executed again after a restart that interrupted it', async () => {
    const { server, gateway, hub, startHub, createCommand } = await connectHub();
    const command = createCommand();
    gateway.driver.executeCommand.mockReturnValue(NEVER_SETTLED);
    await server.send(command);
    await hub.stop();
    await startHub();

    await server.send(command);

    expect(gateway.driver.executeCommand).toHaveBeenCalledOnce();
  });

  it('gets its result after a restart, despite a torn line in the journal', async () => {
    const { server, gateway, hub, stateDirectory, startHub, createCommand } = await connectHub();
    const command = createCommand();
    appendFileSync(join(stateDirectory, 'requests.jsonl'), '\n{"version":1,"da');
    await server.send(command);
    await hub.stop();
    await startHub();

    await server.send(command);

    expect(gateway.driver.executeCommand).toHaveBeenCalledOnce();
    expect(server.listMessages('ack')).toMatchObject([{ status: 'acked' }, { status: 'acked' }]);
  });
});

describe('the request journal', () => {
  it('does not grow with the number of past commands', async () => {
    const { clock, server, stateDirectory, createCommand } = await connectHub();

    for (let index = 0; index < 4900; index++) {
      await server.send(createCommand());
      if (index % 100 === 0) await clock.advanceBy(MINUTE_MS);
    }

    expect(statSync(join(stateDirectory, 'requests.jsonl')).size).toBeLessThan(300_000);
  });

  it('does not block commands when it cannot be written', async () => {
    const { server, stateDirectory, createCommand } = await connectHub();
    mkdirSync(join(stateDirectory, 'requests.jsonl'));

    await server.send(createCommand());

    expect(server.messages).toMatchObject([{ status: 'acked' }]);
  });
});
