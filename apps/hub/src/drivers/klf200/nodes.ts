import { MINUTE_MS } from '@home-energy/core/durations';
import { sanitizeLabel } from '../shared/schemas.ts';
import type { Connection } from './connection.ts';
import { NOTIFICATIONS, REQUESTS } from './protocol.ts';

const LIST_TIMEOUT_MS = MINUTE_MS;
const EXECUTING_STATE = 4;

/** Values are those of the node's main parameter. */
export interface NodeStatus {
  isExecuting: boolean;
  currentValue: number;
  targetValue: number;
}

export interface KlfNode {
  id: number;
  address: string;
  name: string;
  type: number;
  subtype: number;
  status: NodeStatus;
}

/** Reads the state byte at `offset` and the two values that follow it. */
export function readNodeStatus(data: Buffer, offset: number): NodeStatus {
  return {
    isExecuting: data.readUInt8(offset) === EXECUTING_STATE,
    currentValue: data.readUInt16BE(offset + 1),
    targetValue: data.readUInt16BE(offset + 3),
  };
}

function parseNode(data: Buffer): KlfNode {
  const id = data.readUInt8(0);
  const [name = ''] = data.toString('utf8', 4, 68).split('\0');
  const typeField = data.readUInt16BE(69);
  const serial = data.subarray(76, 84);
  return {
    id,
    // Ids are reused and change on a controller copy, but some motors have no serial number.
    address: serial.some((byte) => byte !== 0) ? serial.toString('hex') : `klf200-node-${id}`,
    name: sanitizeLabel(name),
    type: typeField >> 6,
    subtype: typeField & 0x3f,
    status: readNodeStatus(data, 84),
  };
}

export async function readNodes({ frames, sendRequest }: Connection): Promise<KlfNode[]> {
  const nodes = new Map<number, KlfNode>();
  let isFinished = false;
  const unsubscribe = frames.subscribe(({ command, data }) => {
    if (command === NOTIFICATIONS.nodeListed) nodes.set(data.readUInt8(0), parseNode(data));
    if (command === NOTIFICATIONS.listFinished) isFinished = true;
  });
  try {
    const [listStatus] = await sendRequest({ command: REQUESTS.listNodes });
    const isTableEmpty = listStatus !== 0;
    if (!isTableEmpty && !isFinished) {
      await frames.waitForMessage(() => isFinished, { timeoutMs: LIST_TIMEOUT_MS });
    }
    return [...nodes.values()];
  } finally {
    unsubscribe();
  }
}
