import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/navigation.ts';
import { useUser } from '../../data/index.ts';
import { Badge, List, ListRow, Screen } from '../../ui/index.ts';
import { SignOutRows } from '../accounts/sign-out-rows.tsx';
import { PrivacySection } from '../privacy/privacy-section.tsx';
import { NotificationsLink } from './settings-links.tsx';

export function AccountSettingsScreen({ navigation }: ScreenProps<'AccountSettings'>) {
  const { t } = useTranslation();
  const { displayName, email, emailConfirmed } = useUser();
  return (
    <Screen>
      <List>
        <ListRow
          icon={User}
          title={t('accounts.profile')}
          subtitle={displayName}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon={Mail}
          title={t('accounts.email')}
          subtitle={email}
          accessory={!emailConfirmed && <Badge tone="warning" label={t('settings.unconfirmed')} />}
          onPress={emailConfirmed ? undefined : () => navigation.navigate('ConfirmEmail')}
        />
        <ListRow
          icon={KeyRound}
          title={t('accounts.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <NotificationsLink />
      </List>
      <PrivacySection />
      <List>
        <ListRow
          icon={Info}
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </List>
      <List>
        <SignOutRows />
      </List>
    </Screen>
  );
}
