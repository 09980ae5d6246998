import { listDevices } from '@home-energy/core/api/devices';
import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../app/navigation.ts';
import { combineQueries, useConnection, useHomeQuery, usePermission } from '../../../data/index.ts';
import {
  CacheNotice,
  ConnectionBanner,
  EmptyState,
  ListScreen,
  QueryFallback,
  SectionHeader,
  spacing,
} from '../../../ui/index.ts';
import { DeviceRow } from './device-row.tsx';
import { HeaderActions, ListHeader } from './list-header.tsx';
import { buildListItems, type DeviceFilter, type ListItem } from './list-items.ts';

const NO_FILTER: DeviceFilter = { zoneId: null, searchText: '' };
/** One element, so that typing a search does not redraw the navigator's header. */
const HEADER_ACTIONS = <HeaderActions />;

function NoDevices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = usePermission('devices.manage');
  const addAction = {
    label: t('devices.list.addFirst'),
    icon: Plus,
    onPress: () => navigation.navigate('AddDevice'),
  };
  return (
    <EmptyState
      icon={Lightbulb}
      title={t('devices.list.emptyTitle')}
      message={t(canManage ? 'devices.list.emptyMessage' : 'devices.list.emptyMemberMessage')}
      action={canManage ? addAction : undefined}
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const { canControl } = useConnection();
  const query = combineQueries({
    devices: useHomeQuery(listDevices, {}, { ignoresReports: true }),
    layout: useHomeQuery(listRoomsAndZones),
  });
  const [chosenFilter, setChosenFilter] = useState(NO_FILTER);

  const devices = query.data?.devices ?? [];
  const { rooms = [], zones = [] } = query.data?.layout ?? {};
  const isZoneListed = zones.some(({ id }) => id === chosenFilter.zoneId);
  const filter = isZoneListed ? chosenFilter : { ...chosenFilter, zoneId: null };

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'device') {
      const { device, isFirst, isLast } = item;
      return (
        <DeviceRow device={device} isFirst={isFirst} isLast={isLast} canControl={canControl} />
      );
    }
    return (
      <View style={{ paddingVertical: spacing.sm }}>
        <SectionHeader title={item.room?.name ?? t('devices.noRoom')} />
      </View>
    );
  }

  function renderEmptyState() {
    if (!query.data) return <QueryFallback query={query} />;
    if (devices.length === 0) return <NoDevices />;
    const action = { label: t('devices.list.showAll'), onPress: () => setChosenFilter(NO_FILTER) };
    return <EmptyState icon={Search} title={t('devices.list.noMatch')} action={action} />;
  }

  return (
    <ListScreen
      headerActions={HEADER_ACTIONS}
      header={
        <>
          <CacheNotice query={query} />
          {devices.length > 0 && (
            <ListHeader
              devices={devices}
              zones={zones}
              filter={filter}
              onFilterChange={setChosenFilter}
            />
          )}
        </>
      }
      // Outside the list, so that it explains the disabled rows at any scroll position.
      footer={!canControl && <ConnectionBanner />}
      empty={renderEmptyState()}
      data={buildListItems(devices, rooms, filter)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
    />
  );
}
