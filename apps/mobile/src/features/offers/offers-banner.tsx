import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { Banner } from '../../ui/index.ts';
import { useOffers } from './use-offers.ts';

/** Shown while an offer waits for the user's answer. */
export function OffersBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { invitations, transfers } = useOffers();
  const offer = transfers[0] ?? invitations[0];
  if (!offer) return null;

  const { ownerName, homeName } = offer;
  return (
    <Banner
      icon={MailOpen}
      title={t(transfers[0] ? 'offers.transferWaiting' : 'offers.invitationWaiting', {
        ownerName,
        homeName,
      })}
      action={{ label: t('offers.answer'), onPress: () => navigation.navigate('Invitations') }}
    />
  );
}
