import type { Feature } from '../../app/navigation.ts';
import { NoticesScreen } from './notices-screen.tsx';
import { NotificationSettingsScreen } from './notification-settings-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Notices: undefined;
    NotificationSettings: undefined;
  }
}

export const noticesFeature: Feature = {
  screens: {
    Notices: {
      component: NoticesScreen,
      title: 'notices.title',
      path: 'notices',
      access: 'signed-in',
    },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      title: 'notices.settings.title',
      path: 'settings/account/notifications',
      access: 'signed-in',
    },
  },
};
