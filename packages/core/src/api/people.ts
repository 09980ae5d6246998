import * as z from 'zod';
import { emailSchema, idSchema, timestampSchema } from '../model/fields.ts';
import { ROLES } from '../rules/permissions.ts';
import { defineEndpoint } from './endpoint.ts';

/** How long an invitation or a transfer waits for its answer. */
export const OFFER_LIFETIME_DAYS = 7;
/** The screen that their mails link to, in a browser or through the phone app's URL scheme. */
export const OFFERS_LINK_PATH = '/invitations';
export const APP_URL_SCHEME = 'homeenergy';
/** Members and open invitations together. */
export const MAX_PEOPLE_PER_HOME = 50;

/** Only a transfer makes an owner. */
export const ASSIGNABLE_ROLES = ['member', 'installer'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

export const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  energyAccess: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberAccessSchema = z.object({
  role: z.enum(ASSIGNABLE_ROLES),
  energyAccess: z.boolean(),
});
export type MemberAccess = z.infer<typeof memberAccessSchema>;

export const invitationSchema = memberAccessSchema.extend({
  id: idSchema,
  email: z.string(),
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

const peopleSchema = z.object({
  members: z.array(memberSchema),
  invitations: z.array(invitationSchema),
});
export type People = z.infer<typeof peopleSchema>;

/** All that the recipient of an invitation or a transfer learns of the home before accepting. */
export const receivedOfferSchema = z.object({
  id: idSchema,
  homeName: z.string(),
  ownerName: z.string(),
  expiresAt: timestampSchema,
});
export type ReceivedOffer = z.infer<typeof receivedOfferSchema>;

const receivedInvitationSchema = receivedOfferSchema.extend(memberAccessSchema.shape);
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;

export const acceptedOfferSchema = z.object({ homeId: idSchema });

export const listPeople = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/people',
  summary: 'List the members and the open invitations',
  access: 'home.administer',
  response: peopleSchema,
  topics: ['people'],
});

export const createInvitation = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/invitations',
  summary:
    'Invite an address, or invite it again. A new installer revokes the previous one at once',
  access: 'home.administer',
  /** `energyAccess` defaults by role. */
  body: memberAccessSchema.partial({ energyAccess: true }).extend({ email: emailSchema }),
  response: invitationSchema,
  topics: ['people'],
});
export type InvitationDraft = z.infer<typeof createInvitation.body>;

export const cancelInvitation = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/invitations/:invitationId',
  summary: 'Cancel an invitation',
  access: 'home.administer',
  topics: ['people'],
});

export const updateMember = defineEndpoint({
  method: 'PATCH',
  path: '/homes/:homeId/members/:userId',
  summary: 'Change a role or energy access. A new role alone takes its default energy access',
  access: 'home.administer',
  body: memberAccessSchema.partial(),
  topics: ['people'],
});

export const removeMember = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/members/:userId',
  summary: 'Remove a member or the installer',
  access: 'home.administer',
  topics: ['people'],
});

export const leaveHome = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/membership',
  summary: 'Leave a home',
  access: 'home.leave',
  topics: ['people', 'homes'],
});

export const listReceivedInvitations = defineEndpoint({
  method: 'GET',
  path: '/invitations',
  summary: "List the open invitations to the caller's address, once it is confirmed",
  access: 'signed-in',
  response: z.array(receivedInvitationSchema),
  topics: ['people', 'account'],
});

export const acceptInvitation = defineEndpoint({
  method: 'POST',
  path: '/invitations/:invitationId/accept',
  summary: 'Accept an invitation',
  access: 'signed-in',
  response: acceptedOfferSchema,
  topics: ['people', 'homes', 'notices'],
});

export const declineInvitation = defineEndpoint({
  method: 'POST',
  path: '/invitations/:invitationId/decline',
  summary: 'Decline an invitation',
  access: 'signed-in',
  topics: ['people', 'notices'],
});
