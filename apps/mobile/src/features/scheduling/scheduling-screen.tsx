import { listDevices } from '@home-energy/core/api/devices';
import { getScheduling, type Scheduling } from '@home-energy/core/api/planner';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useConnection, useHomeQuery, useNowMs, usePermission } from '../../data/index.ts';
import {
  Banner,
  EmptyState,
  IconButton,
  List,
  ListRow,
  QueryView,
  Screen,
  type ButtonProps,
} from '../../ui/index.ts';
import { isSwitchableLoad } from '../automate/parts/device-filters.ts';
import { DevicePicker } from '../devices/index.ts';
import { MissingTariffBanner } from '../tariffs/missing-tariff-banner.tsx';
import { LoadCard } from './load-card.tsx';
import { SupplyLimitRow } from './supply-limit-row.tsx';
import { TimelineCard } from './timeline-card.tsx';

function PlanView({ loads, timeline, supplyLimitW, hasHomeMeter }: Scheduling) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canWrite, canControl } = useConnection();
  const nowMs = useNowMs();
  const isTimelineCurrent = timeline?.slots.some(({ endMs }) => endMs > nowMs);

  return (
    <>
      {canWrite && !canControl && (
        <Banner
          tone="warning"
          title={t('common.hubUnreachable')}
          message={t('scheduling.hubOffline')}
        />
      )}
      {timeline?.currency === null && <MissingTariffBanner message={t('scheduling.noTariff')} />}
      {timeline && isTimelineCurrent && <TimelineCard timeline={timeline} loads={loads} />}
      {loads.map((load) => (
        <LoadCard
          key={load.deviceId}
          load={load}
          plan={timeline?.loads.find(({ deviceId }) => deviceId === load.deviceId)}
        />
      ))}
      <List>
        <SupplyLimitRow supplyLimitW={supplyLimitW} />
        <ListRow
          icon={PiggyBank}
          title={t('savings.title')}
          onPress={() => navigation.navigate('Savings')}
        />
      </List>
      {!hasHomeMeter && <Banner message={t('scheduling.noHomeMeter')} />}
    </>
  );
}

function NoLoads({ addAction }: { addAction: ButtonProps }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const devices = useHomeQuery(listDevices, {}, { ignoresReports: true }).data;
  const header = { icon: CalendarClock, title: t('scheduling.emptyTitle') };
  if (!canManage) return <EmptyState {...header} message={t('scheduling.askOwner')} />;

  if (devices && !devices.some(isSwitchableLoad)) {
    const action = { label: t('pairing.title'), onPress: () => navigation.navigate('AddDevice') };
    return <EmptyState {...header} message={t('scheduling.noSwitch')} action={action} />;
  }
  return <EmptyState {...header} message={t('scheduling.emptyMessage')} action={addAction} />;
}

export function SchedulingScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('energy.manage');
  const query = useHomeQuery(getScheduling);
  const [isPicking, setIsPicking] = useState(false);
  const scheduledIds = query.data?.loads.map(({ deviceId }) => deviceId) ?? [];
  const addAction = { label: t('scheduling.addLoad'), onPress: () => setIsPicking(true) };

  return (
    <Screen
      refreshable
      headerActions={
        canManage && scheduledIds.length > 0 && <IconButton icon={Plus} {...addAction} />
      }
    >
      <QueryView query={query}>
        {(scheduling) =>
          scheduling.loads.length > 0 ? (
            <PlanView {...scheduling} />
          ) : (
            <NoLoads addAction={addAction} />
          )
        }
      </QueryView>
      {isPicking && (
        <DevicePicker
          title={t('scheduling.chooseDevice')}
          filter={(device) => isSwitchableLoad(device) && !scheduledIds.includes(device.id)}
          onPick={({ id }) => navigation.navigate('LoadEditor', { deviceId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
