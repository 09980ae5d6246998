import type { Feature } from '../../app/navigation.ts';
import { RoomsScreen } from './rooms-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Rooms: undefined;
  }
}

export const roomsFeature: Feature = {
  screens: {
    Rooms: {
      component: RoomsScreen,
      title: 'rooms.title',
      path: 'settings/home/rooms',
      access: 'home.edit',
    },
  },
};
