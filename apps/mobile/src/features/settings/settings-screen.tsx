import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/navigation.ts';
import { useHome, useUser } from '../../data/index.ts';
import { IconDisc, List, ListRow, Screen } from '../../ui/index.ts';
import { ConfirmEmailBanner } from '../accounts/confirm-email-banner.tsx';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const home = useHome();
  const user = useUser();
  return (
    <Screen>
      <List>
        <ListRow
          leading={<IconDisc icon={House} size={44} />}
          title={t('settings.home')}
          subtitle={home.name}
          onPress={() => navigation.navigate('HomeSettings')}
        />
        <ListRow
          leading={<IconDisc icon={User} size={44} />}
          title={t('settings.account')}
          subtitle={user.email}
          onPress={() => navigation.navigate('AccountSettings')}
        />
      </List>
      <ConfirmEmailBanner />
    </Screen>
  );
}
