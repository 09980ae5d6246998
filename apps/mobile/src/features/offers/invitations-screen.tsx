import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/index.ts';
import { EmptyState, QueryView, Screen, SectionHeader } from '../../ui/index.ts';
import { ConfirmEmailForm } from '../accounts/confirm-email-screen.tsx';
import { OfferCards } from './offer-cards.tsx';
import { useOffers } from './use-offers.ts';

function NoOffers() {
  const { t } = useTranslation();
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
    <>
      <SectionHeader title={t('offers.confirmFirst')} />
      <ConfirmEmailForm />
    </>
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
