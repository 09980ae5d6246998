import { hash, randomBytes } from 'node:crypto';

/** Shelly devices have one fixed user. */
const USERNAME = 'admin';

function hashFields(...fields: string[]): string {
  return hash('sha256', fields.join(':'), 'hex');
}

function readParameter(challenge: string, name: string): string | undefined {
  return new RegExp(`\\b${name}="([^"]*)"`).exec(challenge)?.[1];
}

/** Returns the `Authorization` header of a GET request. */
export type SignRequest = (path: string) => string;

/** Answers a `WWW-Authenticate` challenge with SHA-256 digests (RFC 7616). */
export function createDigestSigner(challenge: string, password: string): SignRequest {
  const realm = readParameter(challenge, 'realm') ?? '';
  const nonce = readParameter(challenge, 'nonce') ?? '';
  const credentialsHash = hashFields(USERNAME, realm, password);
  let requestCount = 0;

  return (path) => {
    requestCount += 1;
    const nonceCount = requestCount.toString(16).padStart(8, '0');
    const clientNonce = randomBytes(8).toString('hex');
    const requestHash = hashFields('GET', path);
    const response = hashFields(
      credentialsHash,
      nonce,
      nonceCount,
      clientNonce,
      'auth',
      requestHash,
    );
    return (
      `Digest username="${USERNAME}", realm="${realm}", nonce="${nonce}", uri="${path}", ` +
      `algorithm=SHA-256, qop=auth, nc=${nonceCount}, cnonce="${clientNonce}", response="${response}"`
    );
  };
}
