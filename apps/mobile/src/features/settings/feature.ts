import type { Feature } from '../../app/navigation.ts';
import { AccountSettingsScreen } from './account-settings-screen.tsx';
import { CreditsScreen } from './credits-screen.tsx';
import { HomeSettingsScreen } from './home-settings-screen.tsx';
import { SettingsScreen } from './settings-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Settings: undefined;
    HomeSettings: undefined;
    AccountSettings: undefined;
    Credits: undefined;
  }
}

export const settingsFeature: Feature = {
  screens: {
    Settings: {
      component: SettingsScreen,
      title: 'settings.title',
      path: 'settings',
      access: 'home.view',
    },
    HomeSettings: {
      component: HomeSettingsScreen,
      title: 'settings.home',
      path: 'settings/home',
      access: 'home.view',
    },
    AccountSettings: {
      component: AccountSettingsScreen,
      title: 'settings.account',
      path: 'settings/account',
      access: 'signed-in',
    },
    Credits: {
      component: CreditsScreen,
      title: 'settings.credits.title',
      path: 'credits',
      access: 'public',
    },
  },
};
