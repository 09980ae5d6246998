import { createBatchedStatements } from './db/batched-statements.ts';
import { openDatabase } from './db/database.ts';
import { defineHomeRowCheck } from './db/home-rows.ts';
import { createInstanceLock } from './db/instance-lock.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createFeatures, type AlertSenderFactory } from './features.ts';
import { closeHttpServer, createHttpServer, listenOn } from './http/http-server.ts';
import { registerRoutes } from './routes.ts';
import { schedulePruning } from './runtime/pruning.ts';
import type { Runtime } from './runtime/runtime.ts';
import { createSupervisor } from './runtime/supervisor.ts';

export interface AppOptions extends Pick<
  Runtime,
  'settings' | 'clock' | 'log' | 'bus' | 'mailer' | 'resolveWorkerPath'
> {
  createAlertSender: AlertSenderFactory;
}

/** Assembles the server from whatever it is handed. Nothing connects or runs before `start`. */
export async function createApp({ createAlertSender, ...options }: AppOptions) {
  const { settings, log, bus } = options;
  const { databaseUrl } = settings;
  const { db, executePrepared } = openDatabase(
    { databaseUrl, maxConnections: settings.databasePoolSize },
    log,
  );
  const batchedStatements = createBatchedStatements(databaseUrl, log);
  const hasHomeRows = defineHomeRowCheck(batchedStatements);
  const instanceLock = createInstanceLock(databaseUrl, bus.namespace);
  const supervisor = createSupervisor(log);
  const runtime: Runtime = {
    ...options,
    db,
    executePrepared,
    batchedStatements,
    hasHomeRows,
    instanceLock,
    supervisor,
  };

  schedulePruning(runtime, 'rateLimits', 'expiresAt');
  const features = createFeatures(runtime, createAlertSender);
  const http = await createHttpServer(runtime);
  const endpoints = registerRoutes(http, runtime, features);

  return {
    runtime,
    features,
    http,
    endpoints,

    /** Migrates, starts the workers and listens. Resolves to the server's URL. */
    async start(address: { host: string; port: number }): Promise<string> {
      // First, so that a process that is refused has changed nothing.
      await instanceLock.acquire();
      await migrateDatabase(db);
      await supervisor.start();
      return listenOn(http, address);
    },

    /** Finishes the requests and the background work in progress. */
    async stop(): Promise<void> {
      features.hubs.closeAllSockets();
      await closeHttpServer(http);
      await supervisor.stop();
      await Promise.all([db.destroy(), batchedStatements.close(), instanceLock.release()]);
    },
  };
}

export type App = Awaited<ReturnType<typeof createApp>>;
