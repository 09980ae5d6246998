import type { Tariff } from '@home-energy/core/rules/tariff/tariff';
import type { LocalDate } from '@home-energy/core/rules/time';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';

export interface SavingsTables {
  comparedTariffs: {
    id: Generated<string>;
    homeId: string;
    name: string;
    nameKey: string;
    tariff: JsonColumn<Tariff>;
    feedIds: string[];
  };
  savingsAlerts: {
    homeId: string;
    monthlyBudget: number | null;
    /** The first day of the latest month whose forecast raised a notice. */
    budgetAlertMonth: LocalDate | null;
    /** From the notice of a rise until the always-on load no longer counts as risen. */
    alwaysOnAlertSent: Generated<boolean>;
  };
}
