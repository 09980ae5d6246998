import { isDeepStrictEqual } from 'node:util';
import type { CancelTimer, Clock } from '@home-energy/core/clock';
import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { toAddressKey, type DeviceAddress, type DeviceState } from '@home-energy/core/model/device';
import type { CommandResult } from '../drivers/driver.ts';
import { createRateLimiter } from '../link/rate-limiter.ts';
import type { SendMessage } from '../link/server-link.ts';
import type { DeviceRegistry } from './device-registry.ts';
import type { GatewayRegistry } from './gateway-registry.ts';

/** A report that changes nothing still refreshes "last seen" and the link quality this often. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_REPORTS_PER_SECOND = 100;
const MAX_LISTS_PER_SECOND = 20;

interface StatePublisherDependencies {
  devices: DeviceRegistry;
  gateways: GatewayRegistry;
  send: SendMessage;
  clock: Clock;
}

interface SentReport {
  state: DeviceState;
  reachable: boolean;
  sentAtMs: number;
}

export type StatePublisher = ReturnType<typeof createStatePublisher>;

/** Sends every message that carries device state, and so decides their order. */
export function createStatePublisher(dependencies: StatePublisherDependencies) {
  const { devices, gateways, send, clock } = dependencies;
  const reportLimiter = createRateLimiter(clock, MAX_REPORTS_PER_SECOND);
  const listLimiter = createRateLimiter(clock, MAX_LISTS_PER_SECOND);
  const sentReportsByKey = new Map<string, SentReport>();
  const holdingRequestIdsByKey = new Map<string, string>();
  let cancelDeferredList: CancelTimer | undefined;

  /** Over a rate limit, one later list stands in for every message that was left out. */
  function deferList() {
    cancelDeferredList ??= clock.setTimer(SECOND_MS, () => {
      cancelDeferredList = undefined;
      publishList();
    });
  }

  function publishList() {
    if (!listLimiter.tryAcquire()) return deferList();
    const deviceList = devices.listDevices();
    const sentAtMs = clock.monotonicMs();
    sentReportsByKey.clear();
    for (const device of deviceList) {
      const { state, reachable } = device;
      sentReportsByKey.set(toAddressKey(device), { state, reachable, sentAtMs });
    }
    send({ type: 'devices', gateways: gateways.listGateways(), devices: deviceList });
  }

  function publishReport(deviceAddress: DeviceAddress) {
    const key = toAddressKey(deviceAddress);
    const device = devices.findDevice(deviceAddress);
    if (!device || holdingRequestIdsByKey.has(key)) return;
    const { protocol, address, state, reachable, linkQuality } = device;
    const sent = sentReportsByKey.get(key);
    const isRedundant =
      sent?.reachable === reachable &&
      isDeepStrictEqual(sent.state, state) &&
      clock.monotonicMs() - sent.sentAtMs < REFRESH_INTERVAL_MS;
    if (isRedundant) return;
    if (!reportLimiter.tryAcquire()) return deferList();
    sentReportsByKey.set(key, { state, reachable, sentAtMs: clock.monotonicMs() });
    send({ type: 'state', protocol, address, state, reachable, linkQuality });
  }

  function publishAck(address: DeviceAddress, requestId: string, result: CommandResult) {
    const state = devices.findDevice(address)?.state;
    const sent = sentReportsByKey.get(toAddressKey(address));
    if (sent && state) sent.state = state;
    send({ type: 'ack', requestId, ...result, state });
  }

  /**
   * Holds a device's reports until its newest command is answered or expires. The server then
   * learns of a command's effect with its ack, and never takes it for a change made by hand.
   */
  function holdReports(address: DeviceAddress, requestId: string) {
    holdingRequestIdsByKey.set(toAddressKey(address), requestId);
  }

  function releaseReports(address: DeviceAddress, requestId: string) {
    const key = toAddressKey(address);
    if (holdingRequestIdsByKey.get(key) !== requestId) return;
    holdingRequestIdsByKey.delete(key);
    publishReport(address);
  }

  const stop = () => cancelDeferredList?.();

  return { publishList, publishReport, publishAck, holdReports, releaseReports, stop };
}
