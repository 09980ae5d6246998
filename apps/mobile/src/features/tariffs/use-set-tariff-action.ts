import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { usePermission } from '../../data/index.ts';
import type { ButtonProps } from '../../ui/index.ts';

/** The button that opens the tariff editor. Undefined for a user who may not edit it. */
export function useSetTariffAction(): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!usePermission('energy.manage')) return undefined;
  return { label: t('tariffs.setTariff'), onPress: () => navigation.navigate('TariffEditor') };
}
