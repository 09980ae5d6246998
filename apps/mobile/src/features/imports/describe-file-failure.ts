import type { TFunction } from 'i18next';
import type { ApiFailure } from '../../data/index.ts';
import { describeFailure } from '../../locales/describe-failure.ts';

/** Adds the line and column at fault, if the server named them. */
export function describeFileFailure(failure: ApiFailure, t: TFunction): string {
  const { line, column } = failure.details ?? {};
  const message = describeFailure(failure);
  return line === undefined ? message : `${message} ${t('imports.position', { line, column })}`;
}
