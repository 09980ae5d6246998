import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { stopProcess } from '../../../bench/support/processes.ts';
import { ROOT_DIRECTORY } from '../../../scripts/bundle.ts';

export const NATS_URL = process.env.NATS_URL ?? 'nats://127.0.0.1:4222';

const BUNDLE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server/dist');

/** Runs the production bundle until the test ends. Rejects with its message if it does not start. */
export async function startServerProcess(variables: Record<string, string>) {
  const server = {
    url: '',
    metricsUrl: '',
    child: undefined as ChildProcess | undefined,
    /** Of every start. */
    logEntries: [],
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => stopProcess(server.child, signal),
    start,
  };

  function start() {
    // Not in the root directory, whose `.env` it would read.
    const env = { ...process.env, ...variables };
    const child = spawn(process.execPath, ['main.mjs'], { cwd: BUNDLE_DIRECTORY, env });
    server.child = child;
    return new Promise<void>((resolve, reject) => {
      void text(child.stderr).then((message) => reject(new Error(message)));
      createInterface(child.stdout).on('line', (line) => {
        const entry = JSON.parse(line);
        server.logEntries.push(entry);
        if (entry.msg !== 'Server started') return;
        Object.assign(server, { url: entry.url, metricsUrl: entry.metricsUrl });
        resolve();
      });
    });
  }

  onTestFinished(() => server.stop('SIGKILL'));
  await start();
  return server;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
