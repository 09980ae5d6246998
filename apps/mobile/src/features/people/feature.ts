import type { Feature } from '../../app/navigation.ts';
import { PeopleScreen } from './people-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    People: undefined;
  }
}

export const peopleFeature: Feature = {
  screens: {
    People: {
      component: PeopleScreen,
      title: 'people.title',
      path: 'settings/home/people',
      access: 'home.administer',
    },
  },
};
