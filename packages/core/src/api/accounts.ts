import * as z from 'zod';
import { emailSchema, idSchema, languageSchema, timestampSchema } from '../model/fields.ts';
import { nameSchema } from '../model/names.ts';
import { defineEndpoint } from './endpoint.ts';
import { withErrorCode } from './errors.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAILED_CODE_LENGTH = 8;

/** Mailed links open these paths in the app, with the secret in `?token=`. */
export const MAILED_LINK_PATHS = {
  'magic-link': '/magic-link',
  'password-reset': '/reset-password',
} as const;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, withErrorCode('password-length'))
  .max(MAX_PASSWORD_LENGTH, withErrorCode('password-length'));

const existingPasswordSchema = z
  .string()
  .min(1, withErrorCode('required'))
  .max(MAX_PASSWORD_LENGTH);

/** Spaces and dashes do not matter. */
export const mailedCodeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(MAILED_CODE_LENGTH, withErrorCode('invalid-code'));

/** Proof of reading a mail: the secret in its link, or the code beside it. */
const mailProofSchema = z.union([
  z.object({ token: z.string().min(1).max(200) }),
  z.object({ email: emailSchema, code: mailedCodeSchema }),
]);
export type MailProof = z.infer<typeof mailProofSchema>;

/** A browser asks for `cookie`, so that no script can read its refresh token. */
const tokenDeliverySchema = z.enum(['body', 'cookie']).default('body');
export type TokenDelivery = z.infer<typeof tokenDeliverySchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  displayName: z.string(),
  language: languageSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  user: userSchema,
  accessToken: z.string(),
  /** Absent when it was delivered as a cookie. */
  refreshToken: z.string().optional(),
  refreshExpiresAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const signUp = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-up',
  summary: 'Create an account, start a session and mail a confirmation code',
  access: 'public',
  body: z.object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: nameSchema,
    language: languageSchema.default('en'),
    tokenDelivery: tokenDeliverySchema,
  }),
  response: sessionSchema,
});

export const signIn = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Start a session with a password',
  access: 'public',
  body: z.object({
    email: emailSchema,
    password: existingPasswordSchema,
    tokenDelivery: tokenDeliverySchema,
  }),
  response: sessionSchema,
});

export const requestMagicLink = defineEndpoint({
  method: 'POST',
  path: '/auth/magic-link',
  summary: 'Mail a sign-in link and code. For a new address, using them creates the account',
  access: 'public',
  body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
});

const redemptionSchema = z.object({
  proof: mailProofSchema,
  /** Needed after `claim-code-required`: the account has a home but an unconfirmed address. */
  claimCode: z.string().max(60).optional(),
  tokenDelivery: tokenDeliverySchema,
});

export const redeemMagicLink = defineEndpoint({
  method: 'POST',
  path: '/auth/magic-link/redeem',
  summary: 'Start a session with a mailed link or code',
  access: 'public',
  body: redemptionSchema,
  response: sessionSchema,
});

export const requestPasswordReset = defineEndpoint({
  method: 'POST',
  path: '/auth/password-reset',
  summary: 'Mail a password reset link and code, if the address has an account',
  access: 'public',
  body: z.object({ email: emailSchema }),
});

export const redeemPasswordReset = defineEndpoint({
  method: 'POST',
  path: '/auth/password-reset/redeem',
  summary: 'Set a password with a mailed link or code, and end all other sessions',
  access: 'public',
  body: redemptionSchema.extend({ password: newPasswordSchema }),
  response: sessionSchema,
});

export const refreshSession = defineEndpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange the refresh token, from the body or the cookie, for new tokens',
  access: 'public',
  body: z.object({ refreshToken: z.string().max(200).optional() }),
  response: sessionSchema,
});

export const signOut = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session, or every session of the account',
  access: 'signed-in',
  body: z.object({ everywhere: z.boolean().default(false) }),
});

export const revokeRefreshCookie = defineEndpoint({
  method: 'POST',
  path: '/auth/revoke-cookie',
  summary: 'End the session whose cookie a browser still holds after signing out offline',
  access: 'public',
});

export const getProfile = defineEndpoint({
  method: 'GET',
  path: '/account',
  summary: 'Read the profile',
  access: 'signed-in',
  response: userSchema,
  topics: ['account'],
});

export const updateProfile = defineEndpoint({
  method: 'PATCH',
  path: '/account',
  summary: 'Change the name or the language',
  access: 'signed-in',
  body: z.object({ displayName: nameSchema, language: languageSchema }).partial(),
  response: userSchema,
  topics: ['account'],
});

export const requestEmailConfirmation = defineEndpoint({
  method: 'PUT',
  path: '/account/email',
  summary: 'Mail a new confirmation code, correcting the unconfirmed address if it differs',
  access: 'signed-in',
  body: z.object({ email: emailSchema }),
  response: userSchema,
  topics: ['account'],
});

export const confirmEmail = defineEndpoint({
  method: 'POST',
  path: '/account/email/confirm',
  summary: 'Confirm the address with its mailed code',
  access: 'signed-in',
  body: z.object({ code: mailedCodeSchema }),
  response: userSchema,
  topics: ['account'],
});

export const changePassword = defineEndpoint({
  method: 'PUT',
  path: '/account/password',
  summary: 'Change the password, and end all other sessions',
  access: 'signed-in',
  body: z.object({
    /** Not needed while the account has no password. */
    currentPassword: existingPasswordSchema.optional(),
    newPassword: newPasswordSchema,
  }),
  topics: ['account'],
});
