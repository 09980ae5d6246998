import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { isLoopbackHostname } from '@home-energy/core/loopback';
import * as z from 'zod';
import { databaseEnvironmentSchema } from './environment.ts';
import { DEFAULT_POLL_INTERVAL_MS, type AppSettings } from './runtime/runtime.ts';

const portSchema = z.coerce.number().int().min(0).max(65535);
const webUrlSchema = z.url({ protocol: /^https?$/ });
const feedUrlSchema = webUrlSchema.overwrite((url) => url.replace(/\/$/, ''));
const productCodeSchema = z.string().regex(/^[A-Z0-9-]+$/);

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({ protocol, abort: true, error: `Must be a URL such as ${example}` });
}

const publicUrlSchema = createUrlSchema(/^https?$/, 'https://home.example.org')
  .refine((url) => new URL(url).pathname === '/', 'Must have no path')
  .overwrite((url) => new URL(url).origin)
  .refine(
    (url) => url.startsWith('https:') || isLoopbackHostname(new URL(url).hostname),
    'Must use https: clear text is for loopback only',
  );

/** pg's default is clear text, which beyond this machine must be a stated choice. */
function isLocalOrStatesSslMode(databaseUrl: string): boolean {
  // The URL of a Unix socket can have a user and no host, which `URL` refuses.
  const url = URL.parse(databaseUrl.replace('@/', '@localhost/'));
  if (!url) return false;
  const host = url.searchParams.get('host') ?? decodeURIComponent(url.hostname);
  const isLocal = host === '' || host.startsWith('/') || isLoopbackHostname(host);
  return isLocal || url.searchParams.has('sslmode');
}

const fileTextSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    context.addIssue((error as Error).message);
    return z.NEVER;
  }
});

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Must be an IP address or a range such as 10.0.0.0/24',
);

const listSchema = z.string().transform((text) => text.split(/[,\s]+/).filter(Boolean));

const iosAppIdSchema = z
  .string()
  .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'Must be a team ID, a dot and a bundle identifier');

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'Must be a SHA-256 fingerprint such as 14:6D:…:E5');

const variablesSchema = z.object({
  DATABASE_URL: databaseEnvironmentSchema.shape.DATABASE_URL.refine(
    isLocalOrStatesSslMode,
    'Must be a URL with a percent-encoded password. Beyond loopback it must end in ?sslmode=verify-full (or ?sslmode=disable on a private network)',
  ),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(5).default(10),
  SECRET: z.string('Must be at least 32 random characters').min(32),
  PUBLIC_URL: publicUrlSchema,
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string('Must be a mail address').includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TLS_CERTIFICATE_FILE: fileTextSchema.optional(),
  TLS_KEY_FILE: fileTextSchema.optional(),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxyAddressSchema).min(1)).optional(),
  NATS_URL: createUrlSchema(/^(nats|tls)$/, 'nats://127.0.0.1:4222').optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(60).optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  IOS_APP_ID: iosAppIdSchema.optional(),
  ANDROID_PACKAGE: z.string().default('app.homeenergycontrol'),
  ANDROID_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema).min(1)).optional(),
  TEMPO_FEED_URL: feedUrlSchema.default('https://www.api-couleur-tempo.fr'),
  OCTOPUS_FEED_URL: feedUrlSchema.default('https://api.octopus.energy'),
  AGILE_IMPORT_PRODUCT: productCodeSchema.default('AGILE-24-10-01'),
  AGILE_EXPORT_PRODUCT: productCodeSchema.default('AGILE-OUTGOING-19-05-13'),
  NEWS_FEED_URLS: z
    .string()
    .default('')
    .transform((urls) => urls.split(/,?\s+|,(?=https?:)/).filter(Boolean))
    .pipe(z.array(webUrlSchema)),
});

type ServerEnvironment = z.output<typeof variablesSchema>;

function getCertificate({ TLS_CERTIFICATE_FILE: cert, TLS_KEY_FILE: key }: ServerEnvironment) {
  return cert && key ? { cert, key } : undefined;
}

function findTransportProblem(environment: ServerEnvironment): string | undefined {
  const { HOST, PUBLIC_URL, TLS_CERTIFICATE_FILE, TLS_KEY_FILE, TRUSTED_PROXIES } = environment;
  const certificate = getCertificate(environment);
  if (!certificate && (TLS_CERTIFICATE_FILE ?? TLS_KEY_FILE) !== undefined) {
    return 'TLS_CERTIFICATE_FILE and TLS_KEY_FILE must both name a PEM file';
  }
  try {
    if (certificate) createSecureContext(certificate);
  } catch (error) {
    return `TLS_CERTIFICATE_FILE and TLS_KEY_FILE are not a valid pair: ${(error as Error).message}`;
  }

  if (certificate || TRUSTED_PROXIES) {
    return PUBLIC_URL.startsWith('https:') ? undefined : 'PUBLIC_URL must use https';
  }
  if (HOST === '::1' || isLoopbackHostname(HOST)) return undefined;
  return `HOST ${HOST} is beyond loopback: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES`;
}

export const serverEnvironmentSchema = variablesSchema.superRefine((environment, context) => {
  const problem = findTransportProblem(environment);
  if (problem) context.addIssue(problem);
});

export function toAppSettings(environment: ServerEnvironment): AppSettings {
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    secret: environment.SECRET,
    publicUrl: environment.PUBLIC_URL,
    certificate: getCertificate(environment),
    trustedProxies: environment.TRUSTED_PROXIES,
    maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
    webDirectory: fileURLToPath(new URL('../../web/dist', import.meta.url)),
    iosAppId: environment.IOS_APP_ID,
    androidApp: environment.ANDROID_FINGERPRINTS && {
      packageName: environment.ANDROID_PACKAGE,
      fingerprints: environment.ANDROID_FINGERPRINTS,
    },
    pollIntervalMs: DEFAULT_POLL_INTERVAL_MS,
    newsFeedUrls: environment.NEWS_FEED_URLS,
    priceFeeds: {
      tempoUrl: environment.TEMPO_FEED_URL,
      octopusUrl: environment.OCTOPUS_FEED_URL,
      agileProductCodes: {
        import: environment.AGILE_IMPORT_PRODUCT,
        export: environment.AGILE_EXPORT_PRODUCT,
      },
    },
  };
}
