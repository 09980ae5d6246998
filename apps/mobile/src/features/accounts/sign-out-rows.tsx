import { signOut } from '@home-energy/core/api/accounts';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useIsOnline, useRuntime } from '../../data/index.ts';
import { ListRow, useConfirm } from '../../ui/index.ts';
import { useSignOut } from './use-sign-out.ts';

export function SignOutRows() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const signOutMutation = useApiMutation(signOut);
  const { signOutHere, isPending } = useSignOut();

  async function signOutEverywhere() {
    const isConfirmed = await confirm({
      title: t('accounts.signOutEverywhereTitle'),
      message: t('accounts.signOutEverywhereMessage'),
      confirmLabel: t('accounts.signOutEverywhere'),
      destructive: true,
    });
    if (!isConfirmed) return;
    signOutMutation.mutate({ body: { everywhere: true } }, { onSuccess: () => void session.end() });
  }

  return (
    <>
      <ListRow
        destructive
        icon={LogOut}
        title={t('accounts.signOut')}
        disabled={isPending}
        onPress={() => void signOutHere()}
      />
      <ListRow
        destructive
        icon={MonitorSmartphone}
        title={t('accounts.signOutEverywhere')}
        subtitle={isOnline ? undefined : t('common.offline')}
        disabled={!isOnline || signOutMutation.isPending}
        onPress={() => void signOutEverywhere()}
      />
    </>
  );
}
