import type { CommandOutcome } from '@home-energy/core/api/commands';
import { DAY_MS } from '@home-energy/core/durations';
import type { ServerMessageOf } from '@home-energy/core/hub-protocol/to-hub';
import { mirrorCoverCommand } from '@home-energy/core/rules/devices';
import { toTimestamp } from '@home-energy/core/rules/time';
import { ApiError, requireFound } from '../../http/api-error.ts';
import type { HubLink } from '../../ports/hub-link.ts';
import { schedulePruning } from '../../runtime/pruning.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import { createDispatcher } from './dispatcher.ts';
import { defineLogStatement, type CommandRequest, type LoggedCommand } from './log-statement.ts';
import { createOutcomes } from './outcomes.ts';

const LOG_RETENTION_MS = 90 * DAY_MS;

export interface PreparedCommand {
  outcome: CommandOutcome;
  relayCommand(): void;
}

function buildHubMessage(request: CommandRequest, logged: LoggedCommand) {
  const { homeId, deviceId, requestId } = request;
  const { protocol, address, reversed, favouritePosition, dueAtMs: expiresAtMs } = logged;
  const { command, value = null } = reversed ? mirrorCoverCommand(request) : request;
  const target = { homeId, deviceId, protocol, address };
  const message = {
    type: 'command',
    ...target,
    command,
    value,
    requestId,
    expiresAtMs,
  } as ServerMessageOf<'command'>;
  if (command === 'favourite' && favouritePosition !== null) {
    message.favouritePosition = reversed ? 100 - favouritePosition : favouritePosition;
  }
  return message;
}

/** The one path by which people and rules act on devices. */
export function createCommands(
  runtime: Runtime,
  { hubLink, live }: { hubLink: HubLink; live: Live },
) {
  const { batchedStatements, clock } = runtime;
  const logCommand = defineLogStatement(batchedStatements);
  const outcomes = createOutcomes(runtime, live);
  const { dispatchCommand, onDispatched } = createDispatcher(runtime, hubLink, outcomes);
  schedulePruning(runtime, 'commands', 'ts', LOG_RETENTION_MS);

  /** Logs a command, for a caller that has something else to store before it may go out. */
  async function prepareCommand(request: CommandRequest): Promise<PreparedCommand> {
    const { homeId, deviceId, requestId, command } = request;
    const row = await logCommand({ ts: toTimestamp(clock.nowMs()), ...request });
    const logged = requireFound(row, 'requestId');
    if (logged.refusal === 'home-not-found') throw ApiError.notFound('homeId');
    if (logged.refusal) {
      throw new ApiError(logged.refusal, `Command "${command}" was refused: ${logged.refusal}`);
    }
    return {
      outcome: { requestId, deviceId, status: logged.status, reason: logged.reason },
      relayCommand() {
        if (logged.status !== 'sent') return;
        outcomes.checkTimeoutsAt(logged.dueAtMs);
        dispatchCommand(homeId, { request, message: buildHubMessage(request, logged) });
      },
    };
  }

  /**
   * Logs the command, then relays it. Repeating a `requestId` relays an unfinished command again
   * and returns the status of a finished one. A refusal throws an `ApiError` and logs nothing.
   */
  async function sendCommand(request: CommandRequest): Promise<CommandOutcome> {
    const { outcome, relayCommand } = await prepareCommand(request);
    relayCommand();
    return outcome;
  }

  return {
    sendCommand,
    prepareCommand,
    announceOutcome: outcomes.announceOutcome,
    /** Fires in the process that owns the home, as the command leaves for the hub. */
    onDispatched,
    /** An ack fires it in the process that owns the home, and a timeout in any process. */
    onFinished: outcomes.onFinished,
  };
}

export type Commands = ReturnType<typeof createCommands>;
