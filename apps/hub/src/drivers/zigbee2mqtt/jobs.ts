import { MINUTE_MS } from '@home-energy/core/durations';
import type { DeviceAddress } from '@home-energy/core/model/device';
import type { JobResult } from '@home-energy/core/model/gateway';
import { GatewayError } from '../shared/gateway-error.ts';
import { callBridge } from './bridge.ts';
import { parseNetworkMap } from './network-map.ts';
import type { Session } from './session.ts';

/** A scan takes a second for each router, and over ten for each silent one. */
const NETWORK_MAP_TIMEOUT_MS = 10 * MINUTE_MS;
const INTERVIEW_TIMEOUT_MS = 3 * MINUTE_MS;
const REMOVE_TIMEOUT_MS = MINUTE_MS;

export async function mapNetwork({ broker }: Session, signal: AbortSignal): Promise<JobResult> {
  const data = await callBridge(broker, {
    name: 'networkmap',
    body: { type: 'raw', routes: false },
    failureReason: 'gateway-error',
    timeoutMs: NETWORK_MAP_TIMEOUT_MS,
    signal,
  });
  return { status: 'succeeded', network: parseNetworkMap(data) };
}

export async function interviewUnit(
  { broker, network }: Session,
  { address }: DeviceAddress,
  signal: AbortSignal,
): Promise<JobResult> {
  const unit = network.findTarget(address)?.unit;
  if (!unit) throw new GatewayError('device-unreachable', `No device has address ${address}.`);
  await callBridge(broker, {
    name: 'device/interview',
    body: { id: unit.ieeeAddress },
    failureReason: 'device-unreachable',
    timeoutMs: INTERVIEW_TIMEOUT_MS,
    signal,
  });
  return { status: 'succeeded' };
}

/** `force` only makes Zigbee2MQTT forget a silent unit, which keeps the network key. */
export async function removeUnit(
  { broker, network }: Session,
  { device, force }: { device: DeviceAddress; force: boolean },
  signal: AbortSignal,
): Promise<JobResult> {
  const unit = network.findTarget(device.address)?.unit;
  if (!unit) return { status: 'succeeded' };
  await callBridge(broker, {
    name: 'device/remove',
    body: { id: unit.ieeeAddress, force },
    failureReason: 'device-unreachable',
    timeoutMs: REMOVE_TIMEOUT_MS,
    signal,
  });
  network.removeUnit(unit.ieeeAddress);
  return { status: 'succeeded' };
}
