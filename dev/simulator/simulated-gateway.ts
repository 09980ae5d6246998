import type { Clock } from '@home-energy/core/clock';
import type { DeviceAddress, Protocol } from '@home-energy/core/model/device';
import type { JobResult } from '@home-energy/core/model/gateway';
import type { Equipment } from './equipment.ts';
import type { SimulatedDevice } from './simulated-device.ts';

/** One gateway's view of the equipment, shared by its driver and its jobs. */
export interface SimulatedGateway {
  clock: Clock;
  equipment: Equipment;
  listPairedDevices(): SimulatedDevice[];
  listDiscoverableDevices(): SimulatedDevice[];
  findPairedDevice(address: DeviceAddress): SimulatedDevice | undefined;
  /** Rejects when `signal` aborts. */
  waitUntil(instantMs: number, signal: AbortSignal): Promise<void>;
  waitForStep(signal: AbortSignal): Promise<void>;
  /** Takes one step, then fails if `jobSettings` says so, and otherwise runs `work`. */
  runJob(signal: AbortSignal, work: () => JobResult | Promise<JobResult>): Promise<JobResult>;
  /** A job that needs an answer from one device, unless it is forced. */
  runDeviceJob(
    request: { device: DeviceAddress; force?: boolean },
    signal: AbortSignal,
    work?: (device: SimulatedDevice) => void,
  ): Promise<JobResult>;
}

export function createSimulatedGateway(
  clock: Clock,
  equipment: Equipment,
  protocol: Protocol,
): SimulatedGateway {
  function listPairedDevices() {
    return equipment.listDevices(protocol).filter((device) => device.isPaired());
  }

  function findPairedDevice({ address }: DeviceAddress) {
    return listPairedDevices().find((device) => device.address.address === address);
  }

  function waitUntil(instantMs: number, signal: AbortSignal) {
    signal.throwIfAborted();
    return new Promise<void>((resolve, reject) => {
      const cancelTimer = clock.setTimer(instantMs - clock.nowMs(), () => {
        signal.removeEventListener('abort', abortWait);
        resolve();
      });
      function abortWait() {
        cancelTimer();
        reject(new Error('The job was aborted', { cause: signal.reason }));
      }
      signal.addEventListener('abort', abortWait);
    });
  }

  function waitForStep(signal: AbortSignal) {
    return waitUntil(clock.nowMs() + equipment.jobSettings.stepDurationMs, signal);
  }

  const runJob: SimulatedGateway['runJob'] = async (signal, work) => {
    await waitForStep(signal);
    const reason = equipment.jobSettings.failureReason;
    return reason ? { status: 'failed', reason } : work();
  };

  return {
    clock,
    equipment,
    listPairedDevices,
    findPairedDevice,
    waitUntil,
    waitForStep,
    runJob,
    listDiscoverableDevices: () =>
      equipment
        .listDevices(protocol)
        .filter((device) => !device.isPaired() && !device.faults.isUnplugged),
    runDeviceJob: (request, signal, work) =>
      runJob(signal, () => {
        const device = findPairedDevice(request.device);
        if (!device || !(device.getReport().reachable || request.force)) {
          return { status: 'failed', reason: 'device-unreachable' };
        }
        work?.(device);
        return { status: 'succeeded' };
      }),
  };
}
