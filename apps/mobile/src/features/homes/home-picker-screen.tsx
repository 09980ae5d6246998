import { listHomes, type Home } from '@home-energy/core/api/homes';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useGoBack } from '../../app/navigation.ts';
import { useApiQuery, useOpenHome, useOptionalHome } from '../../data/index.ts';
import {
  Badge,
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
      <QueryView query={homesQuery}>
        {(homes) =>
          homes.length === 0 ? (
            <EmptyState icon={House} title={t('homes.empty')} message={t('homes.emptyHint')} />
          ) : (
            <List>
              {homes.map((home) => (
                <HomeRow key={home.id} home={home} />
              ))}
            </List>
          )
        }
      </QueryView>
    </Screen>
  );
}
