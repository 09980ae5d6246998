import { listReceivedTransfers } from '@home-energy/core/api/ownership';
import { listReceivedInvitations } from '@home-energy/core/api/people';
import { combineQueries, useApiQuery } from '../../data/index.ts';

/** The invitations and transfers that wait for the user's answer. */
export function useOffers() {
  const query = combineQueries({
    invitations: useApiQuery(listReceivedInvitations),
    transfers: useApiQuery(listReceivedTransfers),
  });
  const { invitations = [], transfers = [] } = query.data ?? {};
  return { query, invitations, transfers, offerCount: invitations.length + transfers.length };
}
