import { ERROR_STATUSES, type ErrorBody } from '@home-energy/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../db/connection-errors.ts';
import { ApiError } from './api-error.ts';

function toErrorBody(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) return error.body;

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return { code: 'too-large', message };
  if (statusCode === 429) return { code: 'rate-limited', message };
  if (statusCode < 500) return { code: 'invalid-input', message };
  if (isDatabaseUnavailable(error)) {
    return { code: 'unavailable', message: 'The database is unavailable. Try again shortly.' };
  }
  return { code: 'internal', message: 'Internal server error' };
}

export function handleUnknownRoute(): never {
  throw new ApiError('not-found', 'No such route');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const body = toErrorBody(error);
  if (body.code === 'internal') {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  return reply.code(ERROR_STATUSES[body.code]).send(body);
}
