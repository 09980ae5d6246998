import type { CommandOutcome } from '@home-energy/core/api/commands';
import type { DeviceStatus } from '@home-energy/core/api/devices';
import { COMMAND_TIMEOUT_MS, type CommandCause } from '@home-energy/core/model/command';
import { toTimestamp } from '@home-energy/core/rules/time';
import { createDueWorker } from '../../runtime/due-worker.ts';
import { createEvent } from '../../runtime/event.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';

export interface FinishedCommand extends CommandOutcome {
  homeId: string;
  cause: CommandCause;
}

/** Gives every command a final status, and announces it. */
export function createOutcomes(runtime: Runtime, live: Live) {
  const { db, clock } = runtime;
  const finished = createEvent<FinishedCommand>(runtime, 'command finished');
  const unfinishedCommands = db
    .updateTable('commands')
    .where('status', '=', 'sent')
    .returning(['requestId', 'homeId', 'deviceId', 'status', 'reason', 'cause', 'dueAt']);

  function announceOutcome(command: FinishedCommand, device?: DeviceStatus) {
    const { homeId, requestId, deviceId, status, reason } = command;
    const outcome = { requestId, deviceId, status, reason };
    live.publishToHome(homeId, { type: 'command', outcome, device });
    finished.emit(command);
  }

  const timeoutWorker = createDueWorker(runtime, {
    name: 'command timeouts',
    async runPass() {
      const timedOutCommands = await unfinishedCommands
        .set('status', 'timeout')
        .where('dueAt', '<=', toTimestamp(clock.nowMs()))
        .execute();
      for (const command of timedOutCommands) announceOutcome(command);

      const next = db.selectFrom('commands').select('dueAt').where('status', '=', 'sent');
      return (await next.orderBy('dueAt').limit(1).executeTakeFirst())?.dueAt;
    },
  });

  function selectRequests(homeId: string, requestIds: string[]) {
    return unfinishedCommands.where('homeId', '=', homeId).where('requestId', 'in', requestIds);
  }

  /** Starts the timeout of queued commands, and returns those that are still unfinished. */
  async function startTimeouts(homeId: string, requestIds: string[]) {
    const dueAtMs = clock.nowMs() + COMMAND_TIMEOUT_MS;
    const commands = await selectRequests(homeId, requestIds)
      .set('dueAt', (eb) => eb.fn('least', ['dueAt', eb.val(toTimestamp(dueAtMs))]))
      .execute();
    timeoutWorker.wakeAt(dueAtMs);
    return commands;
  }

  async function failAsSuperseded(homeId: string, requestIds: string[]) {
    const commands = await selectRequests(homeId, requestIds)
      .set({ status: 'failed', reason: 'superseded' })
      .execute();
    for (const command of commands) announceOutcome(command);
  }

  return {
    announceOutcome,
    startTimeouts,
    failAsSuperseded,
    checkTimeoutsAt: timeoutWorker.wakeAt,
    onFinished: finished.subscribe,
  };
}

export type Outcomes = ReturnType<typeof createOutcomes>;
