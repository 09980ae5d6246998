import { MAX_MEASUREMENTS_PER_BATCH } from '@home-energy/core/hub-protocol/connection';
import type { Measurement } from '@home-energy/core/hub-protocol/from-hub';
import { splitIntoChunks } from '@home-energy/core/split-into-chunks';
import type { HubNetwork } from './hub-network.ts';

/** The hub's own batch ids are positive, so it ignores the confirmation of this one. */
const HISTORY_BATCH_ID = -1;

async function uploadBatch(network: HubNetwork, measurements: Measurement[]): Promise<void> {
  const welcome = network.getWelcome();
  if (!welcome?.claimed) throw new Error('History needs a hub that is connected and claimed');

  const { epoch } = welcome;
  network.injectMessage({ type: 'measurements', epoch, batchId: HISTORY_BATCH_ID, measurements });
  await network.waitForMessage(
    (message) => message.type === 'measurements-stored' && message.batchId === HISTORY_BATCH_ID,
  );
}

/** Sends past measurements over the hub link, as a hub sends its buffer after an outage. */
export async function uploadHistory(network: HubNetwork, measurements: Measurement[]) {
  for (const batch of splitIntoChunks(measurements, MAX_MEASUREMENTS_PER_BATCH)) {
    await uploadBatch(network, batch);
  }
}
