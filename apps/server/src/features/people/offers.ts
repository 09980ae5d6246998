import type { OfferNotice } from '@home-energy/core/api/notices';
import { OFFER_LIFETIME_DAYS } from '@home-energy/core/api/people';
import { DAY_MS } from '@home-energy/core/durations';
import { toTimestamp } from '@home-energy/core/rules/time';
import type { Database } from '../../db/database.ts';
import { runAfterCommit } from '../../db/transaction.ts';
import { requireFound } from '../../http/api-error.ts';
import { createMailQueue } from '../../runtime/mail-queue.ts';
import { createRateLimit } from '../../runtime/rate-limit.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { findUserByEmail, getUser } from '../accounts/users.ts';
import { lockHome } from '../homes/queries.ts';
import type { HomeRow } from '../homes/tables.ts';
import type { Live } from '../live/live.ts';
import type { Notices } from '../notices/notices.ts';
import { composeOfferMail, type OfferMail } from './offer-mails.ts';
import { getOwner, type MemberKey } from './queries.ts';

/** Each offer mails an address of the owner's choice. */
export const OFFER_RATE_LIMIT = { name: 'offer', maxAttempts: 60, windowMs: DAY_MS };

interface Offer {
  id: string;
  kind: OfferMail['kind'];
  email: string;
}

function toNoticeContent({ id, kind }: Offer, ownerName: string): OfferNotice {
  return kind === 'member' || kind === 'installer'
    ? { type: 'invitation', invitationId: id, role: kind, ownerName }
    : { type: 'transfer-request', transferId: id, kind, ownerName };
}

/** Locks the home of a received offer, and throws `not-found` unless the offer is still open. */
export async function lockReceivedOffer<Row extends { id: string; homeId: string }>(
  transaction: Database,
  offerId: string,
  listReceivedOffers: () => Promise<Row[]>,
) {
  async function getOffer() {
    const offer = (await listReceivedOffers()).find(({ id }) => id === offerId);
    return requireFound(offer, `Offer ${offerId}`);
  }
  const home = await lockHome(transaction, (await getOffer()).homeId);
  return { home, offer: await getOffer() };
}

/** The messages that invitations and transfers share: both are offers that await an answer. */
export function createOffers(
  runtime: Runtime,
  { live, notices }: { live: Live; notices: Notices },
) {
  const { clock, settings } = runtime;
  const offerLimit = createRateLimit(runtime, OFFER_RATE_LIMIT);
  const mailQueue = createMailQueue<OfferMail>(runtime, 'offer', (mail) =>
    Promise.resolve(composeOfferMail(mail, settings.publicUrl)),
  );

  function publishOfferChange(transaction: Database, userId: string) {
    runAfterCommit(transaction, () =>
      live.publishToUser(userId, { type: 'changed', topics: ['people', 'notices'] }),
    );
  }

  async function announceOffer(transaction: Database, home: HomeRow, offer: Offer) {
    const owner = await getOwner(transaction, home.id);
    const recipient = await findUserByEmail(transaction, offer.email);
    const mail = {
      kind: offer.kind,
      email: offer.email,
      language: (recipient ?? owner).language,
      ownerName: owner.displayName,
      homeName: home.name,
    };
    await mailQueue.schedule(transaction, mail, { key: offer.id, homeId: home.id });

    if (!recipient?.emailConfirmed) return;
    const content = toNoticeContent(offer, owner.displayName);
    await notices.alertUser(transaction, recipient.id, { homeId: home.id, content });
    publishOfferChange(transaction, recipient.id);
  }

  async function announceCancellation(transaction: Database, offer: Omit<Offer, 'kind'>) {
    await mailQueue.cancel(transaction, offer.id);
    const recipient = await findUserByEmail(transaction, offer.email);
    if (recipient) publishOfferChange(transaction, recipient.id);
  }

  /** Alerts the current owner, so call it before a transfer changes the roles. */
  async function announceAnswer(
    transaction: Database,
    { homeId, userId }: MemberKey,
    answer: { type: 'invitation-answered' | 'transfer-answered'; isAccepted: boolean },
  ) {
    const { displayName } = await getUser(transaction, userId);
    const owner = await getOwner(transaction, homeId);
    const content = { ...answer, personId: userId, personName: displayName };
    await notices.alertUser(transaction, owner.userId, { homeId, content });
    publishOfferChange(transaction, owner.userId);
  }

  return {
    /** Call it before the transaction, with the owner's id. */
    consumeAttempt: (ownerId: string) => offerLimit.consumeAttempt(ownerId),
    getExpiryTimestamp: () => toTimestamp(clock.nowMs() + OFFER_LIFETIME_DAYS * DAY_MS),
    announceOffer,
    announceCancellation,
    announceAnswer,
  };
}

export type Offers = ReturnType<typeof createOffers>;
