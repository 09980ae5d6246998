import Gauge from 'lucide-react-native/icons/gauge';
import type { Feature } from '../../app/navigation.ts';
import { DashboardScreen } from './dashboard-screen.tsx';

export const dashboardFeature: Feature = {
  tab: {
    name: 'Dashboard',
    component: DashboardScreen,
    title: 'dashboard.title',
    icon: Gauge,
    path: 'dashboard',
    access: 'home.view',
  },
};
