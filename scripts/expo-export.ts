import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export async function runExpoExport(projectDirectory: string, args: string[]): Promise<void> {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCli, 'export', ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The exported web app calls the origin that serves it.
      EXPO_PUBLIC_SERVER_URL: undefined,
    },
  });
}
