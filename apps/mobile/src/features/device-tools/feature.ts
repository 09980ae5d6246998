import type { Feature } from '../../app/navigation.ts';
import { DeviceToolsScreen } from './device-tools-screen.tsx';
import { NetworkMapScreen } from './network-map-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    DeviceTools: undefined;
    NetworkMap: { gatewayId: string };
  }
}

export const deviceToolsFeature: Feature = {
  screens: {
    DeviceTools: {
      component: DeviceToolsScreen,
      title: 'deviceTools.title',
      path: 'device-tools',
      access: 'devices.manage',
    },
    NetworkMap: {
      component: NetworkMapScreen,
      title: 'deviceTools.tools.map.title',
      path: 'device-tools/network-map',
      access: 'devices.manage',
    },
  },
};
