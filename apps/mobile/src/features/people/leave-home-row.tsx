import { leaveHome } from '@home-energy/core/api/people';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { useHome, useHomeMutation, useIsOnline } from '../../data/index.ts';
import { List, ListRow, useConfirm } from '../../ui/index.ts';

export function LeaveHomeRow() {
  const { t } = useTranslation();
  const { name } = useHome();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const leaveMutation = useHomeMutation(leaveHome);

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      title: t('people.leaveTitle', { name }),
      message: t('people.leaveMessage'),
      confirmLabel: t('people.leaveConfirm'),
      destructive: true,
    });
    if (isConfirmed) leaveMutation.mutate();
  }

  return (
    <List>
      <ListRow
        destructive
        icon={DoorOpen}
        title={t('people.leave')}
        subtitle={isOnline ? undefined : t('common.offline')}
        disabled={!isOnline || leaveMutation.isPending}
        onPress={() => void confirmLeaving()}
      />
    </List>
  );
}
