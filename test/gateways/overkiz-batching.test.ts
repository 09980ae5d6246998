import { SECOND_MS } from '@home-energy/core/durations';
import { describe, expect, it } from 'vitest';
import { AWNING, createIoShutter, IO_SHUTTER, RTS_SHUTTER } from './overkiz-devices.ts';
import { connectBox } from './overkiz-harness.ts';

const CLOSE = { command: 'close' } as const;
const SHUTTERS = Array.from({ length: 12 }, (_, index) => createIoShutter(index + 1));

describe('the execution queue', () => {
  it('takes 12 simultaneous covers as one execution', async () => {
    const { box, hub, waitForRequests } = await connectBox(SHUTTERS);

    for (const shutter of SHUTTERS) void hub.sendCommand(shutter, CLOSE);
    await waitForRequests();

    expect(box.runningExecutions.map(({ actions }) => actions.length)).toEqual([12]);
  });

  it.each([20, 300, 900])(
    'takes 12 covers %i ms apart, and keeps a slot for Stop',
    async (intervalMs) => {
      const { box, hub, startCommand } = await connectBox(SHUTTERS);

      for (const shutter of SHUTTERS) {
        await startCommand(shutter, CLOSE);
        await hub.clock.advanceBy(intervalMs);
      }
      await hub.clock.advanceBy(4 * SECOND_MS);

      expect(box.acceptedActions).toHaveLength(12);
      expect(box.runningExecutions.length).toBeLessThan(10);
    },
  );

  it('gets only the later of two waiting commands for a device', async () => {
    const { box, hub, startCommand } = await connectBox();

    const earlierResult = hub.sendCommand(IO_SHUTTER, CLOSE);
    await startCommand(IO_SHUTTER, { command: 'open' });

    expect(await earlierResult).toEqual({ status: 'failed', reason: 'superseded' });
    expect(box.listCommands()).toMatchObject([{ name: 'open' }]);
  });

  it('is tried again when other apps have filled it', async () => {
    const { box, hub, startCommand, fillExecutionQueue } = await connectBox();
    fillExecutionQueue();
    await startCommand(IO_SHUTTER, CLOSE);

    box.endExecutions('COMPLETED');
    await hub.clock.advanceBy(SECOND_MS);

    expect(box.acceptedActions).toHaveLength(1);
  });

  it('gets no command that expired while it was full', async () => {
    const { box, hub, startCommand, fillExecutionQueue } = await connectBox();
    const expiry = new AbortController();
    fillExecutionQueue();
    await startCommand(IO_SHUTTER, CLOSE, expiry.signal);

    expiry.abort();
    box.endExecutions('COMPLETED');
    await hub.clock.advanceBy(SECOND_MS);

    expect(box.acceptedActions).toEqual([]);
  });

  it('fails a command as busy when it stays full', async () => {
    const { hub, startCommand, fillExecutionQueue } = await connectBox();
    fillExecutionQueue();
    const { result } = await startCommand(IO_SHUTTER, CLOSE);

    await hub.clock.advanceBy(9 * SECOND_MS);

    expect(await result).toEqual({ status: 'failed', reason: 'gateway-busy' });
  });
});

describe('a batch', () => {
  it('goes out without a device that the box no longer knows', async () => {
    const { box, hub } = await connectBox();
    box.devices = [RTS_SHUTTER];

    const results = await Promise.all(
      [IO_SHUTTER, RTS_SHUTTER].map((cover) => hub.sendCommand(cover, CLOSE)),
    );

    expect(results).toEqual([
      { status: 'failed', reason: 'device-unreachable' },
      { status: 'acked' },
    ]);
  });

  it.each([
    ['the event names', { failedCommands: [{ deviceURL: AWNING.deviceURL }] }, { Closure: 30 }],
    ['did not arrive', {}, { Closure: 100 }],
  ])('fails only the device that %s', async (_description, details, shutterStates) => {
    const { box, hub, startCommand, fetchEvents } = await connectBox();
    const shutterRefusals: string[] = [];
    void hub.sendCommand(IO_SHUTTER, CLOSE, {
      reportRefusal: (reason) => shutterRefusals.push(reason),
    });
    await startCommand(AWNING, { command: 'open' });

    box.changeStates(IO_SHUTTER, shutterStates);
    box.endExecutions('FAILED', { failureType: 'PRIORITY_LOCK__WIND', ...details });
    await fetchEvents();

    expect([hub.recorded.refusals, shutterRefusals]).toEqual([['wind'], []]);
  });
});
