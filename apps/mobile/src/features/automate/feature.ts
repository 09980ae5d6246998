import Workflow from 'lucide-react-native/icons/workflow';
import type { Feature } from '../../app/navigation.ts';
import { AutomateScreen } from './automate-screen.tsx';

export const automateFeature: Feature = {
  tab: {
    name: 'Automate',
    component: AutomateScreen,
    title: 'automate.title',
    icon: Workflow,
    path: 'automate',
    access: 'scenarios.launch',
  },
};
