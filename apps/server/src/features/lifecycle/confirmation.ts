import { toNameKey } from '@home-energy/core/model/names';
import { ApiError } from '../../http/api-error.ts';

/** Phone keyboards replace the straight apostrophe with a curly one. */
function toConfirmationKey(name: string): string {
  return toNameKey(name).replaceAll('’', "'");
}

export function requireHomeName(home: { name: string }, typedName: string): void {
  if (toConfirmationKey(typedName) !== toConfirmationKey(home.name)) {
    throw ApiError.atField('homeName', 'wrong-home-name');
  }
}
