import * as api from '@home-energy/core/api/people';
import type { Router } from '../../http/router.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import type { Invitations } from './invitations.ts';
import type { Members } from './members.ts';
import { toMemberKey } from './owner-transaction.ts';
import { listInvitations, listMembers, listReceivedInvitations } from './queries.ts';

export function registerPeopleRoutes(
  router: Router,
  { db, clock }: Runtime,
  { invitations, members }: { invitations: Invitations; members: Members },
) {
  router.handle(api.listPeople, async ({ home }) => ({
    members: await listMembers(db, home.id),
    invitations: await listInvitations(db, home.id, clock.nowMs()),
  }));
  router.handle(api.updateMember, (context) =>
    members.updateMember(toMemberKey(context), context.params.userId, context.body),
  );
  router.handle(api.removeMember, (context) =>
    members.removeMember(toMemberKey(context), context.params.userId),
  );
  router.handle(api.leaveHome, (context) => members.leaveHome(toMemberKey(context)));

  router.handle(api.createInvitation, (context) =>
    invitations.createInvitation(toMemberKey(context), context.body),
  );
  router.handle(api.cancelInvitation, (context) =>
    invitations.cancelInvitation(toMemberKey(context), context.params.invitationId),
  );
  router.handle(api.listReceivedInvitations, ({ caller }) =>
    listReceivedInvitations(db, caller.userId, clock.nowMs()),
  );
  router.handle(api.acceptInvitation, ({ caller, params }) =>
    invitations.answerInvitation(caller.userId, params.invitationId, { isAccepted: true }),
  );
  router.handle(api.declineInvitation, async ({ caller, params }) => {
    await invitations.answerInvitation(caller.userId, params.invitationId, { isAccepted: false });
  });
}
