import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { usePermission } from '../../data/index.ts';
import type { ButtonProps } from '../../ui/index.ts';

/** The button that opens the import screen. Undefined for a user who may not import. */
export function useImportAction(): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!usePermission('energy.manage')) return undefined;
  return { label: t('imports.title'), onPress: () => navigation.navigate('Imports') };
}
