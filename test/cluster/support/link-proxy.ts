import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback, LOOPBACK_HOST } from '../../gateways/loopback.ts';

const DEFAULT_PORTS = { 'postgres:': 5432, 'postgresql:': 5432, 'nats:': 4222 };

/** A TCP proxy that can be cut, or hold back replies. It stops with the test. */
export async function startLinkProxy(getTargetUrl: () => string) {
  const targets = new Set<Socket>();
  let status: 'up' | 'stalled' | 'cut' = 'up';

  function forwardConnection(client: Socket) {
    client.on('error', () => client.destroy());
    if (status === 'cut') return void client.destroy();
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
    /** Requests still arrive. Whatever the target sends waits for `restore`, or is lost in `cut`. */
    stallReplies() {
      status = 'stalled';
      for (const target of targets) target.pause();
    },
    cut() {
      status = 'cut';
      for (const target of targets) target.destroy();
    },
    restore() {
      status = 'up';
      for (const target of targets) target.resume();
    },
  };
}

export type LinkProxy = Awaited<ReturnType<typeof startLinkProxy>>;
