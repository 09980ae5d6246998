import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../data/index.ts';
import { Banner } from '../../ui/index.ts';

/** Shown while a reset is in progress. */
export function ResetBanner() {
  const { t } = useTranslation();
  if (useHome().status !== 'resetting') return null;
  return <Banner icon={RotateCcw} message={t('ownership.reset.inProgress')} />;
}
