import pg from 'pg';
import type { FieldError } from '@home-energy/core/api/errors';
import { ApiError } from '../http/api-error.ts';

/**
 * A `catch` callback that reports the violation of a named constraint at its form field. Unlike a
 * check before the write, a constraint also holds under concurrent requests.
 */
export function translateConstraints(errorsByConstraint: Record<string, FieldError>) {
  return (error: unknown): never => {
    const constraint = error instanceof pg.DatabaseError ? error.constraint : undefined;
    const fieldError = constraint === undefined ? undefined : errorsByConstraint[constraint];
    throw fieldError ? ApiError.atField(fieldError.path, fieldError.code) : error;
  };
}
