// The entry of the worker process that builds one account's archive.
import { pino } from 'pino';
import { createDatabase } from '../../db/database.ts';
import { serveWorkerRequest } from '../../runtime/worker-reply.ts';
import { buildAccountArchive } from './archive.ts';

export interface ArchiveRequest {
  databaseUrl: string;
  userId: string;
  nowMs: number;
}

serveWorkerRequest(async ({ databaseUrl, userId, nowMs }: ArchiveRequest) => {
  const db = createDatabase({ databaseUrl, maxConnections: 1 }, pino({ enabled: false }));
  return buildAccountArchive(db, userId, nowMs).finally(() => db.destroy());
});
