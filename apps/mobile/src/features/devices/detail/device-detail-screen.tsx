import { starDevice, type Device } from '@home-energy/core/api/devices';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useGoBack, type ScreenProps } from '../../../app/navigation.ts';
import { useHomeMutation, usePermission } from '../../../data/index.ts';
import { CacheNotice, IconButton, Screen, StarButton } from '../../../ui/index.ts';
import { RecentActivity } from '../../activity/recent-activity.tsx';
import { SchedulingLink } from '../../scheduling/device-link.tsx';
import { isControllable } from '../parts/command-editor.tsx';
import { DeleteSheet } from '../settings/delete-sheet.tsx';
import { ControlCard } from './control-card.tsx';
import { DeviceFacts } from './device-facts.tsx';
import { MissingDevice } from './missing-device.tsx';
import { SetupSection } from './setup-section.tsx';
import { useDeviceQuery } from './use-device.ts';

function HeaderActions({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canStar = usePermission('favourites.edit');
  const canManage = usePermission('devices.manage');
  const starMutation = useHomeMutation(starDevice);
  return (
    <>
      {canStar && (
        <StarButton
          value={device.favourite}
          loading={starMutation.isPending}
          onChange={(favourite) =>
            starMutation.mutate({ params: { deviceId: device.id }, body: { favourite } })
          }
        />
      )}
      {canManage && (
        <IconButton
          icon={Pencil}
          label={t('deviceSettings.title')}
          onPress={() => navigation.navigate('EditDevice', { deviceId: device.id })}
        />
      )}
    </>
  );
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>) {
  const goBack = useGoBack();
  const canManage = usePermission('devices.manage');
  const query = useDeviceQuery(route.params.deviceId);
  const device = query.data;
  // A copy, because the device leaves the list before the sheet learns that its removal succeeded.
  const [deviceToDelete, setDeviceToDelete] = useState<Device>();

  return (
    <Screen title={device?.name} headerActions={device && <HeaderActions device={device} />}>
      {device ? (
        <>
          <CacheNotice query={query} />
          <ControlCard device={device} />
          <SchedulingLink device={device} />
          <DeviceFacts device={device} />
          {canManage && <SetupSection device={device} onDelete={() => setDeviceToDelete(device)} />}
          {isControllable(device) && <RecentActivity deviceId={device.id} />}
        </>
      ) : (
        <MissingDevice query={query} />
      )}
      {deviceToDelete && (
        <DeleteSheet
          device={deviceToDelete}
          onClose={() => setDeviceToDelete(undefined)}
          onDeleted={goBack}
        />
      )}
    </Screen>
  );
}
