import type { Feature } from '../../app/navigation.ts';
import { AutomationScreen } from './automation-screen.tsx';
import { AutomationEditorScreen } from './editor/automation-editor-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Automation: { automationId: string };
    AutomationEditor: { automationId?: string } | undefined;
  }
}

export const automationsFeature: Feature = {
  screens: {
    Automation: {
      component: AutomationScreen,
      title: 'automations.automation',
      path: 'automations/:automationId',
      access: 'scenarios.launch',
    },
    AutomationEditor: {
      component: AutomationEditorScreen,
      title: 'automations.edit',
      path: 'automation-editor',
      access: 'rules.edit',
    },
  },
};
