import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../data/use-connection.ts';
import { Banner } from './banner.tsx';

/** Says why controls are disabled, for as long as they are. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const { canControl, reason } = useConnection();
  if (canControl) return null;
  return (
    <Banner tone="warning" icon={Unplug} title={t('common.hubUnreachable')} message={reason} />
  );
}
