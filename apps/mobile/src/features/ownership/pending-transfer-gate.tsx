import { cancelTransfer, getPendingTransfer, type Transfer } from '@home-energy/core/api/ownership';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useHomeQuery, useIsOnline } from '../../data/index.ts';
import { EmptyState, QueryView, Screen, useFormat } from '../../ui/index.ts';

function PendingTransfer({ transfer: { kind, email, expiresAt } }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const isOnline = useIsOnline();
  const cancelMutation = useHomeMutation(cancelTransfer);
  return (
    <EmptyState
      icon={Hourglass}
      title={t('ownership.pending.title')}
      message={t(`ownership.pending.${kind}`, { email, date: formatInstantDate(expiresAt) })}
      action={{
        variant: 'danger',
        label: t('ownership.pending.cancel'),
        disabled: !isOnline,
        loading: cancelMutation.isPending,
        onPress: () => cancelMutation.mutate(),
      }}
    />
  );
}

/** Shows the pending transfer in place of `children`, the screen that would start another. */
export function PendingTransferGate({ children }: PropsWithChildren) {
  const transferQuery = useHomeQuery(getPendingTransfer);
  if (transferQuery.data?.transfer === null) return children;
  return (
    <Screen refreshable>
      <QueryView query={transferQuery}>
        {({ transfer }) => transfer && <PendingTransfer transfer={transfer} />}
      </QueryView>
    </Screen>
  );
}
