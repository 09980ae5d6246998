import { energyDateSchema } from '@home-energy/core/api/energy';
import {
  getPeriod,
  PERIOD_UNITS,
  type Period,
  type PeriodUnit,
} from '@home-energy/core/rules/energy/periods';
import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import * as z from 'zod';
import type { TabParamList } from '../../app/navigation.ts';
import { useToday } from '../../data/index.ts';

/** A link can hold anything. Without a date, the tab follows today, also past midnight. */
const paramsSchema = z.object({
  unit: z.enum(PERIOD_UNITS).catch('day'),
  date: energyDateSchema.optional().catch(undefined),
});

/** The Energy tab's period, kept in its route so that links and other screens can set it. */
export function usePeriod() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Energy'>>();
  const today = useToday();
  const { unit, date = today } = paramsSchema.parse(useRoute().params ?? {});

  return {
    period: getPeriod(unit, date),
    setUnit: (nextUnit: PeriodUnit) => navigation.setParams({ unit: nextUnit }),
    openPeriod(next: Period) {
      const isCurrent = next.startDate === getPeriod(next.unit, today).startDate;
      navigation.setParams({ unit: next.unit, date: isCurrent ? undefined : next.startDate });
    },
  };
}
