import { listDevices } from '@home-energy/core/api/devices';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../app/navigation.ts';
import { useConnection, useHomeQuery, usePermission } from '../../../data/index.ts';
import { List, ListRow, QueryView, Section } from '../../../ui/index.ts';
import { joinPhrases } from '../parts/describe-state.ts';
import { DeviceRow } from './device-row.tsx';

function StarHint({ hasDevices }: { hasDevices: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <List>
      <ListRow
        icon={Star}
        title={t(hasDevices ? 'devices.starred.emptyTitle' : 'devices.list.emptyTitle')}
        subtitle={t('devices.starred.emptyMessage')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Devices' })}
      />
    </List>
  );
}

/** A section of the Dashboard. */
export function StarredDevices() {
  const { t } = useTranslation();
  const { canControl, reason } = useConnection();
  const canStar = usePermission('favourites.edit');
  const query = useHomeQuery(listDevices, {}, { ignoresReports: true });
  const starredDevices = query.data?.filter((device) => device.favourite) ?? [];
  const showsOutage = !canControl && starredDevices.length > 0;
  if (starredDevices.length === 0 && !canStar) return null;

  return (
    <Section
      title={t('devices.starred.title')}
      footer={showsOutage ? joinPhrases([t('common.hubUnreachable'), reason]) : undefined}
    >
      <QueryView compact query={query}>
        {(devices) => (
          <View>
            {starredDevices.length === 0 && <StarHint hasDevices={devices.length > 0} />}
            {starredDevices.map((device, index) => (
              <DeviceRow
                key={device.id}
                device={device}
                canControl={canControl}
                isFirst={index === 0}
                isLast={index === starredDevices.length - 1}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Section>
  );
}
