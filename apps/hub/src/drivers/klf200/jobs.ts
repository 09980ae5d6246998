import { MINUTE_MS } from '@home-energy/core/durations';
import type { DeviceAddress } from '@home-energy/core/model/device';
import type { JobFailureReason, JobResult } from '@home-energy/core/model/gateway';
import { createFoundResult } from '../shared/job-results.ts';
import type { Connection, Request } from './connection.ts';
import type { NodeTable } from './node-table.ts';
import { encodeNodeBitmap, NODE_BITMAP_BYTES, NOTIFICATIONS, REQUESTS } from './protocol.ts';

/** The gateway itself waits up to ten minutes for another controller. */
const OPERATION_TIMEOUT_MS = 11 * MINUTE_MS;

/** The maker calls these "transmitting" and "receiving", which suggests the reverse. */
const COPY_MODES = { take: 0, give: 1 };

type Outcome = 'complete' | 'partial' | JobFailureReason;
type OutcomesByStatus = Partial<Record<number, Outcome>>;

const DISCOVERY_OUTCOMES: OutcomesByStatus = { 0: 'complete', 6: 'partial', 7: 'gateway-busy' };
const COPY_OUTCOMES: OutcomesByStatus = {
  0: 'complete',
  1: 'no-controller-found',
  4: 'interrupted',
  5: 'no-controller-found',
  11: 'gateway-busy',
};
const RECEIVE_KEY_OUTCOMES: OutcomesByStatus = {
  0: 'complete',
  2: 'complete',
  3: 'partial',
  5: 'complete',
  9: 'no-controller-found',
};

interface Session {
  connection: Connection;
  nodeTable: NodeTable;
}

/** Sends `request` and resolves with the data of the notification that ends the operation. */
async function runOperation({ connection }: Session, request: Request, finalCommand: number) {
  const [{ data }] = await Promise.all([
    connection.frames.waitForMessage(({ command }) => command === finalCommand, {
      timeoutMs: OPERATION_TIMEOUT_MS,
      signal: request.signal,
    }),
    connection.sendRequest(request),
  ]);
  return data;
}

async function finishJob(
  { nodeTable }: Session,
  outcome: Outcome = 'gateway-error',
): Promise<JobResult> {
  if (outcome !== 'complete' && outcome !== 'partial') return { status: 'failed', reason: outcome };
  return { ...createFoundResult(await nodeTable.reloadDevices()), partial: outcome === 'partial' };
}

export async function discoverNodes(session: Session, signal: AbortSignal) {
  const allNodeTypes = Buffer.of(0);
  const request = { command: REQUESTS.discoverNodes, data: allNodeTypes, signal };
  const data = await runOperation(session, request, NOTIFICATIONS.discoveryFinished);
  // Five bitmaps (added, no radio contact, wrong key, removed, open), then the status.
  const outcome = DISCOVERY_OUTCOMES[data.readUInt8(5 * NODE_BITMAP_BYTES)];
  const hasFailedNodes = data.subarray(NODE_BITMAP_BYTES, 3 * NODE_BITMAP_BYTES).some(Boolean);
  return finishJob(session, outcome === 'complete' && hasFailedNodes ? 'partial' : outcome);
}

export async function removeNode(
  { connection, nodeTable }: Session,
  device: DeviceAddress,
  signal: AbortSignal,
): Promise<JobResult> {
  const node = nodeTable.findNode(device);
  if (node) {
    await connection.sendRequest({
      command: REQUESTS.removeNodes,
      data: encodeNodeBitmap(node.id),
      signal,
    });
    await nodeTable.reloadDevices();
  }
  return { status: 'succeeded' };
}

async function copyController(session: Session, mode: number, signal: AbortSignal) {
  const request = { command: REQUESTS.copyController, data: Buffer.of(mode), signal };
  const data = await runOperation(session, request, NOTIFICATIONS.copyFinished);
  return COPY_OUTCOMES[data.readUInt8(1)];
}

export async function giveKey(session: Session, signal: AbortSignal) {
  const outcome = await copyController(session, COPY_MODES.give, signal).catch((error: unknown) => {
    // Otherwise the gateway would go on offering the key to any controller in range.
    if (signal.aborted) session.connection.sendNotification(NOTIFICATIONS.cancelCopy);
    throw error;
  });
  return finishJob(session, outcome);
}

/** A controller offers either its key with its nodes, or its key alone. Tries both in turn. */
export async function takeKey(session: Session, signal: AbortSignal) {
  const copyOutcome = await copyController(session, COPY_MODES.take, signal);
  if (copyOutcome !== 'no-controller-found') return finishJob(session, copyOutcome);
  const request = { command: REQUESTS.receiveKey, signal };
  const data = await runOperation(session, request, NOTIFICATIONS.keyReceived);
  return finishJob(session, RECEIVE_KEY_OUTCOMES[data.readUInt8(0)]);
}
