import type { Feature } from '../../app/navigation.ts';
import { DeleteAccountScreen } from './delete-account-screen.tsx';
import { YourDataScreen } from './your-data-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    YourData: undefined;
    DeleteAccount: undefined;
  }
}

export const privacyFeature: Feature = {
  screens: {
    YourData: {
      component: YourDataScreen,
      title: 'privacy.title',
      path: 'settings/account/data',
      access: 'signed-in',
    },
    DeleteAccount: {
      component: DeleteAccountScreen,
      title: 'privacy.deleteAccount.title',
      path: 'settings/account/delete',
      access: 'signed-in',
    },
  },
};
