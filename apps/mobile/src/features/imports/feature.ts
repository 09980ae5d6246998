import type { Feature } from '../../app/navigation.ts';
import { ExportScreen } from './export-screen.tsx';
import { ImportsScreen } from './imports-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Imports: undefined;
    EnergyExport: undefined;
  }
}

export const importsFeature: Feature = {
  screens: {
    Imports: {
      component: ImportsScreen,
      title: 'imports.title',
      path: 'energy/import',
      access: 'energy.manage',
    },
    EnergyExport: {
      component: ExportScreen,
      title: 'imports.export.title',
      path: 'energy/export',
      access: 'energy.view',
    },
  },
};
