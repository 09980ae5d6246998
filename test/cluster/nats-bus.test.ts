import { randomUUID } from 'node:crypto';
import { connectNatsBus } from '@home-energy/server/adapters/nats-bus';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { waitUntil } from '../support/wait-until.ts';
import { NATS_URL } from './support/server-process.ts';

const secret = randomUUID();

async function connectBus(databaseName: string, authority = '127.0.0.1') {
  const databaseUrl = `postgres://${authority}/${databaseName}`;
  const bus = await connectNatsBus({ natsUrl: NATS_URL, databaseUrl, secret }, pino());
  onTestFinished(bus.close);
  const messages = [];
  bus.subscribe('subject', (message) => messages.push(message));
  return { ...bus, messages };
}

/** Resolves once NATS has handled all that both have sent, since each connection keeps its order. */
async function synchronizeBuses(sender, receiver) {
  const subject = randomUUID();
  let isReceived = false;
  receiver.subscribe(subject, () => (isReceived = true));
  await waitUntil(() => {
    sender.publish(subject, null);
    return isReceived;
  });
}

test('delivers a message once to the sender and once to another process', async () => {
  const [sender, receiver] = [await connectBus('first'), await connectBus('first')];
  await synchronizeBuses(sender, receiver);

  sender.publish('subject', { level: 40 });
  await synchronizeBuses(sender, receiver);
  await synchronizeBuses(receiver, sender);

  expect([sender.messages, receiver.messages]).toEqual([[{ level: 40 }], [{ level: 40 }]]);
});

test('delivers nothing to the processes of another database', async () => {
  const [sender, senderPeer] = [await connectBus('first'), await connectBus('first')];
  const [foreignBus, foreignPeer] = [await connectBus('second'), await connectBus('second')];
  await synchronizeBuses(foreignPeer, foreignBus);

  sender.publish('subject', { level: 40 });
  await synchronizeBuses(sender, senderPeer);
  await synchronizeBuses(foreignPeer, foreignBus);

  expect(foreignBus.messages).toEqual([]);
});

test('derives one namespace for a database over TCP and over a Unix socket', async () => {
  const [tcpBus, socketBus] = [await connectBus('first'), await connectBus('first', 'user@')];

  expect(socketBus.namespace).toBe(tcpBus.namespace);
});
