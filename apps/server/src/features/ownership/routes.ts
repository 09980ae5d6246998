import * as api from '@home-energy/core/api/ownership';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { requireHomeName } from '../lifecycle/confirmation.ts';
import { toMemberKey } from '../people/owner-transaction.ts';
import { findPendingTransfer, listReceivedTransfers } from './queries.ts';
import type { Transfers } from './transfers.ts';

export function registerOwnershipRoutes(
  router: Router,
  { db, clock }: Runtime,
  transfers: Transfers,
) {
  router.handle(api.getPendingTransfer, async ({ home }) => ({
    transfer: (await findPendingTransfer(db, home.id, clock.nowMs())) ?? null,
  }));
  router.handle(api.startTransfer, (context) =>
    transfers.startTransfer(toMemberKey(context), context.body.userId),
  );
  router.handle(api.startMoveOut, (context) => {
    requireHomeName(context.home, context.body.homeName);
    return transfers.startMoveOut(toMemberKey(context), context.body.email);
  });
  router.handle(api.cancelTransfer, (context) => transfers.cancelTransfer(toMemberKey(context)));

  router.handle(api.listReceivedTransfers, ({ caller }) =>
    listReceivedTransfers(db, caller.userId, clock.nowMs()),
  );
  router.handle(api.acceptTransfer, ({ caller, params }) =>
    transfers.answerTransfer(caller.userId, params.transferId, { isAccepted: true }),
  );
  router.handle(api.declineTransfer, async ({ caller, params }) => {
    await transfers.answerTransfer(caller.userId, params.transferId, { isAccepted: false });
  });
}
