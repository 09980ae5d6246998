import { starDevice, type Device } from '@home-energy/core/api/devices';
import { useState } from 'react';
import { useGoBack, type ScreenProps } from '../../../app/navigation.ts';
import { useHomeMutation, usePermission } from '../../../data/index.ts';
import { CacheNotice, Screen, StarButton } from '../../../ui/index.ts';
import { RecentActivity } from '../../activity/recent-activity.tsx';
import { SchedulingLink } from '../../scheduling/device-link.tsx';
import { isControllable } from '../parts/command-editor.tsx';
import { DeleteSheet } from '../settings/delete-sheet.tsx';
import { ControlCard } from './control-card.tsx';
import { AboutSection, LiveFacts } from './device-facts.tsx';
import { MissingDevice } from './missing-device.tsx';
import { SetupSection } from './setup-section.tsx';
import { useDeviceQuery } from './use-device.ts';

function DeviceStar({ device: { id: deviceId, favourite } }: { device: Device }) {
  const { mutate, isPending } = useHomeMutation(starDevice);
  return (
    <StarButton
      value={favourite}
      loading={isPending}
      onChange={(isStarred) => mutate({ params: { deviceId }, body: { favourite: isStarred } })}
    />
  );
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>) {
  const goBack = useGoBack();
  const canStar = usePermission('favourites.edit');
  const canManage = usePermission('devices.manage');
  const query = useDeviceQuery(route.params.deviceId);
  const device = query.data;
  // A copy, because the device leaves the list before the sheet learns that its removal succeeded.
  const [deviceToDelete, setDeviceToDelete] = useState<Device>();

  return (
    <Screen
      title={device?.name}
      headerActions={device && canStar && <DeviceStar device={device} />}
    >
      {device ? (
        <>
          <CacheNotice query={query} />
          <ControlCard device={device} />
          <LiveFacts device={device} />
          <SchedulingLink device={device} />
          {isControllable(device) && <RecentActivity deviceId={device.id} />}
          {canManage && <SetupSection device={device} onDelete={() => setDeviceToDelete(device)} />}
          <AboutSection device={device} />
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
