import { randomUUID } from 'node:crypto';
import type { JobFailureReason } from '@home-energy/core/model/gateway';
import { GatewayError } from '../shared/gateway-error.ts';
import type { WaitOptions } from '../shared/message-stream.ts';
import type { Broker, BrokerMessage } from './broker.ts';
import { availabilitySchema, parsePayload, responseSchema } from './payloads.ts';

interface BridgeRequest extends WaitOptions {
  name: string;
  body: object;
  /** What an error response means for this request. */
  failureReason: JobFailureReason;
}

/** Undefined for a message that says nothing of whether Zigbee2MQTT is running. */
export function readBridgeState(message: BrokerMessage): 'online' | 'offline' | undefined {
  if (message.topic !== 'bridge/state') return undefined;
  return parsePayload(availabilitySchema, message)?.state;
}

export function isTimeoutError(error: unknown): boolean {
  return error instanceof GatewayError && error.reason === 'timeout';
}

export function createBridgeOfflineError(): GatewayError {
  return new GatewayError(
    'gateway-unreachable',
    'The MQTT broker answers, but Zigbee2MQTT is not online there. ' +
      'Check that version 2 or later is running, and that "baseTopic" is its base topic.',
  );
}

/** Subscribes, and resolves once Zigbee2MQTT is online and has listed its devices. */
export async function waitForBridge(broker: Broker, timeoutMs: number): Promise<void> {
  let bridgeState: string | undefined;
  let hasDeviceList = false;

  function isBridgeReady(message: BrokerMessage) {
    bridgeState = readBridgeState(message) ?? bridgeState;
    hasDeviceList ||= message.topic === 'bridge/devices';
    return bridgeState === 'online' && hasDeviceList;
  }

  broker.subscribeToBaseTopic();
  try {
    await broker.messages.waitForMessage(isBridgeReady, { timeoutMs });
  } catch (error) {
    throw isTimeoutError(error) ? createBridgeOfflineError() : error;
  }
}

/** Returns the transaction id, which is all that identifies an error response. */
export function publishBridgeRequest(broker: Broker, name: string, body: object): string {
  const transaction = randomUUID();
  broker.publish(`bridge/request/${name}`, { ...body, transaction });
  return transaction;
}

/** Resolves to the response's `data`. */
export async function callBridge(broker: Broker, request: BridgeRequest): Promise<unknown> {
  const { name, body, failureReason } = request;
  const transaction = publishBridgeRequest(broker, name, body);
  const isResponse = (message: BrokerMessage) =>
    message.topic === `bridge/response/${name}` &&
    parsePayload(responseSchema, message)?.transaction === transaction;

  const message = await broker.messages.waitForMessage(isResponse, request);
  const response = parsePayload(responseSchema, message);
  if (response?.status === 'ok') return response.data;
  throw new GatewayError(failureReason, `Request ${name} failed: ${response?.error}`);
}
