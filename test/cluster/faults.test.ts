import { MINUTE_MS, SECOND_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startFaultSystem, type FaultSystem } from './support/fault-system.ts';
import { injectFaults } from './support/faults.ts';
import { createRandom } from '../support/random.ts';
import { startWorkload, type WorkloadRecord } from './support/workload.ts';

const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 20);
const FAULT_SEED = process.env.FAULT_SEED ?? '1';
const TEST_TIMEOUT_MS = 5 * MINUTE_MS + FAULT_COUNT * 5 * SECOND_MS;
const RECOVERY_POLL = { timeout: 90 * SECOND_MS, interval: 250 };
/** A hub knows the server's time only to within a round trip. */
const HUB_CLOCK_TOLERANCE_MS = SECOND_MS;
const FATAL_LOG_LEVEL = 60;

function listMissing(expectedItems: Iterable<string>, actualItems: Iterable<string>): string[] {
  const actualSet = new Set(actualItems);
  return [...expectedItems].filter((item) => !actualSet.has(item));
}

async function countUnfinishedWork({ db }: FaultSystem) {
  const { rows } = await sql`SELECT
    (SELECT count(*) FROM hubs WHERE offline_since IS NOT NULL) AS offline_hubs,
    (SELECT count(*) FROM commands WHERE status = 'sent') AS commands,
    (SELECT count(*) FROM runs WHERE status = 'running') AS runs,
    (SELECT count(*) FROM routines WHERE due_at <= ${toTimestamp(Date.now())}) AS routines,
    (SELECT count(*) FROM tasks WHERE kind LIKE '%-mail') AS mails`.execute(db);
  return rows[0];
}

/** Spares the wait for a mail's lease and back-off, which last five minutes at most. */
async function advanceMailRetries({ db }: FaultSystem) {
  await db
    .updateTable('tasks')
    .set('dueAt', sql`due_at - interval '5 minutes'`)
    .where('kind', 'like', '%-mail')
    .execute();
}

async function expectReadingsStoredOnce({ db }: FaultSystem, { homeId, hub }) {
  await hub.kill();
  hub.startAtFullSpeed();
  await expect.poll(hub.backlog.countUnconfirmedDays, RECOVERY_POLL).toBe(0);

  const { rows } = await sql`
    SELECT count(*) AS measurement_count, sum((measurement ->> 2)::numeric) AS energy_wh,
      (SELECT sum(consumed_wh) FROM device_reading_days WHERE home_id = ${homeId}) AS derived_wh
    FROM measurement_days, json_array_elements(measurements::json) AS measurement
    WHERE home_id = ${homeId}`.execute(db);
  const { totals } = hub.backlog;
  expect.soft(rows[0], 'stored readings').toEqual({ ...totals, derivedWh: totals.energyWh });
}

function expectSingleTimelyMovements(movements, commands, runs, record: WorkloadRecord) {
  const movedIds = movements.map(({ requestId }) => requestId);
  expect.soft(movedIds.length - new Set(movedIds).size, 'repeated movements').toBe(0);

  const stepIds = runs.flatMap(({ steps }) => steps.map(({ delivery }) => delivery?.requestId));
  const requestedIds = [...record.attemptedRequestIds, ...stepIds];
  expect.soft(listMissing(movedIds, requestedIds), 'movements under a second id').toEqual([]);

  const lateMovements = movements.filter(
    ({ movedAtMs, expiresAtMs }) => movedAtMs > expiresAtMs + HUB_CLOCK_TOLERANCE_MS,
  );
  expect.soft(lateMovements, 'movements after expiry').toEqual([]);

  const ackedIds = commands.filter(({ status }) => status === 'acked').map((row) => row.requestId);
  expect.soft(ackedIds.length, 'acked commands').toBeGreaterThan(0);
  expect.soft(listMissing(ackedIds, movedIds), 'acks without a movement').toEqual([]);

  const loggedIds = commands.map(({ requestId }) => requestId);
  const expectedIds = [...record.acceptedRequestIds, ...movedIds];
  expect.soft(listMissing(expectedIds, loggedIds), 'commands missing from the log').toEqual([]);
}

function expectRoutinesRanOnce({ homes }: FaultSystem, runs, untilMs: number) {
  for (const { id, nextRun } of homes.flatMap(({ routines }) => routines)) {
    if (Date.parse(nextRun.at) > untilMs) continue;
    const routineRuns = runs.filter(({ sourceId }) => sourceId === id);
    expect.soft(routineRuns, `runs of the routine at ${nextRun.at}`).toHaveLength(1);
  }
}

function expectNoCrash({ servers, homes }: FaultSystem, { refusalCodes }: WorkloadRecord) {
  const entries = servers.flatMap(({ logEntries }) => logEntries);
  const startedPids = entries.filter(({ msg }) => msg === 'Server started').map(({ pid }) => pid);
  const crashes = entries.filter(
    ({ level, pid }) => level === FATAL_LOG_LEVEL && startedPids.includes(pid),
  );
  expect.soft(crashes, 'server crashes').toEqual([]);
  for (const { hub } of homes) expect.soft(hub.countCrashes(), 'hub crashes').toBe(0);
  const unexpectedCodes = listMissing(refusalCodes, ['unavailable', 'hub-unreachable']);
  expect.soft(unexpectedCodes, 'unexpected refusals').toEqual([]);
}

test(`loses nothing through ${FAULT_COUNT} faults`, { timeout: TEST_TIMEOUT_MS }, async () => {
  const system = await startFaultSystem(createRandom(`routing ${FAULT_SEED}`));
  const { db, homes, mailbox } = system;
  const { record, stop } = startWorkload(system, createRandom(`workload ${FAULT_SEED}`));

  await injectFaults(system, createRandom(`faults ${FAULT_SEED}`), FAULT_COUNT);
  await stop();

  const stoppedAtMs = Date.now();
  await advanceMailRetries(system);
  await expect
    .poll(() => countUnfinishedWork(system), RECOVERY_POLL)
    .toEqual({ offlineHubs: 0, commands: 0, runs: 0, routines: 0, mails: 0 });

  // Movements first: a routine may still fall due, and its rows are stored before anything moves.
  const movements = homes.flatMap(({ hub }) => hub.listMovements());
  const commands = await db.selectFrom('commands').selectAll().execute();
  const runs = await db.selectFrom('runs').selectAll().execute();
  const runIds = runs.map(({ id }) => id);
  const recipients = mailbox.mails.map(({ to }) => to);
  expectSingleTimelyMovements(movements, commands, runs, record);
  expectRoutinesRanOnce(system, runs, stoppedAtMs);
  expect.soft(listMissing(record.acceptedRunIds, runIds), 'lost runs').toEqual([]);
  expect.soft(listMissing(record.acceptedRecipients, recipients), 'lost mails').toEqual([]);
  await Promise.all(homes.map((home) => expectReadingsStoredOnce(system, home)));
  expectNoCrash(system, record);
});
