import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useUser } from '../../data/index.ts';
import { EmptyState, QueryView, Screen } from '../../ui/index.ts';
import { OfferCards } from './offer-cards.tsx';
import { useOffers } from './use-offers.ts';

function NoOffers() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { email, emailConfirmed } = useUser();

  if (emailConfirmed) {
    return (
      <EmptyState
        icon={MailOpen}
        title={t('offers.empty')}
        message={t('offers.emptyHint', { email })}
      />
    );
  }
  return (
    <EmptyState
      icon={MailOpen}
      title={t('offers.confirmFirst')}
      message={t('accounts.confirmEmail.sent', { email })}
      action={{
        label: t('accounts.confirmEmail.enterCode'),
        onPress: () => navigation.navigate('ConfirmEmail'),
      }}
    />
  );
}

export function InvitationsScreen() {
  const { query, offerCount } = useOffers();
  return (
    <Screen refreshable>
      <QueryView query={query}>{() => (offerCount > 0 ? <OfferCards /> : <NoOffers />)}</QueryView>
    </Screen>
  );
}
