import { listHomes, type Home } from '@home-energy/core/api/homes';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useGoBack } from '../../app/navigation.ts';
import {
  useApiQuery,
  useAppSelector,
  useOpenHome,
  useOptionalHome,
  useUser,
} from '../../data/index.ts';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  IconButton,
  IconDisc,
  List,
  ListRow,
  QueryView,
  Screen,
} from '../../ui/index.ts';
import { ConfirmEmailBanner } from '../accounts/confirm-email-banner.tsx';
import { OfferCards } from '../offers/offer-cards.tsx';

function HomeRow({ home }: { home: Home }) {
  const { t } = useTranslation();
  const openHome = useOpenHome();
  const goBack = useGoBack();
  const isOpen = useOptionalHome()?.id === home.id;
  return (
    <ListRow
      leading={<IconDisc icon={House} size={44} />}
      title={home.name}
      subtitle={t(`common.roles.${home.role}`)}
      accessory={isOpen ? <Badge label={t('homes.current')} /> : undefined}
      onPress={isOpen ? goBack : () => openHome(home.id)}
    />
  );
}

function HomeList({ homes }: { homes: Home[] }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const lastHomeId = useAppSelector((state) => state.preferences.homeId);
  const hasLostAccess = lastHomeId !== null && !homes.some(({ id }) => id === lastHomeId);
  return (
    <>
      {hasLostAccess && <Banner message={t('homes.accessEnded')} />}
      {homes.length === 0 ? (
        <EmptyState
          icon={House}
          title={t('homes.empty')}
          message={t('homes.emptyHint', { email })}
        />
      ) : (
        <List>
          {homes.map((home) => (
            <HomeRow key={home.id} home={home} />
          ))}
        </List>
      )}
    </>
  );
}

export function HomePickerScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const homesQuery = useApiQuery(listHomes);

  return (
    <Screen
      refreshable
      headerActions={
        <IconButton
          icon={CircleUser}
          label={t('settings.account')}
          onPress={() => navigation.navigate('AccountSettings')}
        />
      }
      footer={
        <Button
          variant={homesQuery.data?.length === 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('homes.add')}
          onPress={() => navigation.navigate('AddHome')}
        />
      }
    >
      <ConfirmEmailBanner />
      <OfferCards />
      <QueryView query={homesQuery}>{(homes) => <HomeList homes={homes} />}</QueryView>
    </Screen>
  );
}
