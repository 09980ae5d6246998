import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useUser } from '../../data/index.ts';
import { Banner } from '../../ui/index.ts';

/** Shown until the account's address is confirmed. */
export function ConfirmEmailBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { email, emailConfirmed } = useUser();
  if (emailConfirmed) return null;

  return (
    <Banner
      icon={Mail}
      title={t('accounts.confirmEmail.title')}
      message={t('accounts.confirmEmail.reason', { email })}
      action={{
        label: t('accounts.confirmEmail.enterCode'),
        onPress: () => navigation.navigate('ConfirmEmail'),
      }}
    />
  );
}
