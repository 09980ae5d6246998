import type { CommandOutcome } from '@home-energy/core/api/commands';
import { RUN_RESULTS, type RunResult } from '@home-energy/core/model/run';
import type { GuardedDevice } from '@home-energy/core/rules/automations/interlocks';
import { mirrorCoverState } from '@home-energy/core/rules/devices';
import type { Runtime } from '../../runtime/runtime.ts';
import type { RunRow } from './tables.ts';

export interface RunProgress extends RunRow {
  /** Of the steps whose commands are in the log. */
  outcomes: (Omit<CommandOutcome, 'deviceId'> & { expiresAt: string })[];
  /** Of the latest other run of the same source. */
  previousResult: RunResult | null;
}

/** What deciding a step needs to know about its home. */
export interface HomeSnapshot {
  /** Null while the hub is offline, and until it has listed its devices. */
  connectionNumber: number | null;
  devicesById: ReadonlyMap<string, GuardedDevice>;
}

interface SnapshotRow extends Pick<HomeSnapshot, 'connectionNumber'> {
  devices: (GuardedDevice & { id: string; reversed: boolean; isDeleted: boolean })[];
}

// A prepared plan may have been made for empty tables. `= ANY` and `IS NOT DISTINCT FROM` leave it
// only one way to find a row: from the input, by its id.

const CONNECTION_NUMBER = /* sql */ `(
  SELECT connection_number FROM hubs
  WHERE serial = (SELECT hub_serial FROM homes WHERE id = "homeId")
    AND offline_since IS NULL AND is_synchronized
)`;

const INSERT_RUNS = /* sql */ `
WITH input AS MATERIALIZED (
  SELECT * FROM json_to_recordset($1) AS input (
    index integer, id uuid, "homeId" uuid, "userId" uuid, source jsonb, "scenarioId" uuid,
    "exclusionKey" uuid, "automationChain" uuid[], status text, "skipReason" text,
    "unmetCondition" jsonb, steps jsonb, "startedAt" timestamptz, "dueAt" timestamptz,
    "connectionNumber" integer
  )
), inserted AS (
  INSERT INTO runs (id, home_id, user_id, source, scenario_id, exclusion_key, automation_chain,
    status, skip_reason, unmet_condition, steps, started_at, due_at)
  SELECT id, "homeId", "userId", source, "scenarioId", "exclusionKey", "automationChain",
    status, "skipReason", "unmetCondition", steps, "startedAt", "dueAt"
  FROM input WHERE (SELECT status FROM homes WHERE id = "homeId") = 'active'
    AND ("connectionNumber" IS NULL OR "connectionNumber" = ${CONNECTION_NUMBER})
    AND ("scenarioId" IS NULL OR (SELECT true FROM scenarios WHERE id = "scenarioId"))
  ON CONFLICT DO NOTHING
  RETURNING id
)
SELECT index FROM input WHERE id = ANY (ARRAY(SELECT id FROM inserted))`;

const UPDATE_RUNS = /* sql */ `
UPDATE runs SET status = input.status, skip_reason = "skipReason", steps = input.steps,
  due_at = "dueAt", version = input.version
FROM json_to_recordset($1) AS input (
  index integer, id uuid, status text, "skipReason" text, steps jsonb, "dueAt" timestamptz,
  version integer
)
WHERE runs.id = ANY (ARRAY[input.id]) AND runs.version = input.version - 1
RETURNING input.index`;

const LOAD_PROGRESS = /* sql */ `
SELECT input.index, run.id, home_id AS "homeId", user_id AS "userId", source,
  scenario_id AS "scenarioId", exclusion_key AS "exclusionKey", automation_chain AS "automationChain",
  status, skip_reason AS "skipReason", unmet_condition AS "unmetCondition", steps,
  started_at AS "startedAt", version, due_at AS "dueAt",
  to_json(array_remove(ARRAY(
    SELECT (
      SELECT jsonb_build_object(
        'requestId', request_id, 'status', status, 'reason', reason, 'expiresAt', due_at
      )
      FROM commands
      WHERE request_id = (step->'delivery'->>'requestId')::uuid
        AND home_id IS NOT DISTINCT FROM run.home_id
    ) FROM jsonb_array_elements(steps) step
  ), NULL)) AS outcomes,
  (
    SELECT status FROM runs
    WHERE source_id = run.source_id AND id <> run.id AND status = ANY ('{${RUN_RESULTS.join()}}')
    ORDER BY sequence DESC LIMIT 1
  ) AS "previousResult"
FROM json_to_recordset($1) AS input (index integer, id uuid)
JOIN runs run ON run.id = ANY (ARRAY[input.id])`;

// A device comes with its door contact, whose state decides whether it may close.
const LOAD_SNAPSHOTS = /* sql */ `
SELECT input.index,
  ${CONNECTION_NUMBER} AS "connectionNumber",
  to_json(ARRAY(
    SELECT json_build_object(
      'id', id, 'protocol', protocol, 'kind', kind, 'traits', traits, 'state', state,
      'reachable', reachable, 'reversed', reversed, 'keepOn', keep_on,
      'doorContactId', door_contact_id, 'favouritePosition', favourite_position,
      'isDeleted', deleted_at IS NOT NULL
    )
    FROM devices
    WHERE id = ANY (
      "deviceIds" || ARRAY(SELECT door_contact_id FROM devices WHERE id = ANY ("deviceIds"))
    )
  )) AS devices
FROM json_to_recordset($1) AS input (index integer, "homeId" uuid, "deviceIds" uuid[])`;

/** Batched, because the routines of thousands of homes fall due in the same second. */
export function defineRunStatements({ batchedStatements: { define } }: Runtime) {
  const loadSnapshotRow = define<{ homeId: string; deviceIds: string[] }, SnapshotRow>({
    name: 'load-home-snapshots',
    text: LOAD_SNAPSHOTS,
  });

  async function loadSnapshot({
    homeId,
    steps,
  }: Pick<RunRow, 'homeId' | 'steps'>): Promise<HomeSnapshot> {
    const deviceIds = steps.map(({ action }) => action.deviceId);
    const row = await loadSnapshotRow({ homeId, deviceIds });
    const devicesById = new Map<string, GuardedDevice>();
    for (const device of row?.devices ?? []) {
      if (device.isDeleted) continue;
      const state = device.reversed ? mirrorCoverState(device.state) : device.state;
      devicesById.set(device.id, { ...device, state });
    }
    return { connectionNumber: row?.connectionNumber ?? null, devicesById };
  }

  return {
    /**
     * Yields no row if the id or the exclusion key is taken, a reset has overtaken the run, or the
     * hub connection `connectionNumber` has been replaced.
     */
    insertRun: define<RunRow & { connectionNumber?: number | null }, object>({
      name: 'insert-runs',
      text: INSERT_RUNS,
    }),
    /** Yields no row unless the stored version is the one before `version`. */
    updateRun: define<RunRow, object>({ name: 'update-runs', text: UPDATE_RUNS }),
    loadProgress: define<{ id: string }, RunProgress>({ name: 'load-runs', text: LOAD_PROGRESS }),
    loadSnapshot,
  };
}

export type RunStatements = ReturnType<typeof defineRunStatements>;
