import type { Transfer, TransferKind } from '@home-energy/core/api/ownership';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, requireFound } from '../../http/api-error.ts';
import { schedulePruning } from '../../runtime/pruning.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { HomeRow } from '../homes/tables.ts';
import { lockReceivedOffer, type Offers } from '../people/offers.ts';
import { runAsOwner } from '../people/owner-transaction.ts';
import { findMember, getOwner, type MemberKey } from '../people/queries.ts';
import { createHandovers, type HandoverDependencies } from './handovers.ts';
import { deleteTransfer, findPendingTransfer, listReceivedTransfers } from './queries.ts';

interface Dependencies extends HandoverDependencies {
  offers: Offers;
}

/** A home has at most one pending transfer, which changes nothing until it is accepted. */
export function createTransfers(runtime: Runtime, dependencies: Dependencies) {
  const { db, clock } = runtime;
  const { members, offers } = dependencies;
  const handoversByKind = createHandovers(runtime, dependencies);
  schedulePruning(runtime, 'transfers', 'expiresAt');
  members.onRoleEnded(deleteTransfer);

  async function insertTransfer(
    transaction: Database,
    home: HomeRow,
    recipient: { kind: TransferKind; email: string; userId?: string },
  ): Promise<Transfer> {
    if (await findPendingTransfer(transaction, home.id, clock.nowMs())) {
      throw new ApiError('transfer-pending', 'The home already has a pending transfer');
    }
    // An expired one may not have been pruned yet.
    await deleteTransfer(transaction, { homeId: home.id });
    const transfer = await transaction
      .insertInto('transfers')
      .values({ ...recipient, homeId: home.id, expiresAt: offers.getExpiryTimestamp() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await offers.announceOffer(transaction, home, transfer);
    return transfer;
  }

  async function startTransfer(owner: MemberKey, userId: string) {
    await offers.consumeAttempt(owner.userId);
    return runAsOwner(db, owner, async (transaction, home) => {
      const member = await findMember(transaction, { homeId: home.id, userId });
      if (member?.role !== 'member') throw ApiError.atField('userId', 'not-a-member');
      return insertTransfer(transaction, home, { kind: 'swap', email: member.email, userId });
    });
  }

  async function startMoveOut(owner: MemberKey, email: string) {
    await offers.consumeAttempt(owner.userId);
    return runAsOwner(db, owner, async (transaction, home) => {
      const { email: ownerEmail } = await getOwner(transaction, home.id);
      if (email === ownerEmail) throw ApiError.atField('email', 'own-email');
      return insertTransfer(transaction, home, { kind: 'move-out', email });
    });
  }

  function cancelTransfer(owner: MemberKey) {
    return runAsOwner(db, owner, async (transaction, home) => {
      const transfer = await deleteTransfer(transaction, { homeId: home.id });
      await offers.announceCancellation(transaction, requireFound(transfer, 'A pending transfer'));
    });
  }

  function answerTransfer(userId: string, id: string, { isAccepted }: { isAccepted: boolean }) {
    return runTransaction(db, async (transaction) => {
      const { home, offer } = await lockReceivedOffer(transaction, id, () =>
        listReceivedTransfers(transaction, userId, clock.nowMs()),
      );
      const recipient = { homeId: home.id, userId };

      await deleteTransfer(transaction, { homeId: home.id });
      await offers.announceAnswer(transaction, recipient, {
        type: 'transfer-answered',
        isAccepted,
      });
      if (isAccepted) await handoversByKind[offer.kind](transaction, home, userId);
      return { homeId: home.id };
    });
  }

  return { startTransfer, startMoveOut, cancelTransfer, answerTransfer };
}

export type Transfers = ReturnType<typeof createTransfers>;
