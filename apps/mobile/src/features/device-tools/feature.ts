import type { Feature } from '../../app/navigation.ts';
import { DeviceChoiceScreen } from './device-choice-screen.tsx';
import { DeviceToolsScreen } from './device-tools-screen.tsx';
import { NetworkMapScreen } from './network-map-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    DeviceTools: undefined;
    DeviceChoice: { gatewayId: string; tool: 'interview' | 'remove' };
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
    DeviceChoice: {
      component: DeviceChoiceScreen,
      title: 'devices.chooseDevice',
      path: 'device-tools/devices',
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
