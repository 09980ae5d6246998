import type { Feature } from '../../app/navigation.ts';
import { TariffEditorScreen } from './tariff-editor-screen.tsx';
import { TariffScreen } from './tariff-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Tariff: undefined;
    /** Without an id, it adds a version. */
    TariffEditor: { tariffId: string } | undefined;
  }
}

export const tariffsFeature: Feature = {
  screens: {
    Tariff: {
      component: TariffScreen,
      title: 'tariffs.title',
      path: 'energy/tariff',
      access: 'energy.view',
    },
    TariffEditor: {
      component: TariffEditorScreen,
      title: 'tariffs.setTariff',
      path: 'energy/tariff/edit',
      access: 'energy.manage',
    },
  },
};
