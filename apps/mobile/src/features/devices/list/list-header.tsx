import type { Device } from '@home-energy/core/api/devices';
import type { Zone } from '@home-energy/core/api/rooms';
import { supportsCommand } from '@home-energy/core/rules/devices';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../app/navigation.ts';
import { usePermission } from '../../../data/index.ts';
import { ChipGroup, Column, IconButton, Input, List, ListRow } from '../../../ui/index.ts';
import type { DeviceFilter } from './list-items.ts';

const MAX_DEVICES_WITHOUT_SEARCH = 24;

export function HeaderActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!usePermission('devices.manage')) return null;
  return (
    <>
      <IconButton
        icon={Wrench}
        label={t('deviceTools.title')}
        onPress={() => navigation.navigate('DeviceTools')}
      />
      <IconButton
        icon={Plus}
        label={t('pairing.title')}
        onPress={() => navigation.navigate('AddDevice')}
      />
    </>
  );
}

interface ListHeaderProps {
  devices: Device[];
  zones: Zone[];
  filter: DeviceFilter;
  onFilterChange(filter: DeviceFilter): void;
}

export function ListHeader({ devices, zones, filter, onFilterChange }: ListHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const zoneOptions = zones.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Column gap="sm">
      {(devices.length > MAX_DEVICES_WITHOUT_SEARCH || filter.searchText !== '') && (
        <Input
          label={t('common.search')}
          placeholder={t('devices.list.searchPlaceholder')}
          inputMode="search"
          autoCorrect={false}
          clearButtonMode="while-editing"
          value={filter.searchText}
          onChangeText={(searchText) => onFilterChange({ ...filter, searchText })}
        />
      )}
      {zones.length > 0 && (
        <ChipGroup
          label={t('devices.list.zone')}
          options={[{ value: null, label: t('devices.list.allZones') }, ...zoneOptions]}
          value={filter.zoneId}
          onChange={(zoneId) => onFilterChange({ ...filter, zoneId })}
        />
      )}
      {devices.some((device) => supportsCommand(device, 'favourite')) && (
        <List>
          <ListRow
            icon={Bookmark}
            title={t('devices.group.title')}
            subtitle={t('devices.group.summary')}
            onPress={() => navigation.navigate('GroupFavourite')}
          />
        </List>
      )}
    </Column>
  );
}
