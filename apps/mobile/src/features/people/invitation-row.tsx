import { cancelInvitation, createInvitation, type Invitation } from '@home-energy/core/api/people';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useIsOnline } from '../../data/index.ts';
import { Button, IconDisc, ListRow, Sheet, showToast, Text, useFormat } from '../../ui/index.ts';

function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose(): void }) {
  const { id: invitationId, email, role, energyAccess } = invitation;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resendMutation = useHomeMutation(createInvitation);
  const cancelMutation = useHomeMutation(cancelInvitation);

  function announceResend() {
    showToast(t('people.invitationSent', { email }));
    onClose();
  }

  return (
    <Sheet title={email} onClose={onClose}>
      <Text color="secondary">
        {t(isOnline ? 'people.invitationPending' : 'common.offlineWrite')}
      </Text>
      <Button
        variant="secondary"
        label={t('people.resend')}
        disabled={!isOnline}
        loading={resendMutation.isPending}
        onPress={() =>
          resendMutation.mutate(
            { body: { email, role, energyAccess } },
            { onSuccess: announceResend },
          )
        }
      />
      <Button
        variant="danger"
        label={t('people.cancelInvitation')}
        disabled={!isOnline}
        loading={cancelMutation.isPending}
        onPress={() => cancelMutation.mutate({ params: { invitationId } }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}

export function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconDisc icon={Mail} />}
        title={invitation.email}
        subtitle={t('people.invitedUntil', {
          date: formatInstantDate(invitation.expiresAt, 'dayMonth'),
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InvitationSheet invitation={invitation} onClose={() => setIsOpen(false)} />}
    </>
  );
}
