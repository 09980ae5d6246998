import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

// A phone needs Expo's interactive terminal, which shows the QR code.
const TARGETS = {
  browser: {
    project: 'web',
    flags: ['--localhost'],
    stdin: 'ignore',
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  },
  phone: { project: 'mobile', flags: ['--dev-client', '--lan'], stdin: 'inherit', env: {} },
} as const;

interface ExpoServerOptions {
  target: keyof typeof TARGETS;
  port: number;
  /** Where the app finds the server. */
  serverUrl: string;
}

/** Starts Expo's development server, which ends with this process. */
export function startExpoServer({ target, port, serverUrl }: ExpoServerOptions): ChildProcess {
  const { project, flags, stdin, env } = TARGETS[target];
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expoCli, 'start', '--port', String(port), ...flags], {
    cwd: path.join(import.meta.dirname, '../apps', project),
    stdio: [stdin, 'inherit', 'inherit'],
    env: {
      ...process.env,
      ...env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
    },
  });
  process.once('exit', () => child.kill());
  return child;
}

/** Requests the app's script, so that the first visit does not wait for the bundler. */
export async function prebuildWebBundle(appUrl: string): Promise<void> {
  let page: Response | undefined;
  while (!page) {
    await delay(POLL_INTERVAL_MS);
    page = await fetch(appUrl, { headers: { accept: 'text/html' } }).catch(() => undefined);
  }
  const scriptPath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!scriptPath) throw new Error(`The page at ${appUrl} loads no script`);
  const script = await fetch(new URL(scriptPath, appUrl));
  await script.arrayBuffer();
}
