import { SECOND_MS } from '@home-energy/core/durations';
import type { DeviceAddress } from '@home-energy/core/model/device';
import { ZIGBEE_PAIRING_SECONDS, type JobResult } from '@home-energy/core/model/gateway';
import type { JobContext } from '../driver.ts';
import { callBridge, isTimeoutError, publishBridgeRequest } from './bridge.ts';
import type { Network } from './network.ts';
import type { BridgeEvent } from './payloads.ts';
import type { Session } from './session.ts';

const PAIRING_DURATION_MS = ZIGBEE_PAIRING_SECONDS * SECOND_MS;
const PERMIT_JOIN_TIMEOUT_MS = 15 * SECOND_MS;
/** For a unit that joined just before the network closed. */
const LAST_INTERVIEW_TIMEOUT_MS = 90 * SECOND_MS;

function createJoinTracker(network: Network) {
  const joinedAddresses = new Set<string>();
  const interviewingAddresses = new Set<string>();
  const listChannels = (ieeeAddress: string) => network.findUnit(ieeeAddress)?.channels ?? [];

  return {
    applyEvent({ type, data: { ieee_address: ieeeAddress, status } }: BridgeEvent) {
      // A unit that was paired before only announces itself.
      if (type === 'device_leave') joinedAddresses.delete(ieeeAddress);
      else joinedAddresses.add(ieeeAddress);
      if (status === 'started') interviewingAddresses.add(ieeeAddress);
      else if (status || type === 'device_leave') interviewingAddresses.delete(ieeeAddress);
    },
    countInterviews: () => interviewingAddresses.size,
    listFound: (): DeviceAddress[] =>
      [...joinedAddresses]
        .flatMap(listChannels)
        .map(({ address }) => ({ protocol: 'zigbee', address })),
    /** Its interview failed, or it fits none of the product's kinds. */
    hasUnusableUnit: () => [...joinedAddresses].some((unit) => listChannels(unit).length === 0),
  };
}

export async function pairUnits(session: Session, context: JobContext): Promise<JobResult> {
  const { broker, network, scope } = session;
  const { signal } = context;
  const tracker = createJoinTracker(network);
  let endsAtMs: number | undefined;

  function reportProgress() {
    const interviewCount = tracker.countInterviews();
    context.reportProgress({ endsAtMs, interviewCount, found: tracker.listFound() });
  }

  function handleEvent(event: BridgeEvent) {
    tracker.applyEvent(event);
    reportProgress();
  }

  async function waitUntil(isDone: () => boolean, timeoutMs: number) {
    if (isDone()) return;
    await broker.messages.waitForMessage(isDone, { timeoutMs, signal }).catch((error: unknown) => {
      if (!isTimeoutError(error)) throw error;
    });
  }

  // Sent within the abort, so that it cannot close the network on a job that starts next.
  const closeNetwork = () => void publishBridgeRequest(broker, 'permit_join', { time: 0 });

  signal.addEventListener('abort', closeNetwork);
  network.events.on('bridgeEvent', handleEvent);
  try {
    await callBridge(broker, {
      name: 'permit_join',
      body: { time: ZIGBEE_PAIRING_SECONDS },
      failureReason: 'gateway-error',
      timeoutMs: PERMIT_JOIN_TIMEOUT_MS,
      signal,
    });
    endsAtMs = scope.clock.nowMs() + PAIRING_DURATION_MS;
    reportProgress();
    await waitUntil(() => false, PAIRING_DURATION_MS);
    await waitUntil(() => tracker.countInterviews() === 0, LAST_INTERVIEW_TIMEOUT_MS);
    return { status: 'succeeded', found: tracker.listFound(), partial: tracker.hasUnusableUnit() };
  } finally {
    signal.removeEventListener('abort', closeNetwork);
    network.events.off('bridgeEvent', handleEvent);
  }
}
