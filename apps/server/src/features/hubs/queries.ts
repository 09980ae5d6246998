import type { HubStatus } from '@home-energy/core/api/homes';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { BatchedStatements } from '../../db/batched-statements.ts';
import type { Database } from '../../db/database.ts';
import { isInstanceDead } from '../../db/instance-lock.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { hashSecret } from '../../runtime/secrets.ts';
import { defineHubUpdate, IS_UNLOCKED_INPUT_HUB } from './hub-update.ts';

const HOME_ID_OF_HUB = /* sql */ `(SELECT id FROM homes WHERE hub_serial = hubs.serial)`;

const CHECK_SECRETS = /* sql */ `
SELECT index FROM json_to_recordset($1) AS login (index integer, serial text, "secretHash" text)
WHERE "secretHash" = (SELECT secret_hash FROM hubs WHERE serial = login.serial)`;

export function defineSecretCheck(statements: BatchedStatements) {
  const findLogin = statements.define<{ serial: string; secretHash: string }, object>({
    name: 'check-hub-secrets',
    text: CHECK_SECRETS,
  });
  return async (serial: string, secret: string) =>
    (await findLogin({ serial, secretHash: hashSecret(secret) })) !== undefined;
}

export function getHubStatus(db: Database, homeId: string): Promise<HubStatus> {
  return db
    .selectFrom('homes')
    .innerJoin('hubs', 'hubs.serial', 'homes.hubSerial')
    .select(['offlineSince', 'gateways'])
    .where('homes.id', '=', homeId)
    .executeTakeFirstOrThrow();
}

export interface OnlineHub {
  serial: string;
  epoch: number;
  connectionNumber: number;
  /** Null for an unclaimed hub. */
  homeId: string | null;
}

const MARK_HUBS_ONLINE = /* sql */ `
UPDATE hubs SET connection_number = connection_number + 1, instance_id = "instanceId",
  started_at = "startedAt", offline_since = NULL, is_synchronized = false
FROM json_to_recordset($1) AS input (index integer, serial text, "instanceId" integer, "startedAt" timestamptz)
WHERE ${IS_UNLOCKED_INPUT_HUB}
RETURNING index, hubs.serial, epoch, connection_number AS "connectionNumber", ${HOME_ID_OF_HUB} AS "homeId"`;

export function defineOnlineUpdate(runtime: Runtime) {
  return defineHubUpdate<{ serial: string; instanceId: number; startedAt: string }, OnlineHub>(
    runtime,
    { name: 'mark-hubs-online', text: MARK_HUBS_ONLINE },
  );
}

/** Add a `where` that names the hubs. */
export function buildOfflineUpdate(db: Database, offlineSinceMs: number) {
  return db
    .updateTable('hubs')
    .set({ instanceId: null, offlineSince: toTimestamp(offlineSinceMs) })
    .where('instanceId', 'is not', null)
    .returning(sql.raw<string | null>(HOME_ID_OF_HUB).as('homeId'));
}

export function markHubsOfDeadInstancesOffline(db: Database, nowMs: number) {
  const instances = db.selectFrom('hubs').select('instanceId').distinct().as('instances');
  const deadInstanceIds = db
    .selectFrom(instances)
    .select('instances.instanceId')
    .where(isInstanceDead('instances.instanceId'));
  return buildOfflineUpdate(db, nowMs).where('instanceId', 'in', deadInstanceIds).execute();
}

export function listHubsOfInstance(db: Database, instanceId: number) {
  return db
    .selectFrom('hubs')
    .select(['serial', 'epoch', 'connectionNumber'])
    .where('instanceId', '=', instanceId)
    .execute();
}
