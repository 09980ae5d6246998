import type { Protocol } from '@home-energy/core/model/device';
import type { Feature } from '../../app/navigation.ts';
import { AddDeviceScreen } from './add-device-screen.tsx';
import { PairingScreen } from './pairing-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    AddDevice: undefined;
    Pairing: { protocol: Protocol; gatewayId: string };
  }
}

export const pairingFeature: Feature = {
  screens: {
    AddDevice: {
      component: AddDeviceScreen,
      title: 'pairing.title',
      path: 'add-device',
      access: 'devices.manage',
    },
    Pairing: {
      component: PairingScreen,
      title: 'pairing.title',
      path: 'add-device/:protocol',
      access: 'devices.manage',
    },
  },
};
