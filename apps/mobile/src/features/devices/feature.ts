import Lamp from 'lucide-react-native/icons/lamp';
import type { Feature } from '../../app/navigation.ts';
import { DeviceDetailScreen } from './detail/device-detail-screen.tsx';
import { GroupFavouriteScreen } from './group-favourite/group-favourite-screen.tsx';
import { DevicesPrefetcher } from './list/devices-prefetcher.ts';
import { DevicesScreen } from './list/devices-screen.tsx';
import { EditDeviceScreen } from './settings/edit-device-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    DeviceDetail: { deviceId: string };
    EditDevice: { deviceId: string };
    GroupFavourite: undefined;
  }
}

export const devicesFeature: Feature = {
  tab: {
    name: 'Devices',
    component: DevicesScreen,
    title: 'devices.title',
    icon: Lamp,
    path: 'devices',
    access: 'home.view',
    Prefetcher: DevicesPrefetcher,
  },
  screens: {
    DeviceDetail: {
      component: DeviceDetailScreen,
      title: 'devices.detail.title',
      path: 'devices/:deviceId',
      access: 'home.view',
    },
    EditDevice: {
      component: EditDeviceScreen,
      title: 'deviceSettings.title',
      path: 'devices/:deviceId/edit',
      access: 'devices.manage',
    },
    GroupFavourite: {
      component: GroupFavouriteScreen,
      title: 'devices.group.title',
      path: 'group-favourite',
      access: 'devices.control',
    },
  },
};
