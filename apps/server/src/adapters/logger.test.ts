import { signIn } from '@home-energy/core/api/accounts';
import { sql } from 'kysely';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../test/gateways/loopback.ts';
import { createLogCapture } from '../../../../test/support/log-capture.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { openTestSocket } from '../../../../test/support/test-socket.ts';
import { createTestUser, TEST_PASSWORD } from '../../../../test/support/test-user.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const { log, entries } = createLogCapture('debug');
const server = await startTestServer({ log });
afterAll(server.stop);
beforeEach(() => void entries.splice(0));

const user = await createTestUser(server, { email: 'camille@example.com', displayName: 'Camille' });
const PERSONAL_DATA = /camille/i;

async function logRejection(promise: Promise<unknown>) {
  await promise.catch((err) => log.error({ err }, 'Failed'));
  return entries.at(-1).err;
}

test.each([
  [
    'a duplicate key',
    sql`INSERT INTO users SELECT (jsonb_populate_record(users, jsonb_build_object('id', gen_random_uuid()))).* FROM users`,
    '23505',
  ],
  ['a failing row', sql`UPDATE users SET language = NULL`, '23502'],
  ['an invalid value', sql`SELECT ${'Ms "Camille" Martin'}::uuid`, '22P02'],
])("keeps PostgreSQL's code for %s, without the values", async (_title, query, expectedCode) => {
  const loggedError = await logRejection(query.execute(server.getDb()));

  expect(loggedError.code).toBe(expectedCode);
  expect(JSON.stringify(loggedError)).not.toMatch(PERSONAL_DATA);
});

test('keeps the status of a refused mail, without the recipient', async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`Camille <${address}> left`)),
  });
  const smtpUrl = `smtp://127.0.0.1:${await listenOnLoopback(smtpServer.server)}`;
  const mailer = createSmtpMailer({ smtpUrl, from: 'server@example.com' });

  const loggedError = await logRejection(mailer.send({ to: user.email, subject: '', text: '' }));

  expect(loggedError).toMatchObject({ code: 'EENVELOPE', responseCode: 550 });
  expect(JSON.stringify(loggedError)).not.toMatch(PERSONAL_DATA);
});

test("redacts an error's cause, and keeps its stack frames", async () => {
  const cause = new Error(`No mailbox for ${user.email}`);

  const loggedError = await logRejection(Promise.reject(new Error('Outer', { cause })));

  expect(loggedError.cause.message).toBe('No mailbox for [redacted]');
  expect(loggedError.cause.stack[0]).toContain('logger.test.ts');
});

test('logs no credential, URL or IP address of a request', async () => {
  await server.call(signIn, { body: { email: user.email, password: TEST_PASSWORD } });
  await fetch(`${server.url}/sign-in?token=mailed-token`);
  await (
    await openTestSocket(`${server.url}/healthz?token=mailed-token`)
  ).closeCode;

  expect(entries).not.toEqual([]);
  expect(JSON.stringify(entries)).not.toMatch(/camille|horse|mailed-token|127\.0\.0\.1/i);
});
