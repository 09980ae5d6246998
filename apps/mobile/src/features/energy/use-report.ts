import { getEnergyReport } from '@home-energy/core/api/energy';
import type { Period } from '@home-energy/core/rules/energy/periods';
import { useHomeQuery, useToday } from '../../data/index.ts';

export function useReport({ unit, startDate }: Period) {
  return useHomeQuery(getEnergyReport, { query: { unit, date: startDate } });
}

export function useTodayReport() {
  return useReport({ unit: 'day', startDate: useToday() });
}
