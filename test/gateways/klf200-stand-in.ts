import { X509Certificate } from 'node:crypto';
import { createServer, type TLSSocket } from 'node:tls';
import {
  createFrameDecoder,
  encodeFrame,
  type Frame,
} from '@home-energy/hub/drivers/klf200/frames';
import { generate } from 'selfsigned';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';

const PASSWORD = 'wifi-password';
const MAX_CONNECTIONS = 2;
const STOP_VALUE = 0xd200;

export type KlfFixture = ReturnType<typeof createKlfNode>;

/** `protocol` and `address` let tests pass a node as a device address. */
export function createKlfNode(id: number, name: string, type: number, value: number) {
  const serial = Buffer.from([0x53, 0x2a, 0xc0, 0xdb, 0, 0, 0, id]).toString('hex');
  return { id, name, type, value, serial, protocol: 'io' as const, address: serial };
}

export const SHUTTER = createKlfNode(0, 'Volet séjour', 2, 30 * 512);
export const WINDOW = createKlfNode(1, 'Roof window', 4, 0xc800);
export const AWNING = createKlfNode(2, 'Terrace', 16, 0);
export const LIGHT = createKlfNode(11, 'Landing', 6, 0xc800);
export const GARAGE_DOOR = createKlfNode(12, 'Garage', 5, 0);

const createFrame = (command: number, ...bytes: number[]): Frame => ({
  command,
  data: Buffer.from(bytes),
});
const toBytes = (value: number) => [value >> 8, value & 0xff];

function createNodeFrame(node: KlfFixture): Frame {
  const data = Buffer.alloc(124);
  data.writeUInt8(node.id, 0);
  data.write(node.name, 4);
  data.writeUInt16BE(node.type << 6, 69);
  data.write(node.serial, 76, 'hex');
  data.writeUInt16BE(node.value, 85);
  return { command: 0x0204, data };
}

