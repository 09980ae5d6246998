import type { Feature } from '../../app/navigation.ts';
import { DeleteHomeScreen } from './delete-home-screen.tsx';
import { MoveOutScreen } from './move-out-screen.tsx';
import { ReplaceHubScreen } from './replace-hub-screen.tsx';
import { ResetHomeScreen } from './reset-home-screen.tsx';
import { TransferScreen } from './transfer-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Transfer: undefined;
    MoveOut: undefined;
    ReplaceHub: undefined;
    ResetHome: undefined;
    DeleteHome: undefined;
  }
}

export const ownershipFeature: Feature = {
  screens: {
    Transfer: {
      component: TransferScreen,
      title: 'ownership.transfer.title',
      path: 'settings/home/transfer',
      access: 'home.administer',
    },
    MoveOut: {
      component: MoveOutScreen,
      title: 'ownership.moveOut.title',
      path: 'settings/home/move-out',
      access: 'home.administer',
    },
    ReplaceHub: {
      component: ReplaceHubScreen,
      title: 'ownership.replaceHub.title',
      path: 'settings/home/replace-hub',
      access: 'home.administer',
    },
    ResetHome: {
      component: ResetHomeScreen,
      title: 'ownership.reset.title',
      path: 'settings/home/reset',
      access: 'home.administer',
    },
    DeleteHome: {
      component: DeleteHomeScreen,
      title: 'ownership.deleteHome.title',
      path: 'settings/home/delete',
      access: 'home.administer',
    },
  },
};
