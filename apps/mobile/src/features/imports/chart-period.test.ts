import { getPeriod } from '@home-energy/core/rules/energy/periods';
import { expect, test } from 'vitest';
import { getChartPeriod } from './chart-period.ts';

test.each([
  ['2026-03-05', '2026-03-05', 'hour', { unit: 'day', startDate: '2026-03-05' }],
  ['2026-03-05', '2026-03-05', 'day', { unit: 'month', startDate: '2026-03-01' }],
  ['2026-01-01', '2026-03-05', 'hour', { unit: 'year', startDate: '2026-01-01' }],
  ['2026-01-10', '2027-01-10', 'hour', { unit: 'year', startDate: '2026-01-01' }],
  ['2020-01-01', '2026-10-31', 'hour', { unit: 'year', startDate: '2026-01-01' }],
  ['2025-12-20', '2026-03-05', 'hour', { unit: 'year', startDate: '2026-01-01' }],
])('an import from %s to %s by %s opens on %j', (firstDate, lastDate, resolution, expected) => {
  const { unit, date } = getChartPeriod({ firstDate, lastDate, resolution });

  expect(getPeriod(unit, date)).toEqual(expected);
});