/** The gateway's state and rules, without its transport. Tests edit its fields. */
function createGateway(broadcastFrames: (frames: Frame[]) => void) {
  const gateway = {
    nodes: structuredClone([SHUTTER, WINDOW, AWNING, LIGHT, GARAGE_DOOR]),
    requests: [] as Frame[],
    moves: [] as { sessionId: number; nodeId: number; value: number }[],
    isBusy: false,
    acceptsMoves: true,
    discovery: { status: 0, hasWrongKeyNode: false },
    /** While undefined, the gateway goes on waiting for the other controller. */
    copyStatus: 0 as number | undefined,
    receiveKeyStatus: 0,
    sendNotification: (command: number, ...bytes: number[]) =>
      broadcastFrames([createFrame(command, ...bytes)]),

    reportTravel(node: KlfFixture, currentValue: number, targetValue: number) {
      gateway.sendNotification(
        0x0211,
        node.id,
        4,
        ...toBytes(currentValue),
        ...toBytes(targetValue),
        ...Buffer.alloc(14),
      );
    },

    endLastMove({
      runStatus,
      statusReply,
      value,
    }: {
      runStatus: number;
      statusReply: number;
      value: number;
    }) {
      const { sessionId } = gateway.moves.at(-1)!;
      broadcastFrames([
        createRunStatus(value, runStatus, statusReply),
        createFrame(0x0304, ...toBytes(sessionId)),
      ]);
    },
  };

  function createRunStatus(value: number, runStatus: number, statusReply: number) {
    const { sessionId, nodeId } = gateway.moves.at(-1)!;
    const fields = [...toBytes(sessionId), 1, nodeId, 0, ...toBytes(value), runStatus, statusReply];
    return createFrame(0x0302, ...fields, ...Buffer.alloc(4));
  }

  function startMove(data: Buffer): Frame[] {
    const sessionId = data.readUInt16BE(0);
    const value = data.readUInt16BE(7);
    const node = gateway.nodes.find(({ id }) => id === data[42]);
    const isValid =
      data.length === 66 && data[41] === 1 && (value <= 0xc800 || value === STOP_VALUE);
    if (!node || !isValid || !gateway.acceptsMoves)
      return [createFrame(0x0301, ...toBytes(sessionId), 0)];
    gateway.moves.push({ sessionId, nodeId: node.id, value });
    return [createFrame(0x0301, ...toBytes(sessionId), 1), createRunStatus(node.value, 2, 1)];
  }

  function listNodes(): Frame[] {
    const { nodes } = gateway;
    if (nodes.length === 0) return [createFrame(0x0203, 1, 0)];
    return [
      createFrame(0x0203, 0, nodes.length),
      ...nodes.map(createNodeFrame),
      createFrame(0x0205),
    ];
  }

  function discoverNodes(): Frame[] {
    const bitmaps = Buffer.alloc(130);
    bitmaps[52] = Number(gateway.discovery.hasWrongKeyNode);
    return [createFrame(0x0104), createFrame(0x0105, ...bitmaps, gateway.discovery.status)];
  }

  function removeNodes(bitmap: Buffer): Frame[] {
    gateway.nodes = gateway.nodes.filter(({ id }) => ((bitmap[id >> 3]! >> (id & 7)) & 1) === 0);
    return [createFrame(0x0107, 0)];
  }

  function copyController([mode]: Buffer): Frame[] {
    const { copyStatus } = gateway;
    return [
      createFrame(0x010b),
      ...(copyStatus === undefined ? [] : [createFrame(0x010c, mode!, copyStatus)]),
    ];
  }

  const handlers: Record<number, (data: Buffer) => Frame[]> = {
    0x000c: () => [createFrame(0x000d, 2, 0, 0, 0, 0, 0)], // Get state
    0x0103: discoverNodes,
    0x0106: removeNodes,
    0x010a: copyController,
    0x010d: () => [], // Cancel the copy
    0x010e: () => [
      createFrame(0x010f),
      createFrame(0x0110, gateway.receiveKeyStatus, ...Buffer.alloc(52)),
    ],
    0x0202: listNodes,
    0x0240: () => [createFrame(0x0241)], // Enable the monitor
    0x0300: startMove,
  };

  /** Returns the request handler of one connection. */
  function createSession() {
    let isLoggedIn = false;
    return ({ command, data }: Frame): Frame[] => {
      gateway.requests.push({ command, data });
      if (command === 0x3000) {
        isLoggedIn = data.toString() === PASSWORD.padEnd(32, '\0');
        return [createFrame(0x3001, isLoggedIn ? 0 : 1)];
      }
      if (!isLoggedIn) return [createFrame(0x0000, 12)];
      if (gateway.isBusy) return [createFrame(0x0000, 7)];
      return handlers[command]?.(data) ?? [createFrame(0x0000, 1)];
    };
  }

  return { gateway, createSession };
}

/** A KLF 200 with an expired, self-signed certificate and room for two connections. */
export async function startKlf200StandIn() {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'KLF200' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date('2018-04-25'),
    notAfterDate: new Date('2020-07-12'),
  });
  const sockets = new Set<TLSSocket>();
  // All replies go in one write, so a confirmation and its notifications arrive together.
  const writeFrames = (socket: TLSSocket, frames: Frame[]) =>
    socket.write(Buffer.concat(frames.map(encodeFrame)));
  const { gateway, createSession } = createGateway((frames) =>
    sockets.forEach((socket) => writeFrames(socket, frames)),
  );

  const server = createServer({ key, cert, maxVersion: 'TLSv1.2' }, (socket) => {
    const decodeFrames = createFrameDecoder();
    const handleRequest = createSession();
    sockets.add(socket);
    socket.on('data', (chunk) => writeFrames(socket, decodeFrames(chunk).flatMap(handleRequest)));
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
  });
  server.maxConnections = MAX_CONNECTIONS;

  const port = await listenOnLoopback(server);
  const certificateSha256 = new X509Certificate(cert).fingerprint256;
  return Object.assign(gateway, {
    settings: { host: LOOPBACK_HOST, port, password: PASSWORD, certificateSha256 },
  });
}
