import { once } from 'node:events';
import { connect, type TLSSocket } from 'node:tls';
import { SECOND_MS } from '@home-energy/core/durations';
import type { ConnectionScope } from '../shared/connection-scope.ts';
import { createNetworkError, GatewayError } from '../shared/gateway-error.ts';
import { normalizeFingerprint, type Klf200Settings } from './settings.ts';

/** The gateway's processor takes several seconds over a handshake. */
const HANDSHAKE_TIMEOUT_MS = 20 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 2 * SECOND_MS;

/** Opens the TLS connection, whose loss closes `scope`, and verifies the gateway's certificate. */
export async function openSocket(
  settings: Klf200Settings,
  scope: ConnectionScope,
): Promise<TLSSocket> {
  const { host, port, certificateSha256 } = settings;
  // Every unit has the same expired, self-signed certificate, so its fingerprint is pinned instead.
  const socket = connect({ host, port, rejectUnauthorized: false }).setNoDelay();
  const closed = new Promise((resolve) => socket.once('close', resolve));
  let isEstablished = false;

  const handleError = (error: Error) => void scope.close(createNetworkError(settings, error));
  socket.on('error', handleError);
  socket.on('close', () => handleError(new Error('closed by the gateway')));
  scope.onClose(() => {
    if (!isEstablished) return socket.destroy();
    // After disconnections without a TLS shutdown, the gateway hangs until it is power-cycled.
    socket.destroySoon();
    return closed.finally(scope.clock.setTimer(SHUTDOWN_TIMEOUT_MS, () => socket.destroy()));
  });

  const cancelTimeout = scope.clock.setTimer(HANDSHAKE_TIMEOUT_MS, () =>
    handleError(new Error('handshake timed out')),
  );
  await Promise.race([once(socket, 'secureConnect'), closed]).catch(() => undefined);
  cancelTimeout();
  scope.signal.throwIfAborted();
  isEstablished = true;

  const fingerprint = normalizeFingerprint(socket.getPeerCertificate().fingerprint256);
  if (fingerprint === certificateSha256) return socket;
  throw new GatewayError(
    'gateway-error',
    `${host} presented an unknown certificate, so the password was not sent. Check "host". ` +
      `If it is your KLF 200 with newer firmware, set "certificateSha256" to ${fingerprint}.`,
  );
}
