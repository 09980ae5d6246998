import * as z from 'zod';
import { emailSchema, idSchema, timestampSchema } from '../model/fields.ts';
import { defineEndpoint } from './endpoint.ts';
import { homeConfirmationSchema } from './lifecycle.ts';
import { acceptedOfferSchema, receivedOfferSchema } from './people.ts';

/** `swap` exchanges two roles. `move-out` also resets the home and removes everyone else. */
export const transferKindSchema = z.enum(['swap', 'move-out']);
export type TransferKind = z.infer<typeof transferKindSchema>;

const transferSchema = z.object({
  id: idSchema,
  kind: transferKindSchema,
  /** Of the future owner. */
  email: z.string(),
  expiresAt: timestampSchema,
});
export type Transfer = z.infer<typeof transferSchema>;

const receivedTransferSchema = receivedOfferSchema.extend({ kind: transferKindSchema });
export type ReceivedTransfer = z.infer<typeof receivedTransferSchema>;

export const getPendingTransfer = defineEndpoint({
  method: 'GET',
  path: '/homes/:homeId/transfer',
  summary: 'Read the transfer that waits for an answer, if any',
  access: 'home.administer',
  response: z.object({ transfer: transferSchema.nullable() }),
  topics: ['people'],
});

export const startTransfer = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/transfer',
  summary: 'Offer ownership to a member. On acceptance, the owner becomes a member',
  access: 'home.administer',
  body: z.object({ userId: idSchema }),
  response: transferSchema,
  topics: ['people'],
});

export const startMoveOut = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/move-out',
  summary: 'Offer the home to its next occupant. Acceptance resets it and removes everyone else',
  access: 'home.administer',
  body: homeConfirmationSchema.extend({ email: emailSchema }),
  response: transferSchema,
  topics: ['people'],
});

export const cancelTransfer = defineEndpoint({
  method: 'DELETE',
  path: '/homes/:homeId/transfer',
  summary: 'Cancel the pending transfer',
  access: 'home.administer',
  topics: ['people'],
});

export const listReceivedTransfers = defineEndpoint({
  method: 'GET',
  path: '/transfers',
  summary: 'List the homes that are offered to the caller',
  access: 'signed-in',
  response: z.array(receivedTransferSchema),
  topics: ['people', 'account'],
});

export const acceptTransfer = defineEndpoint({
  method: 'POST',
  path: '/transfers/:transferId/accept',
  summary: 'Become the owner',
  access: 'signed-in',
  response: acceptedOfferSchema,
  topics: ['people', 'homes', 'notices'],
});

export const declineTransfer = defineEndpoint({
  method: 'POST',
  path: '/transfers/:transferId/decline',
  summary: 'Decline a transfer',
  access: 'signed-in',
  topics: ['people', 'notices'],
});
