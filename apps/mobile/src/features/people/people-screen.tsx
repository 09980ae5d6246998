import { listPeople, type AssignableRole, type People } from '@home-energy/core/api/people';
import type { HomeAccess } from '@home-energy/core/rules/permissions';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../data/index.ts';
import { IconDisc, List, ListRow, QueryView, Screen, Section } from '../../ui/index.ts';
import { InvitationRow } from './invitation-row.tsx';
import { InviteSheet } from './invite-sheet.tsx';
import { MemberRow } from './member-row.tsx';

interface RoleSectionProps {
  people: People;
  /** The owner is listed with the members. */
  role: AssignableRole;
}

function RoleSection({ people, role }: RoleSectionProps) {
  const { t } = useTranslation();
  const [isInviting, setIsInviting] = useState(false);
  const isInSection = (person: HomeAccess) =>
    (person.role === 'owner' ? 'member' : person.role) === role;
  const members = people.members.filter(isInSection);
  const invitations = people.invitations.filter(isInSection);
  const replacesInstaller = role === 'installer' && members.length + invitations.length > 0;

  return (
    <Section title={t(`people.sections.${role}`)} footer={t(`people.roleHints.${role}`)}>
      <List>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} />
        ))}
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.email} invitation={invitation} />
        ))}
        <ListRow
          leading={<IconDisc icon={replacesInstaller ? Repeat : Plus} />}
          title={t(replacesInstaller ? 'people.changeInstaller' : `people.invite.${role}`)}
          accessory={false}
          onPress={() => setIsInviting(true)}
        />
      </List>
      {isInviting && <InviteSheet role={role} onClose={() => setIsInviting(false)} />}
    </Section>
  );
}

export function PeopleScreen() {
  const peopleQuery = useHomeQuery(listPeople);
  return (
    <Screen refreshable>
      <QueryView query={peopleQuery}>
        {(people) => (
          <>
            <RoleSection people={people} role="member" />
            <RoleSection people={people} role="installer" />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
