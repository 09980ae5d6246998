import accounts from './0001-accounts.ts';
import homes from './0002-homes.ts';
import devices from './0003-devices.ts';
import backgroundWork from './0004-background-work.ts';
import energy from './0005-energy.ts';
import importsAndDiagnoses from './0006-imports-and-diagnoses.ts';
import automations from './0007-automations.ts';
import jobs from './0008-jobs.ts';
import household from './0009-household.ts';
import news from './0010-news.ts';
import planner from './0011-planner.ts';

/** SQL by name, applied in this order. Never edit a released migration: add the next one. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accounts,
  '0002-homes': homes,
  '0003-devices': devices,
  '0004-background-work': backgroundWork,
  '0005-energy': energy,
  '0006-imports-and-diagnoses': importsAndDiagnoses,
  '0007-automations': automations,
  '0008-jobs': jobs,
  '0009-household': household,
  '0010-news': news,
  '0011-planner': planner,
};
