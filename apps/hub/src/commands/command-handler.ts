import type { ServerMessageOf } from '@home-energy/core/hub-protocol/to-hub';
import { deviceCommandSchema, type FailureReason } from '@home-energy/core/model/command';
import type { CommandResult } from '../drivers/driver.ts';
import type { StatePublisher } from '../gateways/state-publisher.ts';
import type { CommandExecutor } from './command-executor.ts';
import { commandResultSchema } from './command-result.ts';
import type { RequestJournal } from './request-journal.ts';

interface CommandHandlerDependencies {
  executor: CommandExecutor;
  journal: RequestJournal;
  publisher: StatePublisher;
}

/** Executes each of the server's commands at most once, and answers it as often as it arrives. */
export function createCommandHandler({ executor, journal, publisher }: CommandHandlerDependencies) {
  return async function handleCommand(message: ServerMessageOf<'command'>): Promise<void> {
    const { requestId, expiresAtMs, favouritePosition } = message;
    const address = { protocol: message.protocol, address: message.address };

    const earlierEntry = journal.findEntry(requestId);
    if (earlierEntry) {
      // With no result, the command is still running, or its outcome will never be known.
      if (earlierEntry.result) publisher.publishAck(address, requestId, earlierEntry.result);
      return;
    }

    let hasFailed = false;
    function sendResult(result: CommandResult) {
      if (hasFailed) return;
      hasFailed = result.status === 'failed';
      publisher.publishAck(address, requestId, result);
      journal.saveEntry({ requestId, expiresAtMs, result });
    }
    function reportRefusal(reason: FailureReason) {
      sendResult(commandResultSchema.parse({ status: 'failed', reason }));
    }

    journal.saveEntry({ requestId, expiresAtMs });
    publisher.holdReports(address, requestId);
    const command = deviceCommandSchema.parse(message);
    const options = { expiresAtMs, favouritePosition, reportRefusal };
    const result = await executor.executeCommand(address, command, options);
    if (result) sendResult(result);
    publisher.releaseReports(address, requestId);
  };
}
