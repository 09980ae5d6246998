import { startInterval, type CancelTimer, type Clock } from '@home-energy/core/clock';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { SendMessage } from '../link/server-link.ts';
import type { MeasurementStore } from './measurement-store.ts';

const CONFIRMATION_TIMEOUT_MS = MINUTE_MS;

interface MeasurementUploaderDependencies {
  store: MeasurementStore;
  send: SendMessage;
  clock: Clock;
}

/** Sends stored measurements, oldest first and one batch at a time, until each is confirmed. */
export function createMeasurementUploader({ store, send, clock }: MeasurementUploaderDependencies) {
  let isConnected = false;
  let pendingBatch: { batchId: number; cancelRetry: CancelTimer } | undefined;

  function clearPendingBatch() {
    pendingBatch?.cancelRetry();
    pendingBatch = undefined;
  }

  function uploadNextBatch() {
    if (!isConnected || pendingBatch) return;
    const batch = store.readOldestBatch();
    if (!batch) return;
    const sendBatch = () => send({ type: 'measurements', ...batch });
    const cancelRetry = startInterval(clock, CONFIRMATION_TIMEOUT_MS, sendBatch);
    pendingBatch = { batchId: batch.batchId, cancelRetry };
    sendBatch();
  }

  return {
    uploadNextBatch,
    confirmBatch(batchId: number) {
      if (batchId !== pendingBatch?.batchId) return;
      clearPendingBatch();
      store.deleteBatch(batchId);
      uploadNextBatch();
    },
    resume() {
      isConnected = true;
      uploadNextBatch();
    },
    pause() {
      isConnected = false;
      clearPendingBatch();
    },
  };
}
