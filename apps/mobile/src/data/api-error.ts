import type { ErrorBody, ErrorCode } from '@home-energy/core/api/errors';

/** `unreachable` stands for no reply, a late reply, or a reply that is not from the API. */
export type ApiErrorCode = ErrorCode | 'unreachable';

/** The serializable form of an `ApiError`. */
export interface ApiFailure extends Omit<ErrorBody, 'code'> {
  code: ApiErrorCode;
}

export class ApiError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(failure.message);
    this.failure = failure;
  }
}

export function toApiFailure(error: unknown): ApiFailure {
  return error instanceof ApiError ? error.failure : { code: 'internal', message: String(error) };
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return toApiFailure(error).code === code;
}

/** The server denies the caller this data, so no cached copy of it may be shown. */
export function isAccessDenied({ code }: ApiFailure): boolean {
  return code === 'forbidden' || code === 'not-found' || code === 'unauthenticated';
}
