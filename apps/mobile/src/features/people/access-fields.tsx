import { ASSIGNABLE_ROLES, listPeople, type MemberAccess } from '@home-energy/core/api/people';
import { DEFAULT_ENERGY_ACCESS } from '@home-energy/core/rules/permissions';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../data/index.ts';
import { Banner, Field, List, SegmentedControl, SwitchField } from '../../ui/index.ts';

/** Names whoever loses the installer's role if it goes to `email`. */
function InstallerWarning({ email }: { email: string }) {
  const { t } = useTranslation();
  const { members = [], invitations = [] } = useHomeQuery(listPeople).data ?? {};
  const installer = [...members, ...invitations].find(({ role }) => role === 'installer');
  if (!installer || installer.email === email) return null;

  const message =
    'displayName' in installer
      ? t('people.replacesInstaller', { name: installer.displayName })
      : t('people.replacesInvitation', { email: installer.email });
  return <Banner tone="warning" message={message} />;
}

/** The fields of `memberAccessSchema`, for the person at `email`. */
export function AccessFields({ email }: { email: string }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<MemberAccess>();
  return (
    <>
      <Field name="role" label={t('people.role')} hint={t(`people.roleHints.${values.role}`)}>
        <SegmentedControl
          label={t('people.role')}
          options={ASSIGNABLE_ROLES.map((role) => ({
            value: role,
            label: t(`common.roles.${role}`),
          }))}
          value={values.role}
          onChange={(role) =>
            void setValues({ ...values, role, energyAccess: DEFAULT_ENERGY_ACCESS[role] })
          }
        />
      </Field>
      <List>
        <SwitchField
          name="energyAccess"
          label={t('people.energyAccess')}
          hint={t('people.energyAccessHint')}
        />
      </List>
      {values.role === 'installer' && <InstallerWarning email={email} />}
    </>
  );
}
