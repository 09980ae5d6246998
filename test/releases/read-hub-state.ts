import { join } from 'node:path';
import { createRequestJournal } from '@home-energy/hub/commands/request-journal';
import { createMeasurementStore } from '@home-energy/hub/metering/measurement-store';
import { readPlanFile } from '@home-energy/hub/planner/plan-file';
import { pino } from 'pino';
import { createTestClock } from '../support/test-clock.ts';

/** Opens a state directory with the readers that the hub uses when it starts. */
export function readHubState(stateDirectory: string, requestId: string) {
  const log = pino();
  const store = createMeasurementStore(stateDirectory, log);
  const journal = createRequestJournal(
    join(stateDirectory, 'requests.jsonl'),
    createTestClock(),
    log,
  );
  journal.loadEntries();
  return {
    meters: store.loadMeters(),
    batch: store.readOldestBatch(),
    request: journal.findEntry(requestId),
    planFile: readPlanFile(join(stateDirectory, 'plan.json'), log),
  };
}
