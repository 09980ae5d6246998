import type { Feature } from '../../app/navigation.ts';
import { ActivityScreen } from './activity-screen.tsx';
import { RunScreen } from './run-screen.tsx';
import type { ActivityFilter } from './use-activity-pages.ts';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Activity: ActivityFilter | undefined;
    Run: { runId: string };
  }
}

export const activityFeature: Feature = {
  screens: {
    Activity: {
      component: ActivityScreen,
      title: 'activity.title',
      path: 'activity',
      access: 'home.view',
    },
    Run: {
      component: RunScreen,
      title: 'activity.run',
      path: 'runs/:runId',
      access: 'scenarios.launch',
    },
  },
};
