import { readFileSync } from 'node:fs';
import { connect as connectTcp, isIP } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { SECOND_MS } from '@home-energy/core/durations';
import { ErrorWithReasonCode, MqttClient, type Packet } from 'mqtt';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { createNetworkError, GatewayError, isCertificateError } from '../shared/gateway-error.ts';
import { createMessageStream, type MessageStream } from '../shared/message-stream.ts';
import type { Zigbee2mqttSettings } from './settings.ts';

const REPLY_TIMEOUT_MS = 8 * SECOND_MS;
const PING_INTERVAL_MS = 20 * SECOND_MS;
/** The largest message is the device list, at about 8 kB a device. */
const MAX_PAYLOAD_BYTES = 16 * 1024 * 1024;
/** CONNACK's "bad user name or password" and "not authorised". */
const CREDENTIAL_ERROR_CODES = [4, 5];

export interface BrokerMessage {
  /** Without the base topic. */
  topic: string;
  payload: Buffer;
  /** The broker had stored it, so it can be of any age. */
  isRetained: boolean;
}

export interface Broker {
  messages: MessageStream<BrokerMessage>;
  /** Starts `messages`, with the retained ones. */
  subscribeToBaseTopic(): void;
  /** At most once: nothing is queued, so nothing is delivered late. */
  publish(topic: string, body: object): void;
}

function explainError(settings: Zigbee2mqttSettings, error: Error): GatewayError {
  if (isCertificateError(error)) {
    return new GatewayError(
      'gateway-error',
      `The MQTT broker's certificate is not trusted (${error.message}). Check "authorityFile" and "host".`,
    );
  }
  const isRefused =
    error instanceof ErrorWithReasonCode && CREDENTIAL_ERROR_CODES.includes(error.code);
  if (!isRefused) return createNetworkError(settings, error);
  return new GatewayError(
    'gateway-error',
    `The MQTT broker answered "${error.message}". Check "username" and "password".`,
  );
}

function openSocket({ host, port, tls, authorityFile }: Zigbee2mqttSettings) {
  if (!tls) return connectTcp({ host, port });
  const servername = isIP(host) ? undefined : host;
  return connectTls({ host, port, servername, ca: authorityFile && readFileSync(authorityFile) });
}

/** Opens one MQTT connection, which closes `scope` when it fails or falls silent. */
export async function connectToBroker(
  settings: Zigbee2mqttSettings,
  scope: ConnectionScope,
): Promise<Broker> {
  const { username, password, baseTopic } = settings;
  // By default, a command that follows another waits up to 40 ms for a TCP acknowledgement.
  const client = new MqttClient(() => openSocket(settings).setNoDelay(), {
    username,
    password,
    reconnectPeriod: 0,
    queueQoSZero: false,
    // The cache holds a buffer for each of 65,536 numbers.
    writeCache: false,
  });
  const packets = createMessageStream<Packet>(scope);
  const messages = createMessageStream<BrokerMessage>(scope);
  const closeScope = (error: Error) => void scope.close(explainError(settings, error));

  async function waitForPacket(type: Packet['cmd']) {
    await packets
      .waitForMessage(({ cmd }) => cmd === type, { timeoutMs: REPLY_TIMEOUT_MS })
      .catch(closeScope);
    scope.signal.throwIfAborted();
  }

  scope.onClose(() => client.end(true));
  client.on('error', closeScope);
  client.on('close', () => closeScope(new Error('closed by the broker')));
  client.on('packetreceive', packets.emit);
  client.on('message', (topic, payload, { retain }) => {
    if (payload.length > MAX_PAYLOAD_BYTES) return;
    messages.emit({ topic: topic.slice(baseTopic.length + 1), payload, isRetained: retain });
  });

  await waitForPacket('connack');
  scope.startPolling(PING_INTERVAL_MS, () => {
    client.sendPing();
    return waitForPacket('pingresp');
  });

  return {
    messages,
    subscribeToBaseTopic: () => void client.subscribe(`${baseTopic}/#`),
    publish: (topic, body) => void client.publish(`${baseTopic}/${topic}`, JSON.stringify(body)),
  };
}
