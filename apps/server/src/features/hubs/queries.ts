import type { HubStatus } from '@home-energy/core/api/homes';
import { toTimestamp } from '@home-energy/core/rules/time';
import { sql } from 'kysely';
import type { BatchedStatements } from '../../db/batched-statements.ts';
import type { Database } from '../../db/database.ts';
import { isInstanceDead } from '../../db/instance-lock.ts';
import { hashSecret } from '../../runtime/secrets.ts';

const homeIdOfHub = sql<string | null>`(SELECT id FROM homes WHERE hub_serial = hubs.serial)`;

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

export function markHubOnline(
  db: Database,
  serial: string,
  { instanceId, startedAtMs }: { instanceId: number; startedAtMs: number },
) {
  return db
    .updateTable('hubs')
    .set((eb) => ({
      connectionNumber: eb('connectionNumber', '+', 1),
      instanceId,
      startedAt: toTimestamp(startedAtMs),
      offlineSince: null,
      isSynchronized: false,
    }))
    .where('serial', '=', serial)
    .returning(['serial', 'epoch', 'connectionNumber', homeIdOfHub.as('homeId')])
    .executeTakeFirstOrThrow();
}

export type OnlineHub = Awaited<ReturnType<typeof markHubOnline>>;

/** Add a `where` that names the hubs. */
export function buildOfflineUpdate(db: Database, offlineSinceMs: number) {
  return db
    .updateTable('hubs')
    .set({ instanceId: null, offlineSince: toTimestamp(offlineSinceMs) })
    .where('instanceId', 'is not', null)
    .returning(homeIdOfHub.as('homeId'));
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
