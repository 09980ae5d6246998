import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { Aedes } from 'aedes';

const BASE_TOPIC = 'zigbee2mqtt';
const CREDENTIALS = { username: 'hub', password: 'broker-password' };

/** Topics are relative to the base topic. */
export interface ClientMessage {
  topic: string;
  body: Record<string, unknown>;
}

/** A real MQTT broker on loopback. `onMessage` gets what its clients publish. */
export async function startMqttBroker(onMessage?: (message: ClientMessage) => void) {
  const received: ClientMessage[] = [];
  const broker = await Aedes.createBroker({
    authenticate: (_client, username, password, done) =>
      done(null, username === CREDENTIALS.username && String(password) === CREDENTIALS.password),
  });
  broker.on('publish', ({ topic, payload }, client) => {
    if (!client) return;
    const message = {
      topic: topic.slice(BASE_TOPIC.length + 1),
      body: JSON.parse(String(payload)),
    };
    received.push(message);
    onMessage?.(message);
  });
  const server = createServer({ noDelay: true }, (socket) => broker.handle(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { address: host, port } = server.address() as AddressInfo;

  return {
    /** The driver's settings. */
    settings: { host, port, baseTopic: BASE_TOPIC, ...CREDENTIALS },
    received,
    /** A string is sent as it is, and anything else as JSON. */
    publish(topic: string, body: unknown, { retain = false } = {}) {
      const payload = Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
      broker.publish(
        { cmd: 'publish', topic: `${BASE_TOPIC}/${topic}`, payload, retain, qos: 0, dup: false },
        () => undefined,
      );
    },
    async stop() {
      server.close();
      await new Promise<void>((resolve) => broker.close(resolve));
    },
  };
}
