import { getPendingTransfer } from '@home-energy/core/api/ownership';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Router from 'lucide-react-native/icons/router';
import Trash from 'lucide-react-native/icons/trash';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import { Badge, List, ListRow } from '../../ui/index.ts';
import { PeopleLink } from '../settings/settings-links.tsx';

/** The rows of the home's settings that only its owner sees. */
export function OwnerSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pendingKind = useHomeQuery(getPendingTransfer).data?.transfer?.kind;
  const pendingBadge = <Badge tone="warning" label={t('ownership.pending.badge')} />;
  return (
    <>
      <List>
        <PeopleLink />
        <ListRow
          icon={KeyRound}
          title={t('ownership.transfer.title')}
          subtitle={t('ownership.transfer.summary')}
          accessory={pendingKind === 'swap' ? pendingBadge : undefined}
          onPress={() => navigation.navigate('Transfer')}
        />
        <ListRow
          icon={Truck}
          title={t('ownership.moveOut.title')}
          subtitle={t('ownership.moveOut.summary')}
          accessory={pendingKind === 'move-out' ? pendingBadge : undefined}
          onPress={() => navigation.navigate('MoveOut')}
        />
        <ListRow
          icon={Router}
          title={t('ownership.replaceHub.title')}
          onPress={() => navigation.navigate('ReplaceHub')}
        />
      </List>
      <List>
        <ListRow
          destructive
          icon={RotateCcw}
          title={t('ownership.reset.title')}
          onPress={() => navigation.navigate('ResetHome')}
        />
        <ListRow
          destructive
          icon={Trash}
          title={t('ownership.deleteHome.title')}
          onPress={() => navigation.navigate('DeleteHome')}
        />
      </List>
    </>
  );
}
