import type { Feature } from '../../app/navigation.ts';
import { AddHomeScreen } from './add-home-screen.tsx';
import { HomeDetailsScreen } from './home-details-screen.tsx';
import { HomePickerScreen } from './home-picker-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    HomePicker: undefined;
    AddHome: undefined;
    HomeDetails: undefined;
  }
}

export const homesFeature: Feature = {
  screens: {
    HomePicker: {
      component: HomePickerScreen,
      title: 'homes.title',
      path: 'homes',
      access: 'signed-in',
    },
    AddHome: {
      component: AddHomeScreen,
      title: 'homes.add',
      path: 'homes/add',
      access: 'signed-in',
    },
    HomeDetails: {
      component: HomeDetailsScreen,
      title: 'homes.details',
      path: 'settings/home/details',
      access: 'home.edit',
    },
  },
};
