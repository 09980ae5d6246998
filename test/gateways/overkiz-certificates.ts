import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

const KEY_OPTIONS = { keyType: 'ec', algorithm: 'sha256' } as const;

/** A private authority, in a file that lasts for the current test, and a certificate it signed. */
export async function createCertificates(hostname: string) {
  const authority = await generate([{ name: 'commonName', value: 'Test Root CA' }], {
    ...KEY_OPTIONS,
    extensions: [{ name: 'basicConstraints', cA: true }],
  });
  const certificate = await generate([{ name: 'commonName', value: hostname }], {
    ...KEY_OPTIONS,
    ca: { key: authority.private, cert: authority.cert },
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: hostname }] }],
  });
  const directory = await mkdtemp(join(tmpdir(), 'overkiz-authority-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const authorityFile = join(directory, 'authority.crt');
  await writeFile(authorityFile, authority.cert);
  return { authorityFile, key: certificate.private, cert: certificate.cert };
}
