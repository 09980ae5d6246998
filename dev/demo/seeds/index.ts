import type { Seed } from '../../dev-home.ts';
import { seedLayout } from './layout.ts';
import { seedNews } from './news.ts';
import { seedPeople } from './people.ts';
import { seedRules } from './rules.ts';
import { seedScheduling } from './scheduling.ts';
import { seedTariff } from './tariff.ts';

/** Each runs once, in this order. A new one also runs on an existing development database. */
export const DEMO_SEEDS: Record<string, Seed> = {
  layout: seedLayout,
  people: seedPeople,
  tariff: seedTariff,
  rules: seedRules,
  scheduling: seedScheduling,
  news: seedNews,
};
