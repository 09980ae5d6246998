import type { LocalDate } from '@home-energy/core/rules/time';
import type { Feature } from '../../app/navigation.ts';
import { RoutineEditorScreen } from './routine/routine-editor-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    /** `date` is the day that was expanded in the week view. */
    RoutineEditor: { routineId?: string; date?: LocalDate } | undefined;
  }
}

export const calendarFeature: Feature = {
  screens: {
    RoutineEditor: {
      component: RoutineEditorScreen,
      title: 'calendar.editRoutine',
      path: 'routine-editor',
      access: 'rules.edit',
    },
  },
};
