import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Runtime } from '../../runtime/runtime.ts';

/** A batch skips locked hubs, so that it can neither wait for a transaction nor deadlock. */
export const IS_UNLOCKED_INPUT_HUB = /* sql */ `hubs.serial = ANY (ARRAY(
  SELECT serial FROM hubs WHERE serial = input.serial FOR NO KEY UPDATE SKIP LOCKED
))`;

/** Defines a batched update of hubs' rows. Its SQL selects them with `IS_UNLOCKED_INPUT_HUB`. */
export function defineHubUpdate<Input extends { serial: string }, Row>(
  { batchedStatements }: Runtime,
  statement: { name: string; text: string },
) {
  const executeUpdate = batchedStatements.define<Input, Row>(statement);

  /** In a transaction, and for a hub that its batch skipped, it waits for the row's lock. */
  return async function updateHub(db: Database, input: Input): Promise<Row | undefined> {
    const batchedRow = db.isTransaction ? undefined : await executeUpdate(input);
    if (batchedRow) return batchedRow;

    return runTransaction(db, async (transaction) => {
      const hubQuery = transaction
        .selectFrom('hubs')
        .select('serial')
        .where('serial', '=', input.serial);
      await hubQuery.forNoKeyUpdate().execute();
      return executeUpdate(input, transaction);
    });
  };
}
