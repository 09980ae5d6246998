import type { Clock } from '@home-energy/core/clock';
import type { Logger } from 'pino';
import type { BatchedStatements } from '../db/batched-statements.ts';
import type { Database } from '../db/database.ts';
import type { Bus } from '../ports/bus.ts';
import type { Mailer } from '../ports/mailer.ts';
import type { Supervisor } from './supervisor.ts';

export const DEFAULT_POLL_INTERVAL_MS = 5000;

export interface PriceFeedSettings {
  tempoUrl: string;
  octopusUrl: string;
  agileProductCodes: { import: string; export: string };
}

export interface AppSettings {
  databaseUrl: string;
  databasePoolSize: number;
  /** Signs tokens and keys the hashes of mailed codes. */
  secret: string;
  /** Where people open the app in a browser. Mailed links point there, and CORS allows it. */
  publicUrl: string;
  /** The exported web app, if this server is to serve it. */
  webDirectory?: string;
  /** How often to look for work that another process left behind. */
  pollIntervalMs: number;
  /** Without it, no feed is polled. */
  priceFeeds?: PriceFeedSettings;
  /** RSS or Atom feeds for the News tab. */
  newsFeedUrls?: string[];
}

/** The infrastructure under every feature. What a feature needs of other features, it names. */
export interface Runtime {
  settings: AppSettings;
  db: Database;
  batchedStatements: BatchedStatements;
  bus: Bus;
  mailer: Mailer;
  clock: Clock;
  log: Logger;
  supervisor: Supervisor;
}
