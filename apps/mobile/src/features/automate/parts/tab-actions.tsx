import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../app/navigation.ts';
import { usePermission } from '../../../data/index.ts';
import { IconButton } from '../../../ui/index.ts';

/** The header buttons of each section of the Automate tab. */
export function TabActions({ addLabel, onAdd }: { addLabel: string; onAdd(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = usePermission('rules.edit');
  return (
    <>
      <IconButton
        icon={History}
        label={t('activity.title')}
        onPress={() => navigation.navigate('Activity')}
      />
      {canEdit && <IconButton icon={Plus} label={addLabel} onPress={onAdd} />}
    </>
  );
}
