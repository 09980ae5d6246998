import { expect, test } from 'vitest';
import * as z from 'zod';
import { serverEnvironmentSchema } from './settings.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:password@localhost/home_energy',
  SECRET: 'a-secret-that-is-only-used-in-tests',
  PUBLIC_URL: 'https://home.example.org',
  SMTP_URL: 'smtps://user:password@mail.example.org',
  MAIL_FROM: 'server@example.org',
};

function findProblems(variables) {
  const { error } = serverEnvironmentSchema.safeParse({ ...REQUIRED_VARIABLES, ...variables });
  return error && z.prettifyError(error);
}

test.each([
  {},
  { PUBLIC_URL: 'http://localhost:3000/' },
  { HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.0/24, ::1' },
  { DATABASE_URL: 'postgres://user@/home_energy?host=/run/postgresql' },
  { DATABASE_URL: 'postgres://user@db.example.org/home_energy?sslmode=verify-full' },
])('accepts %o', (variables) => {
  expect(findProblems(variables)).toBeUndefined();
});

test.each(Object.keys(REQUIRED_VARIABLES))('has no default for %s', (name) => {
  expect(findProblems({ [name]: undefined })).toContain(name);
});

test.each([
  [{ SECRET: 'short' }, '32 random characters'],
  [{ PUBLIC_URL: 'home.example.org' }, 'such as https://'],
  [{ PUBLIC_URL: 'http://home.example.org' }, 'Must use https'],
  [{ PUBLIC_URL: 'https://example.org/home' }, 'no path'],
  [{ IOS_APP_ID: 'app.homeenergycontrol' }, 'a team ID'],
  [{ ANDROID_FINGERPRINTS: '14:6D:E9' }, 'SHA-256 fingerprint'],
  [{ HOST: '0.0.0.0' }, 'or TRUSTED_PROXIES'],
  [{ PUBLIC_URL: 'http://localhost', TRUSTED_PROXIES: '10.0.0.1' }, 'must use https'],
  [{ TRUSTED_PROXIES: 'true' }, 'an IP address or a range'],
  [{ TLS_KEY_FILE: import.meta.filename }, 'must both name a PEM file'],
  [{ TLS_KEY_FILE: 'missing.pem' }, 'no such file'],
  [
    { TLS_KEY_FILE: import.meta.filename, TLS_CERTIFICATE_FILE: import.meta.filename },
    'valid pair',
  ],
  [{ DATABASE_URL: 'postgres://user@db.example.org/home_energy' }, 'sslmode'],
])('refuses %o', (variables, expectedText) => {
  expect(findProblems(variables)).toContain(expectedText);
});
