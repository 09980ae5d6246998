import {
  memberAccessSchema,
  removeMember,
  updateMember,
  type Member,
} from '@home-energy/core/api/people';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useIsOnline } from '../../data/index.ts';
import { Button, FormSheet, IconDisc, ListRow, SubmitButton, useConfirm } from '../../ui/index.ts';
import { AccessFields } from './access-fields.tsx';

const ROLE_ICONS = { owner: KeyRound, member: User, installer: Wrench };

interface MemberSheetProps {
  member: Member;
  onClose(): void;
}

function RemoveButton({ member: { userId, displayName }, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const removeMutation = useHomeMutation(removeMember);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('people.removeTitle', { name: displayName }),
      message: t('people.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) removeMutation.mutate({ params: { userId } }, { onSuccess: onClose });
  }

  return (
    <Button
      variant="danger"
      label={t('people.remove')}
      disabled={!isOnline}
      loading={removeMutation.isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}

function MemberSheet({ member, onClose }: MemberSheetProps) {
  const { userId, displayName, email, role, energyAccess } = member;
  const updateMutation = useHomeMutation(updateMember);
  return (
    <FormSheet
      title={displayName}
      schema={memberAccessSchema}
      initialValues={{ role, energyAccess }}
      onSubmit={(body) => updateMutation.mutateAsync({ params: { userId }, body })}
      onClose={onClose}
    >
      <AccessFields email={email} />
      <SubmitButton />
      <RemoveButton member={member} onClose={onClose} />
    </FormSheet>
  );
}

export function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { displayName, email, role, energyAccess } = member;
  const leading = <IconDisc icon={ROLE_ICONS[role]} />;

  if (role === 'owner') {
    const subtitle = `${email}\n${t('common.roles.owner')}`;
    return <ListRow leading={leading} title={displayName} subtitle={subtitle} />;
  }
  return (
    <>
      <ListRow
        leading={leading}
        title={displayName}
        subtitle={`${email}\n${t(energyAccess ? 'people.seesEnergy' : 'people.seesNoEnergy')}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <MemberSheet member={member} onClose={() => setIsEditing(false)} />}
    </>
  );
}
