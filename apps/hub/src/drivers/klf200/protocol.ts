/** The gateway confirms each request with the command number that follows it. */
export const REQUESTS = {
  getState: 0x000c,
  discoverNodes: 0x0103,
  removeNodes: 0x0106,
  copyController: 0x010a,
  receiveKey: 0x010e,
  listNodes: 0x0202,
  enableMonitor: 0x0240,
  sendCommand: 0x0300,
  enterPassword: 0x3000,
} as const;

export const NOTIFICATIONS = {
  error: 0x0000,
  discoveryFinished: 0x0105,
  copyFinished: 0x010c,
  /** The one notification that travels to the gateway. */
  cancelCopy: 0x010d,
  keyReceived: 0x0110,
  nodeTableChanged: 0x0112,
  nodeListed: 0x0204,
  listFinished: 0x0205,
  nodeMoved: 0x0211,
  runStatus: 0x0302,
} as const;

/** One bit for each of the 200 node ids, from the lowest bit of the first byte. */
export const NODE_BITMAP_BYTES = 26;

export function encodeNodeBitmap(nodeId: number): Buffer {
  const bitmap = Buffer.alloc(NODE_BITMAP_BYTES);
  bitmap.writeUInt8(1 << (nodeId % 8), Math.floor(nodeId / 8));
  return bitmap;
}
