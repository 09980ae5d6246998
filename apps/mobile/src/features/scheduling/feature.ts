import type { Feature } from '../../app/navigation.ts';
import { LoadEditorScreen } from './load-editor-screen.tsx';
import { SchedulingScreen } from './scheduling-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Scheduling: undefined;
    LoadEditor: { deviceId: string };
  }
}

export const schedulingFeature: Feature = {
  screens: {
    Scheduling: {
      component: SchedulingScreen,
      title: 'scheduling.title',
      path: 'energy/scheduling',
      access: 'energy.view',
    },
    LoadEditor: {
      component: LoadEditorScreen,
      title: 'scheduling.title',
      path: 'energy/scheduling/:deviceId',
      access: 'energy.manage',
    },
  },
};
