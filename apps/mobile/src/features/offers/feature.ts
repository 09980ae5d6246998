import { OFFERS_LINK_PATH } from '@home-energy/core/api/people';
import type { Feature } from '../../app/navigation.ts';
import { InvitationsScreen } from './invitations-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Invitations: undefined;
  }
}

export const offersFeature: Feature = {
  screens: {
    Invitations: {
      component: InvitationsScreen,
      title: 'offers.title',
      path: OFFERS_LINK_PATH,
      access: 'signed-in',
    },
  },
};
