import type { Clock } from '@home-energy/core/clock';
import type { CompiledQuery } from 'kysely';
import type { Logger } from 'pino';
import type { BatchedStatements } from '../db/batched-statements.ts';
import type { Database } from '../db/database.ts';
import type { HomeRowCheck } from '../db/home-rows.ts';
import type { InstanceLock } from '../db/instance-lock.ts';
import type { Bus } from '../ports/bus.ts';
import type { Mailer } from '../ports/mailer.ts';
import type { Supervisor } from './supervisor.ts';

export const DEFAULT_POLL_INTERVAL_MS = 5000;

export type WorkerName = 'export-worker' | 'parse-worker' | 'price-file-worker';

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
  /**
   * Where people open the app in a browser. Mailed links point there, and CORS allows it. If it
   * uses https, requests in clear text are refused beyond loopback.
   */
  publicUrl: string;
  /** In PEM, if this server terminates TLS itself. */
  certificate?: { cert: string; key: string };
  /** The addresses and ranges whose `X-Forwarded-*` headers are believed. */
  trustedProxies?: string[];
  /** For each user, and for each address's anonymous requests. */
  maxRequestsPerMinute?: number;
  /** The exported web app, if this server is to serve it. */
  webDirectory?: string;
  /** The phone apps that may open this server's links. */
  iosAppId?: string;
  androidApp?: { packageName: string; fingerprints: string[] };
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
  executePrepared<Row>(query: CompiledQuery<Row>): Promise<Row[]>;
  batchedStatements: BatchedStatements;
  hasHomeRows: HomeRowCheck;
  instanceLock: InstanceLock;
  bus: Bus;
  mailer: Mailer;
  clock: Clock;
  log: Logger;
  supervisor: Supervisor;
  /** The path of the bundled program that a worker process runs. */
  resolveWorkerPath: (name: WorkerName) => string | Promise<string>;
}
