import {
  MAX_TARIFF_VERSIONS_PER_HOME,
  type TariffVersion,
  type TariffVersionDraft,
} from '@home-energy/core/api/tariffs';
import { sql } from 'kysely';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/api-error.ts';
import { lockHome, requireCapacity } from '../homes/queries.ts';
import { listFeedIds } from './feeds.ts';

const VERSION_COLUMNS = ['id', 'validFrom', 'tariff'] as const;

const reportInvalidField = translateConstraints({
  tariff_versions_date_unique: { path: 'validFrom', code: 'tariff-date-taken' },
});

function toRow({ validFrom, tariff }: TariffVersionDraft) {
  return { validFrom, tariff: JSON.stringify(tariff), feedIds: listFeedIds(tariff) };
}

/** A bill adds up amounts across versions, so all of a home's versions share one currency. */
async function setCurrency(transaction: Database, homeId: string, currency: string) {
  await transaction
    .updateTable('tariffVersions')
    .set({ tariff: sql`tariff || ${JSON.stringify({ currency })}::jsonb` })
    .where('homeId', '=', homeId)
    .execute();
}

/** Newest first. */
export function listVersions(db: Database, homeId: string): Promise<TariffVersion[]> {
  return db
    .selectFrom('tariffVersions')
    .select(VERSION_COLUMNS)
    .where('homeId', '=', homeId)
    .orderBy('validFrom', 'desc')
    .execute();
}

export function createVersion(db: Database, homeId: string, draft: TariffVersionDraft) {
  return runTransaction(db, async (transaction) => {
    await requireCapacity(transaction, homeId, 'tariffVersions', MAX_TARIFF_VERSIONS_PER_HOME);
    await setCurrency(transaction, homeId, draft.tariff.currency);
    return transaction
      .insertInto('tariffVersions')
      .values({ ...toRow(draft), homeId })
      .returning(VERSION_COLUMNS)
      .executeTakeFirstOrThrow()
      .catch(reportInvalidField);
  });
}

export function updateVersion(db: Database, homeId: string, { id, ...draft }: TariffVersion) {
  return runTransaction(db, async (transaction) => {
    await lockHome(transaction, homeId);
    await setCurrency(transaction, homeId, draft.tariff.currency);
    const version = await transaction
      .updateTable('tariffVersions')
      .set(toRow(draft))
      .where((eb) => eb.and({ homeId, id }))
      .returning(VERSION_COLUMNS)
      .executeTakeFirst()
      .catch(reportInvalidField);
    return requireFound(version, 'tariffId');
  });
}

export async function deleteVersion(db: Database, homeId: string, id: string): Promise<void> {
  const deletion = db.deleteFrom('tariffVersions').where((eb) => eb.and({ homeId, id }));
  requireFound(await deletion.returning('id').executeTakeFirst(), 'tariffId');
}
