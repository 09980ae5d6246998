import type { Device } from '@home-energy/core/api/devices';
import { isMetering, supportsCommand } from '@home-energy/core/rules/devices';
import { supportsDeviceJob } from '@home-energy/core/rules/gateways';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../app/navigation.ts';
import { useIsOnline } from '../../../data/index.ts';
import { List, ListRow, Section, useFormat } from '../../../ui/index.ts';
import { useGateway } from '../jobs/use-gateway.ts';
import { FavouriteSheet } from '../settings/favourite-sheet.tsx';
import { InterviewSheet } from '../settings/interview-sheet.tsx';
import { MeterRoleSheet } from '../settings/meter-role.tsx';
import { getTravelTimes, TravelTimesSheet } from '../settings/travel-times.tsx';

const SHEETS = {
  meterRole: MeterRoleSheet,
  favourite: FavouriteSheet,
  travelTimes: TravelTimesSheet,
  interview: InterviewSheet,
};

/** What an owner or an installer can do to a device, as far as its gateway allows. */
export function SetupSection({ device, onDelete }: { device: Device; onDelete(): void }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const gateway = useGateway(device.gatewayId);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheetName && SHEETS[sheetName];
  const { meterRole, favouritePosition } = device;
  const travelTimes = getTravelTimes(device);
  const getRowProps = (name: keyof typeof SHEETS) => ({
    title: t(`deviceSettings.${name}.title`),
    disabled: !isOnline,
    onPress: () => setSheetName(name),
  });

  return (
    <Section title={t('devices.detail.setup')}>
      <List>
        <ListRow
          icon={Pencil}
          title={t('deviceSettings.title')}
          onPress={() => navigation.navigate('EditDevice', { deviceId: device.id })}
        />
        {isMetering(device) && (
          <ListRow
            {...getRowProps('meterRole')}
            icon={Gauge}
            value={t(`devices.meterRoles.${meterRole ?? 'unset'}`)}
          />
        )}
        {supportsCommand(device, 'favourite') && (
          <ListRow
            {...getRowProps('favourite')}
            icon={Bookmark}
            value={
              favouritePosition === null
                ? t('deviceSettings.notSet')
                : formatPercent(favouritePosition)
            }
          />
        )}
        {gateway && supportsDeviceJob(gateway, device, 'travel-times') && (
          <ListRow
            {...getRowProps('travelTimes')}
            icon={Timer}
            value={
              travelTimes
                ? t('deviceSettings.travelTimes.summary', travelTimes)
                : t('deviceSettings.notSet')
            }
          />
        )}
        {gateway && supportsDeviceJob(gateway, device, 'interview') && (
          <ListRow
            {...getRowProps('interview')}
            icon={RefreshCw}
            subtitle={t('deviceTools.tools.interview.subtitle')}
          />
        )}
        <ListRow
          destructive
          icon={Trash}
          title={t('deviceSettings.deletion.open')}
          disabled={!isOnline}
          onPress={onDelete}
        />
      </List>
      {OpenSheet && <OpenSheet device={device} onClose={() => setSheetName(undefined)} />}
    </Section>
  );
}
