import * as api from '@home-energy/core/api/commands';
import type { LiveMessage } from '@home-energy/core/api/live';
import { waitForDelay, type Clock } from '@home-energy/core/clock';
import { SECOND_MS } from '@home-energy/core/durations';
import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import type { ApiClient } from '../api-client.ts';
import { toApiFailure } from '../api-error.ts';
import type { CommandResult, CommandStore, TrackedCommand } from './command-store.ts';

/** Taps that follow each other more closely than this collapse to the latest. */
export const MIN_POST_INTERVAL_MS = 500;
export const RETRY_DELAY_MS = 500;
/** Leaves the server time to announce a timeout itself. */
export const OUTCOME_CHECK_INTERVAL_MS = COMMAND_TIMEOUT_MS + 2 * SECOND_MS;
/** Short enough for a second attempt before the command expires. */
const POST_OPTIONS = { timeoutMs: 4 * SECOND_MS };

interface CommandSenderDependencies {
  commandStore: CommandStore;
  apiClient: Pick<ApiClient, 'callEndpoint'>;
  clock: Clock;
  createUuid(): string;
  reloadDevices(): Promise<void>;
}

type CommandIntent = Pick<TrackedCommand, 'homeId' | 'deviceId' | 'command' | 'onFailure'>;
type PostCommands = (pendingCommands: TrackedCommand[]) => Promise<api.CommandOutcome[]>;

export type CommandSender = ReturnType<typeof createCommandSender>;

/** Posts commands, and gives each a result in the store whichever messages are lost. */
export function createCommandSender(dependencies: CommandSenderDependencies) {
  const { commandStore, apiClient, clock, createUuid, reloadDevices } = dependencies;
  const { isPending, applyResult } = commandStore;
  const queueTailsByDeviceId = new Map<string, Promise<void>>();

  function trackCommand(intent: CommandIntent): TrackedCommand {
    const command = { ...intent, requestId: createUuid(), status: 'sent', reason: null } as const;
    commandStore.setCommand(command);
    return command;
  }

  function finishPending(commands: TrackedCommand[], result: Partial<CommandResult>) {
    for (const command of commands.filter(isPending)) applyResult({ ...command, ...result });
  }

  /** Repeats a request whose reply was lost, but never one that is superseded or has expired. */
  async function postWithRetries(
    commands: TrackedCommand[],
    expiresAtMs: number,
    post: PostCommands,
  ) {
    while (commands.some(isPending) && clock.nowMs() < expiresAtMs) {
      try {
        return (await post(commands.filter(isPending))).forEach(applyResult);
      } catch (error) {
        const requestFailure = toApiFailure(error);
        if (requestFailure.code === 'unreachable') await waitForDelay(clock, RETRY_DELAY_MS);
        else finishPending(commands, { status: 'failed', requestFailure });
      }
    }
    finishPending(commands, { status: 'timeout' });
  }

  /** Posting again would also tell the outcome, but could deliver an old command after a new one. */
  async function readOutcomes(homeId: string): Promise<api.CommandOutcome[]> {
    const input = { params: { homeId }, query: { limit: 2 * api.MAX_GROUP_SIZE } };
    const outcomes = await apiClient.callEndpoint(api.listCommands, input).catch(() => []);
    // The state was missed with the outcome, and must be there before the overlay goes.
    if (outcomes.some(isPending)) await reloadDevices();
    outcomes.forEach(applyResult);
    return outcomes;
  }

  /** An RTS command stays `sent` beyond the usual timeout while it waits in the server's queue. */
  function scheduleOutcomeCheck(homeId: string, commands: TrackedCommand[]) {
    clock.setTimer(OUTCOME_CHECK_INTERVAL_MS, async () => {
      if (!commands.some(isPending)) return;
      const loggedIds = new Set((await readOutcomes(homeId)).map(({ requestId }) => requestId));
      const unknownCommands = commands.filter(({ requestId }) => !loggedIds.has(requestId));
      finishPending(unknownCommands, { status: 'timeout' });
      scheduleOutcomeCheck(homeId, commands);
    });
  }

  /** One device's requests leave in turn, so that none overtakes another on the network. */
  function enqueuePost(command: TrackedCommand, post: () => Promise<void>) {
    const previousTail = queueTailsByDeviceId.get(command.deviceId) ?? Promise.resolve();
    const tail = previousTail.then(async () => {
      if (isPending(command))
        await Promise.all([post(), waitForDelay(clock, MIN_POST_INTERVAL_MS)]);
    });
    queueTailsByDeviceId.set(command.deviceId, tail);
  }

  function sendCommand(intent: CommandIntent): void {
    const tracked = trackCommand(intent);
    const { homeId, deviceId, requestId, command } = tracked;
    const input = { params: { homeId }, body: { ...command, deviceId, requestId } };
    const expiresAtMs = clock.nowMs() + COMMAND_TIMEOUT_MS;
    const post = () =>
      postWithRetries([tracked], expiresAtMs, async () => [
        await apiClient.callEndpoint(api.sendCommand, input, POST_OPTIONS),
      ]);

    if (command.command === 'stop') void post();
    else enqueuePost(tracked, post);
    scheduleOutcomeCheck(homeId, [tracked]);
  }

  function sendGroupFavourite(homeId: string, deviceIds: string[]): void {
    const command = { command: 'favourite' } as const;
    const commands = deviceIds.map((deviceId) => trackCommand({ homeId, deviceId, command }));
    void postWithRetries(commands, clock.nowMs() + COMMAND_TIMEOUT_MS, (pendingCommands) => {
      const targets = pendingCommands.map(({ deviceId, requestId }) => ({ deviceId, requestId }));
      const input = { params: { homeId }, body: { targets } };
      return apiClient.callEndpoint(api.sendGroupFavourite, input, POST_OPTIONS);
    });
    scheduleOutcomeCheck(homeId, commands);
  }

  function handleLiveMessage(message: LiveMessage): void {
    if (message.type === 'command') {
      applyResult({ ...message.outcome, deviceStatus: message.device });
    }
    if (message.type === 'subscribed' && message.homeId && commandStore.listPending().length > 0) {
      void readOutcomes(message.homeId);
    }
  }

  return { sendCommand, sendGroupFavourite, handleLiveMessage };
}
