import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../app/navigation.ts';
import { useHome, usePermission, useUser } from '../../data/index.ts';
import { List, ListRow, Screen } from '../../ui/index.ts';
import { ConfirmEmailBanner } from '../accounts/confirm-email-banner.tsx';
import { NotificationsLink, PeopleLink, RoomsLink } from './settings-links.tsx';

/** Under each of the two sub-screens are its most used rows. */
export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const home = useHome();
  const user = useUser();
  const canEdit = usePermission('home.edit');
  const canAdminister = usePermission('home.administer');
  return (
    <Screen>
      <List>
        <ListRow
          icon={House}
          title={t('settings.home')}
          subtitle={`${home.name} · ${t(`common.roles.${home.role}`)}`}
          onPress={() => navigation.navigate('HomeSettings')}
        />
        {canEdit && <RoomsLink />}
        {canAdminister && <PeopleLink />}
      </List>
      <List>
        <ListRow
          icon={User}
          title={t('settings.account')}
          subtitle={user.email}
          onPress={() => navigation.navigate('AccountSettings')}
        />
        <NotificationsLink />
        <ListRow
          icon={ArrowLeftRight}
          title={t('homes.title')}
          subtitle={t('homes.summary')}
          onPress={() => navigation.navigate('HomePicker')}
        />
      </List>
      <ConfirmEmailBanner />
    </Screen>
  );
}
