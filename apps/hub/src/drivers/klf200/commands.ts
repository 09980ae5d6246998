import { waitForDelay, type Clock } from '@home-energy/core/clock';
import type { DeviceCommand, FailureReason } from '@home-energy/core/model/command';
import type { DeviceAddress } from '@home-energy/core/model/device';
import type { CommandContext } from '../driver.ts';
import {
  createCommandOutcome,
  createFailure,
  type CommandOutcome,
} from '../shared/command-outcome.ts';
import { isBusyError, type Connection, type Request } from './connection.ts';
import { encodeCommand } from './node-mapping.ts';
import type { NodeTable } from './node-table.ts';
import { NOTIFICATIONS, REQUESTS } from './protocol.ts';

const USER_ORIGINATOR = 1;
/** Ranks below the rain and wind sensors, so that their protection stays in force. */
const USER_PRIORITY = 3;
const MAIN_PARAMETER = 0;
const ACCEPTED_STATUS = 1;
const RUN_STATUS = { failed: 1, active: 2 };

const BUSY_RETRY_DELAY_MS = 500;
const MAX_BUSY_RETRIES = 15;

const REASONS_BY_STATUS_REPLY = new Map<number, FailureReason>([
  [0x02, 'device-unreachable'], // No contact
  [0x03, 'superseded'], // Operated by hand
  [0x04, 'obstacle'],
  [0x05, 'device-unreachable'], // Wrong system key
  [0x06, 'locked'], // Priority level locked
  [0x16, 'superseded'], // User action
  [0x1d, 'superseded'], // Command overruled
  [0xe1, 'locked'], // Limited by a local button
  [0xe2, 'locked'], // Limited by a remote
  [0xe3, 'rain'],
  [0xeb, 'wind'],
  [0xee, 'locked'], // Limited by an emergency
]);

function encodeCommandRequest(sessionId: number, nodeId: number, value: number): Buffer {
  const data = Buffer.alloc(66);
  data.writeUInt16BE(sessionId, 0);
  data.writeUInt8(USER_ORIGINATOR, 2);
  data.writeUInt8(USER_PRIORITY, 3);
  data.writeUInt16BE(value, 7);
  data.writeUInt8(1, 41); // Node count
  data.writeUInt8(nodeId, 42);
  return data;
}

function parseRunStatus(data: Buffer) {
  return {
    sessionId: data.readUInt16BE(0),
    nodeId: data.readUInt8(3),
    parameter: data.readUInt8(4),
    currentValue: data.readUInt16BE(5),
    runStatus: data.readUInt8(7),
    statusReply: data.readUInt8(8),
  };
}

interface RunningCommand {
  sessionId: number;
  targetValue: number;
  outcome: CommandOutcome;
}

export function createCommandSender(connection: Connection, nodeTable: NodeTable, clock: Clock) {
  /** A node's new command replaces its previous one. */
  const commandsByNodeId = new Map<number, RunningCommand>();
  let lastSessionId = 0;

  function handleRunStatus(data: Buffer) {
    const { sessionId, nodeId, parameter, currentValue, runStatus, statusReply } =
      parseRunStatus(data);
    const running = commandsByNodeId.get(nodeId);
    if (running?.sessionId !== sessionId) return;
    const isExecuting = runStatus === RUN_STATUS.active;
    if (parameter === MAIN_PARAMETER) {
      nodeTable.updateStatus(nodeId, {
        isExecuting,
        currentValue,
        targetValue: running.targetValue,
      });
    }
    // A window that rain keeps nearly shut can report "completed", with the limit as its reason.
    const reason = isExecuting ? undefined : REASONS_BY_STATUS_REPLY.get(statusReply);
    if (reason || runStatus === RUN_STATUS.failed) running.outcome.fail(reason ?? 'gateway-error');
    else running.outcome.ack();
  }

  connection.frames.subscribe(({ command, data }) => {
    if (command === NOTIFICATIONS.runStatus) handleRunStatus(data);
  });

  async function sendWithRetries(request: Request, isCurrent: () => boolean) {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await connection.sendRequest(request);
      } catch (error) {
        if (!isBusyError(error) || retryCount === MAX_BUSY_RETRIES) throw error;
      }
      await waitForDelay(clock, BUSY_RETRY_DELAY_MS);
      if (!isCurrent()) return undefined;
    }
  }

  return async (device: DeviceAddress, command: DeviceCommand, context: CommandContext) => {
    const node = nodeTable.findNode(device);
    if (!node) return createFailure('device-unreachable');
    const targetValue = encodeCommand(node, command);
    if (targetValue === undefined) return createFailure('unsupported');

    lastSessionId = (lastSessionId + 1) & 0xffff;
    const outcome = createCommandOutcome(context);
    commandsByNodeId.get(node.id)?.outcome.fail('superseded');
    commandsByNodeId.set(node.id, { sessionId: lastSessionId, targetValue, outcome });

    const data = encodeCommandRequest(lastSessionId, node.id, targetValue);
    const confirmation = await sendWithRetries(
      { command: REQUESTS.sendCommand, data, signal: context.signal },
      () => commandsByNodeId.get(node.id)?.outcome === outcome,
    );
    if (confirmation && confirmation.readUInt8(2) !== ACCEPTED_STATUS)
      outcome.fail('gateway-error');
    return outcome.result;
  };
}
