import type { JobFailureReason } from '@home-energy/core/model/gateway';

/** A failure whose `message` tells an installer what to fix. It never holds a secret. */
export class GatewayError extends Error {
  readonly reason: JobFailureReason;

  constructor(reason: JobFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export interface Endpoint {
  host: string;
  port: number;
}

export function createNetworkError({ host, port }: Endpoint, cause: NodeJS.ErrnoException) {
  return new GatewayError(
    'gateway-unreachable',
    `The connection to ${host}:${port} failed (${cause.code ?? cause.message}). ` +
      'Check "host" and the port, and that the gateway is powered and on this network.',
  );
}

export function isCertificateError({ code }: NodeJS.ErrnoException): boolean {
  return /CERT|SIGNATURE/.test(code ?? '');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
