import { acceptTransfer, declineTransfer } from '@home-energy/core/api/ownership';
import { acceptInvitation, declineInvitation } from '@home-energy/core/api/people';
import { useApiMutation } from '../../data/index.ts';
import { WHOLE_HISTORY_REQUEST } from '../privacy/whole-history-request.ts';
import { OfferCard } from './offer-card.tsx';
import { useOffers } from './use-offers.ts';

/** One card for each open offer, and nothing while there is none. */
export function OfferCards() {
  const { invitations, transfers } = useOffers();
  const acceptInvitationMutation = useApiMutation(acceptInvitation);
  const declineInvitationMutation = useApiMutation(declineInvitation);
  const acceptTransferMutation = useApiMutation(acceptTransfer);
  const declineTransferMutation = useApiMutation(declineTransfer);

  return (
    <>
      {transfers.map((transfer) => {
        const input = { params: { transferId: transfer.id } };
        return (
          <OfferCard
            key={transfer.id}
            offer={transfer}
            kind={transfer.kind}
            onAccept={() => acceptTransferMutation.mutateAsync(input, WHOLE_HISTORY_REQUEST)}
            onDecline={() => declineTransferMutation.mutateAsync(input)}
          />
        );
      })}
      {invitations.map((invitation) => {
        const input = { params: { invitationId: invitation.id } };
        return (
          <OfferCard
            key={invitation.id}
            offer={invitation}
            kind={invitation.role}
            onAccept={() => acceptInvitationMutation.mutateAsync(input)}
            onDecline={() => declineInvitationMutation.mutateAsync(input)}
          />
        );
      })}
    </>
  );
}
