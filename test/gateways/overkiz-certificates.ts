import { generate } from 'selfsigned';
import { writeTemporaryFile } from '../support/temporary-files.ts';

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
  const authorityFile = writeTemporaryFile(authority.cert, 'authority.crt');
  return { authorityFile, key: certificate.private, cert: certificate.cert };
}
