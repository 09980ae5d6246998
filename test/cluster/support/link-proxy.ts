import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback, LOOPBACK_HOST } from '../../gateways/loopback.ts';

const DEFAULT_PORTS = { 'postgres:': 5432, 'postgresql:': 5432, 'nats:': 4222 };

/** A TCP proxy that can drop its connections or stall replies. It stops with the test. */
export async function startLinkProxy(getTargetUrl: () => string) {
  const targets = new Set<Socket>();
  let status: 'up' | 'stalled' | 'disconnected' = 'up';

  function forwardConnection(client: Socket) {
    client.on('error', () => client.destroy());
    if (status === 'disconnected') return void client.destroy();
    const { hostname: host, port, protocol } = new URL(getTargetUrl());
    const target = connect({ host, port: Number(port || DEFAULT_PORTS[protocol]), noDelay: true });
    targets.add(target);
    client.pipe(target);
    target.on('data', (chunk) => client.write(chunk));
    if (status === 'stalled') target.pause();
    client.on('close', () => target.destroy());
    target.on('error', () => target.destroy());
    target.on('close', () => {
      targets.delete(target);
      client.destroySoon();
    });
  }

  const port = await listenOnLoopback(createServer({ noDelay: true }, forwardConnection));
  return {
    url: Object.assign(new URL(getTargetUrl()), { hostname: LOOPBACK_HOST, port }).href,
    /** Requests still arrive. Replies are buffered until `restore`, or lost on `disconnect`. */
    stallReplies() {
      status = 'stalled';
      for (const target of targets) target.pause();
    },
    disconnect() {
      status = 'disconnected';
      for (const target of targets) target.destroy();
    },
    restore() {
      status = 'up';
      for (const target of targets) target.resume();
    },
  };
}

export type LinkProxy = Awaited<ReturnType<typeof startLinkProxy>>;
