import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { Feature } from '../../app/navigation.ts';
import { EnergyScreen } from './energy-screen.tsx';

export const energyFeature: Feature = {
  tab: {
    name: 'Energy',
    component: EnergyScreen,
    title: 'energy.title',
    icon: ChartColumn,
    path: 'energy',
    access: 'energy.view',
  },
};
