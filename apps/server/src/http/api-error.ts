import type { ErrorBody, ErrorCode } from '@home-energy/core/api/errors';

/** A refusal that the caller is told about. Any other error is logged and answered with 500. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly code: ErrorCode,
    message: string,
    extras: Pick<ErrorBody, 'fields' | 'details'> = {},
  ) {
    super(message);
    this.body = { code, message, ...extras };
  }

  /** An error that the form shows beside the field at `path`. */
  static atField(path: string, code: ErrorCode): ApiError {
    return new ApiError(code, `${path}: ${code}`, { fields: [{ path, code }] });
  }

  /** The answer both for an id that does not exist and for one in another home. */
  static notFound(parameterName: string): ApiError {
    return new ApiError('not-found', `${parameterName} was not found`);
  }
}

export function requireFound<Row>(row: Row | undefined, parameterName: string): Row {
  if (row === undefined) throw ApiError.notFound(parameterName);
  return row;
}

export function requireBelowLimit(rowCount: number, limit: number, tableName: string): void {
  if (rowCount >= limit) {
    throw new ApiError('limit-reached', `A home can have at most ${limit} ${tableName}`, {
      details: { limit },
    });
  }
}
