import type { Feature } from '../../app/navigation.ts';
import { ComparedTariffScreen } from './compared-tariff-screen.tsx';
import { SavingsScreen } from './savings-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    Savings: undefined;
    /** Without an id, it adds a tariff. */
    ComparedTariff: { comparedTariffId: string } | undefined;
  }
}

export const savingsFeature: Feature = {
  screens: {
    Savings: {
      component: SavingsScreen,
      title: 'savings.title',
      path: 'energy/savings',
      access: 'energy.view',
    },
    ComparedTariff: {
      component: ComparedTariffScreen,
      title: 'savings.comparison.editorTitle',
      path: 'energy/savings/tariff',
      access: 'energy.manage',
    },
  },
};
