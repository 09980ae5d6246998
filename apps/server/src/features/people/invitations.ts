import {
  MAX_PEOPLE_PER_HOME,
  type Invitation,
  type InvitationDraft,
} from '@home-energy/core/api/people';
import { DEFAULT_ENERGY_ACCESS } from '@home-energy/core/rules/permissions';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ApiError, requireBelowLimit, requireFound } from '../../http/api-error.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import type { Members } from './members.ts';
import { lockReceivedOffer, type Offers } from './offers.ts';
import { runAsOwner } from './owner-transaction.ts';
import {
  deleteInvitation,
  findMember,
  insertMember,
  listInvitations,
  listMembers,
  listReceivedInvitations,
  type MemberKey,
} from './queries.ts';

interface Dependencies {
  live: Live;
  members: Members;
  offers: Offers;
}

/** An invitation is a membership in the state `invited`, which names an address and no user. */
export function createInvitations({ db, clock }: Runtime, { live, members, offers }: Dependencies) {
  async function requireInvitable(transaction: Database, homeId: string, email: string) {
    const activeMembers = await listMembers(transaction, homeId);
    if (activeMembers.some((member) => member.email === email)) {
      throw ApiError.atField('email', 'already-member');
    }
    const invitations = await listInvitations(transaction, homeId, clock.nowMs());
    requireBelowLimit(activeMembers.length + invitations.length, MAX_PEOPLE_PER_HOME, 'people');
  }

  async function createInvitation(owner: MemberKey, draft: InvitationDraft): Promise<Invitation> {
    const { email, role, energyAccess = DEFAULT_ENERGY_ACCESS[role] } = draft;
    await offers.consumeAttempt(owner.userId);

    return runAsOwner(db, owner, async (transaction, home) => {
      const replaced = await deleteInvitation(transaction, home.id, { invitedEmail: email });
      if (replaced) await offers.announceCancellation(transaction, replaced);
      await requireInvitable(transaction, home.id, email);
      if (role === 'installer') await members.vacateInstallerRole(transaction, home);

      const terms = { role, energyAccess, expiresAt: offers.getExpiryTimestamp() };
      const createdAt = toTimestamp(clock.nowMs());
      const { id } = await transaction
        .insertInto('memberships')
        .values({ ...terms, homeId: home.id, invitedEmail: email, state: 'invited', createdAt })
        .returning('id')
        .executeTakeFirstOrThrow();
      await offers.announceOffer(transaction, home, { id, kind: role, email });
      return { ...terms, id, email };
    });
  }

  function cancelInvitation(owner: MemberKey, id: string) {
    return runAsOwner(db, owner, async (transaction, home) => {
      const invitation = await deleteInvitation(transaction, home.id, { id });
      await offers.announceCancellation(transaction, requireFound(invitation, 'invitationId'));
    });
  }

  function answerInvitation(userId: string, id: string, { isAccepted }: { isAccepted: boolean }) {
    return runTransaction(db, async (transaction) => {
      const { offer } = await lockReceivedOffer(transaction, id, () =>
        listReceivedInvitations(transaction, userId, clock.nowMs()),
      );
      const { homeId, role, energyAccess } = offer;
      const recipient = { homeId, userId };

      await deleteInvitation(transaction, homeId, { id });
      await offers.announceAnswer(transaction, recipient, {
        type: 'invitation-answered',
        isAccepted,
      });
      // A member who corrects an unconfirmed address can find an invitation to their own home.
      if (isAccepted && !(await findMember(transaction, recipient))) {
        await insertMember(transaction, { ...recipient, role, energyAccess }, clock.nowMs());
        live.recheckAccess(transaction, userId);
      }
      return { homeId };
    });
  }

  return { createInvitation, cancelInvitation, answerInvitation };
}

export type Invitations = ReturnType<typeof createInvitations>;
