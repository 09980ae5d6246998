import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { ListRow } from '../../ui/index.ts';

export function RoomsLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={LayoutGrid}
      title={t('rooms.title')}
      onPress={() => navigation.navigate('Rooms')}
    />
  );
}

export function PeopleLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Users}
      title={t('people.title')}
      subtitle={t('people.summary')}
      onPress={() => navigation.navigate('People')}
    />
  );
}

export function NotificationsLink() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Bell}
      title={t('notices.settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
