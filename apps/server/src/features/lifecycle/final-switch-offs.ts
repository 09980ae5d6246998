import { COMMAND_TIMEOUT_MS } from '@home-energy/core/model/command';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { HomeRow } from '../homes/tables.ts';
import type { Live } from '../live/live.ts';
import { findPendingDelivery } from '../runs/owed-command-status.ts';
import type { Runs } from '../runs/runs.ts';

function selectOwedCommands(db: Database, homeId: string) {
  return db.selectFrom('owedCommands as owed').selectAll('owed').where('owed.homeId', '=', homeId);
}

/** Resolves once no attempt awaits the hub's answer, or after a command's timeout. */
async function waitForAnswers({ db, clock }: Runtime, live: Live, homeId: string) {
  const unansweredAttempts = selectOwedCommands(db, homeId)
    .innerJoin('commands', 'commands.requestId', 'owed.requestId')
    .where('commands.status', '=', 'sent');
  const releaseCallbacks: (() => void)[] = [];

  await new Promise<void>((resolve, reject) => {
    function checkAttempts() {
      unansweredAttempts.execute().then((attempts) => {
        if (attempts.length === 0) resolve();
      }, reject);
    }
    releaseCallbacks.push(
      clock.setTimer(COMMAND_TIMEOUT_MS, resolve),
      live.subscribeToHome(homeId, ({ type }) => {
        if (type === 'command') checkAttempts();
      }),
    );
    checkAttempts();
  }).finally(() => releaseCallbacks.forEach((release) => release()));
}

/**
 * Cancels a home's runs, and throws unless every "off" that they owe has arrived. A deleted home
 * has no hub through which to repeat one.
 */
export async function requireSwitchOffsDelivered(
  runtime: Runtime,
  { live, runs }: { live: Live; runs: Runs },
  { id: homeId, name: homeName }: Pick<HomeRow, 'id' | 'name'>,
): Promise<void> {
  const { db, clock } = runtime;
  await runTransaction(db, (transaction) => runs.cancelRunsOfHome(transaction, homeId));
  await runs.retryOwedCommands({ homeId });
  await waitForAnswers(runtime, live, homeId);

  for (const owed of await selectOwedCommands(db, homeId).execute()) {
    const delivery = await findPendingDelivery(db, owed, clock.nowMs());
    if (!delivery) continue;
    throw new ApiError('switch-off-pending', `Device ${owed.deviceId} has not acked its "off"`, {
      details: { deviceName: delivery.device.name, homeName },
    });
  }
}
