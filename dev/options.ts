import { Command, InvalidArgumentError } from 'commander';

export interface DevOptions {
  port: number;
  appPort: number;
  controlPort: number;
  database: string;
  reset?: boolean;
  household?: string;
  noticesOnly?: boolean;
  phone?: boolean;
  lanAddress?: string;
}

function parsePort(text: string): number {
  const port = Number(text);
  if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
  throw new InvalidArgumentError('A port is a number from 1 to 65535.');
}

/** The prefix keeps `--reset` and the demo accounts away from any other database. */
function parseDatabaseName(name: string): string {
  if (/^home_energy_dev[a-z0-9_]{0,40}$/.test(name)) return name;
  throw new InvalidArgumentError('Use home_energy_dev, followed by any of a-z, 0-9 and _.');
}

export function parseDevOptions(): DevOptions {
  return new Command('npm run dev --')
    .option('--port <port>', "the server's port", parsePort, 3000)
    .option('--app-port <port>', "the app's port", parsePort, 8081)
    .option('--control-port <port>', "the control page's port", parsePort, 3001)
    .option(
      '--database <name>',
      'the database to create and use',
      parseDatabaseName,
      'home_energy_dev',
    )
    .option('--reset', 'delete that database first')
    .option('--household <file>', 'load hourly measurements into a home of their own')
    .option('--notices-only', 'store alerts as notices, without sending them to open apps')
    .option('--phone', 'serve a development build on a phone, over the local network')
    .option('--lan-address <address>', "with --phone: this computer's address on that network")
    .parse()
    .opts<DevOptions>();
}
