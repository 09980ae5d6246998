import * as z from 'zod';
import { MAX_PASSWORD_LENGTH } from './accounts.ts';
import { defineEndpoint } from './endpoint.ts';
import { withErrorCode } from './errors.ts';
import { hubClaimSchema } from './homes.ts';

/** The owner types the home's name before anything that erases its data. */
export const homeConfirmationSchema = z.object({
  homeName: z.string().trim().min(1, withErrorCode('required')).max(200),
});

export const resetHome = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/reset',
  summary: 'Start erasing history, rules and other people. The status is `resetting` until it ends',
  access: 'home.administer',
  body: homeConfirmationSchema,
  topics: ['homes'],
});

export const replaceHub = defineEndpoint({
  method: 'PUT',
  path: '/homes/:homeId/hub',
  summary: 'Claim another hub for the home, and release the previous one',
  access: 'home.administer',
  body: hubClaimSchema,
  topics: ['homes', 'hub'],
});

export const deleteHome = defineEndpoint({
  method: 'POST',
  path: '/homes/:homeId/delete',
  summary: 'Delete the home with all its data, and release its hub',
  access: 'home.administer',
  body: homeConfirmationSchema,
  topics: ['homes'],
});

export const deleteAccount = defineEndpoint({
  method: 'POST',
  path: '/account/delete',
  summary: 'Delete the account, and the homes that it owns alone',
  access: 'signed-in',
  body: z.object({
    /** Not needed while the account has no password. */
    currentPassword: z.string().max(MAX_PASSWORD_LENGTH).default(''),
  }),
});
