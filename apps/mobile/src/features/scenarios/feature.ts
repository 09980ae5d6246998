import type { Feature } from '../../app/navigation.ts';
import { ScenarioEditorScreen } from './scenario-editor-screen.tsx';
import { ScenarioScreen } from './scenario-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Scenario: { scenarioId: string };
    ScenarioEditor: { scenarioId?: string } | undefined;
  }
}

export const scenariosFeature: Feature = {
  screens: {
    Scenario: {
      component: ScenarioScreen,
      title: 'scenarios.scenario',
      path: 'scenarios/:scenarioId',
      access: 'scenarios.launch',
    },
    ScenarioEditor: {
      component: ScenarioEditorScreen,
      title: 'scenarios.edit',
      path: 'scenario-editor',
      access: 'rules.edit',
    },
  },
};
