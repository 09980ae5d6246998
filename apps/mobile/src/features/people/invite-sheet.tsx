import {
  createInvitation,
  type AssignableRole,
  type InvitationDraft,
} from '@home-energy/core/api/people';
import { DEFAULT_ENERGY_ACCESS } from '@home-energy/core/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../data/index.ts';
import { EmailField, FormSheet, showToast, SubmitButton } from '../../ui/index.ts';
import { AccessFields } from './access-fields.tsx';

export function InviteSheet({ role, onClose }: { role: AssignableRole; onClose(): void }) {
  const { t } = useTranslation();
  const inviteMutation = useHomeMutation(createInvitation);

  async function sendInvitation(body: InvitationDraft) {
    await inviteMutation.mutateAsync({ body });
    showToast(t('people.invitationSent', { email: body.email }));
  }

  return (
    <FormSheet
      title={t('people.newInvitation')}
      schema={createInvitation.body}
      initialValues={{ email: '', role, energyAccess: DEFAULT_ENERGY_ACCESS[role] }}
      footer={<SubmitButton label={t('people.sendInvitation')} />}
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          <EmailField
            name="email"
            label={t('accounts.email')}
            hint={t('people.emailHint')}
            autoComplete="off"
            autoFocus
          />
          <AccessFields email={values.email} />
        </>
      )}
    </FormSheet>
  );
}
