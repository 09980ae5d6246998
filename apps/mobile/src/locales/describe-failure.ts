import { t } from 'i18next';
import type { ApiFailure } from '../data/api-error.ts';

export function describeFailure({ code, details }: Pick<ApiFailure, 'code' | 'details'>): string {
  return t(`errors.${code}`, { replace: details ?? {} });
}
