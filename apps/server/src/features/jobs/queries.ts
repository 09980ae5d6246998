import type { JobResult } from '@home-energy/core/model/gateway';
import type { Database } from '../../db/database.ts';
import type { JobRow } from './tables.ts';

export function selectJobs(db: Database, homeId: string) {
  return db.selectFrom('jobs').selectAll().where('homeId', '=', homeId);
}

export function findJob(db: Database, homeId: string, jobId: string) {
  return selectJobs(db, homeId).where('id', '=', jobId).executeTakeFirst();
}

/** Add a `where` that names the jobs. Those that have finished keep their result. */
export function buildResultUpdate(db: Database, result: JobResult) {
  return db
    .updateTable('jobs')
    .set('result', JSON.stringify(result))
    .where('result', 'is', null)
    .returning('homeId');
}

/** Deletes the jobs of the same type on the same gateway. */
export function buildJobDeletion(
  db: Database,
  { homeId, gatewayId, draft }: Pick<JobRow, 'homeId' | 'gatewayId' | 'draft'>,
) {
  return db.deleteFrom('jobs').where((eb) => eb.and({ homeId, gatewayId, type: draft.type }));
}

export function selectOnlineHubs(db: Database) {
  return db
    .selectFrom('hubs')
    .innerJoin('homes', 'homes.hubSerial', 'hubs.serial')
    .select(['hubs.connectionNumber', 'hubs.gateways'])
    .where('hubs.offlineSince', 'is', null);
}
