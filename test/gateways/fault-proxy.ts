import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback, LOOPBACK_HOST } from './loopback.ts';

/** `down` drops connections, `silent` discards the gateway's bytes and `corrupt` inverts them. */
export const FAULTS = ['down', 'silent', 'corrupt'] as const;
type Fault = (typeof FAULTS)[number];
export type FaultProxy = ReturnType<typeof createFaultProxy>;

/** A TCP proxy between a driver and its stand-in, which injects faults into any transport. */
export function createFaultProxy() {
  const clients = new Set<Socket>();
  let fault: Fault | undefined;
  let lastClientChunk: Buffer | undefined;

  function forwardConnection(client: Socket, gatewayPort: number) {
    if (fault === 'down') return void client.destroy();
    const gateway = connect({ port: gatewayPort, host: LOOPBACK_HOST, noDelay: true });
    clients.add(client);
    client.pipe(gateway);
    client.on('data', (chunk) => (lastClientChunk = chunk));
    gateway.on('data', (chunk) => {
      if (fault === 'silent') return;
      client.write(fault === 'corrupt' ? chunk.map((byte) => ~byte) : chunk);
    });
    gateway.on('close', () => {
      if (fault !== 'silent') client.end();
      client.resume();
    });
    client.on('close', () => {
      clients.delete(client);
      gateway.end();
    });
    for (const socket of [client, gateway]) socket.on('error', () => socket.destroy());
  }

  return {
    /** Returns the port that the driver should use to reach `gatewayPort`. */
    forwardPort: (gatewayPort: number) =>
      listenOnLoopback(
        createServer({ noDelay: true }, (client) => forwardConnection(client, gatewayPort)),
      ),
    setFault(nextFault: Fault | undefined) {
      fault = nextFault;
      if (fault === 'down') for (const client of clients) client.destroy();
    },
    countConnections: () => clients.size,
    getLastClientChunk: () => lastClientChunk,
  };
}
