import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { usePermission } from '../../data/index.ts';
import { Banner } from '../../ui/index.ts';

export function MissingTariffBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const action = {
    label: t('tariffs.setTariff'),
    onPress: () => navigation.navigate('TariffEditor'),
  };
  return <Banner message={message} action={canManage ? action : undefined} />;
}
