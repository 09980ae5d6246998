import { listDevices, type Device } from '@home-energy/core/api/devices';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../../app/navigation.ts';
import { useConnection, useHomeQuery, usePermission } from '../../../data/index.ts';
import {
  List,
  ListRow,
  MAX_CONTENT_WIDTH,
  QueryView,
  Section,
  spacing,
} from '../../../ui/index.ts';
import { joinPhrases } from '../parts/describe-state.ts';
import { DeviceTile } from './device-tile.tsx';

/** In points at the default text size. */
const MIN_COLUMN_WIDTH = 160;

function StarHint() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <List>
      <ListRow
        icon={Star}
        title={t('devices.starred.emptyTitle')}
        subtitle={t('devices.starred.emptyMessage')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Devices' })}
      />
    </List>
  );
}

function TileGrid({ devices, canControl }: { devices: Device[]; canControl: boolean }) {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = Math.min(width, MAX_CONTENT_WIDTH) / fontScale;
  const columnCount = Math.max(1, Math.floor(scaledWidth / MIN_COLUMN_WIDTH));
  return (
    <View style={styles.grid}>
      {devices.map((device) => (
        <View key={device.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <DeviceTile device={device} canControl={canControl} />
        </View>
      ))}
    </View>
  );
}

/** A section of the Dashboard, shown unless the home has no device. */
export function StarredDevices() {
  const { t } = useTranslation();
  const { canControl, reason } = useConnection();
  const canStar = usePermission('favourites.edit');
  const query = useHomeQuery(listDevices, {}, { ignoresReports: true });
  const starredDevices = query.data?.filter((device) => device.favourite) ?? [];
  const showsOutage = !canControl && starredDevices.length > 0;
  if (query.data?.length === 0 || (starredDevices.length === 0 && !canStar)) return null;

  return (
    <Section
      title={t('devices.starred.title')}
      footer={showsOutage ? joinPhrases([t('common.hubUnreachable'), reason]) : undefined}
    >
      <QueryView compact query={query}>
        {() =>
          starredDevices.length === 0 ? (
            <StarHint />
          ) : (
            <TileGrid devices={starredDevices} canControl={canControl} />
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
