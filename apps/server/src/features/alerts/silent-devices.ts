import { MINUTE_MS } from '@home-energy/core/durations';
import { runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { createTaskQueue } from '../../runtime/task-queue.ts';
import type { Devices } from '../devices/devices.ts';
import { findDevice } from '../devices/queries.ts';
import type { Notices } from '../notices/notices.ts';

const MAX_SILENCE_MS = 15 * MINUTE_MS;

/** One notice when a sleeping device has not confirmed an order after 15 minutes. */
export function watchSilentDevices(
  runtime: Runtime,
  { devices, notices }: { devices: Devices; notices: Notices },
): void {
  const { db, clock } = runtime;

  const checks = createTaskQueue<{ homeId: string; deviceId: string }>(runtime, {
    kind: 'silent-device-check',
    runTask: ({ homeId, deviceId }) =>
      runTransaction(db, async (transaction) => {
        const device = await findDevice(transaction, homeId, deviceId);
        if (device?.state.pendingSetpoint === undefined) return;
        const content = { type: 'device-silent', deviceId, deviceName: device.name } as const;
        await notices.alertHome(transaction, homeId, content);
        // Deleted with the notice, so that a crash cannot repeat it.
        await checks.cancel(transaction, deviceId);
      }),
  });

  devices.onStatusReported(async ({ homeId, previous, current }) => {
    const wasWaiting = previous.state.pendingSetpoint !== undefined;
    if (wasWaiting || current.state.pendingSetpoint === undefined) return;
    const dueAtMs = clock.nowMs() + MAX_SILENCE_MS;
    await checks.schedule(
      db,
      { homeId, deviceId: current.id },
      { key: current.id, homeId, dueAtMs },
    );
  });
}
