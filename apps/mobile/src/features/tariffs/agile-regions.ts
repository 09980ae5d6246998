import type { AgileRegion } from '@home-energy/core/rules/tariff/tariff';

/** As they appear on a British bill, so they are not translated. */
export const AGILE_REGION_NAMES: Record<AgileRegion, string> = {
  A: 'Eastern England',
  B: 'East Midlands',
  C: 'London',
  D: 'Merseyside and North Wales',
  E: 'West Midlands',
  F: 'North Eastern England',
  G: 'North Western England',
  H: 'Southern England',
  J: 'South Eastern England',
  K: 'South Wales',
  L: 'South Western England',
  M: 'Yorkshire',
  N: 'Southern Scotland',
  P: 'Northern Scotland',
};
