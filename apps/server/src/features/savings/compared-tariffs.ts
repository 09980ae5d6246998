import {
  MAX_COMPARED_TARIFFS,
  type ComparedTariff,
  type ComparedTariffDraft,
} from '@home-energy/core/api/savings';
import { toNameKey } from '@home-energy/core/model/names';
import { translateConstraints } from '../../db/constraints.ts';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { requireFound } from '../../http/api-error.ts';
import { requireCapacity } from '../homes/queries.ts';
import { listFeedIds } from '../tariffs/feeds.ts';

const COLUMNS = ['id', 'name', 'tariff'] as const;

const reportInvalidField = translateConstraints({
  compared_tariffs_name_unique: { path: 'name', code: 'name-taken' },
});

function toRow({ name, tariff }: ComparedTariffDraft) {
  const feedIds = listFeedIds(tariff);
  return { name, nameKey: toNameKey(name), tariff: JSON.stringify(tariff), feedIds };
}

export function listComparedTariffs(db: Database, homeId: string): Promise<ComparedTariff[]> {
  const query = db.selectFrom('comparedTariffs').select(COLUMNS).where('homeId', '=', homeId);
  return query.orderBy('nameKey').execute();
}

export function createComparedTariff(db: Database, homeId: string, draft: ComparedTariffDraft) {
  return runTransaction(db, async (transaction) => {
    await requireCapacity(transaction, homeId, 'comparedTariffs', MAX_COMPARED_TARIFFS);
    return transaction
      .insertInto('comparedTariffs')
      .values({ ...toRow(draft), homeId })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow()
      .catch(reportInvalidField);
  });
}

export async function updateComparedTariff(
  db: Database,
  homeId: string,
  { id, ...draft }: ComparedTariff,
) {
  const row = await db
    .updateTable('comparedTariffs')
    .set(toRow(draft))
    .where((eb) => eb.and({ homeId, id }))
    .returning(COLUMNS)
    .executeTakeFirst()
    .catch(reportInvalidField);
  return requireFound(row, 'comparedTariffId');
}

export async function deleteComparedTariff(db: Database, homeId: string, id: string) {
  const deletion = db.deleteFrom('comparedTariffs').where((eb) => eb.and({ homeId, id }));
  requireFound(await deletion.returning('id').executeTakeFirst(), 'comparedTariffId');
}
