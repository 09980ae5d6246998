import * as z from 'zod';

/** Every error of the API, with its HTTP status. The app translates the code. */
export const ERROR_STATUSES = {
  // Any endpoint
  'invalid-input': 400,
  unauthenticated: 401,
  forbidden: 403,
  'not-found': 404,
  'limit-reached': 409,
  'too-large': 413,
  'rate-limited': 429,
  internal: 500,
  unavailable: 503,

  // Fields
  required: 400,
  'out-of-range': 400,
  'invalid-email': 400,
  'invalid-timezone': 400,
  'name-length': 400,
  'name-characters': 400,
  'name-taken': 409,

  // Accounts
  'password-length': 400,
  'wrong-credentials': 400,
  'wrong-password': 400,
  'invalid-code': 400,
  'claim-code-required': 400,
  'email-taken': 409,
  'email-already-confirmed': 409,

  // Homes and hubs
  'invalid-claim': 400,
  'hub-restart-required': 409,
  'hub-unreachable': 409,
  'home-resetting': 409,

  // People and ownership
  'already-member': 409,
  'not-a-member': 400,
  'own-email': 400,
  'transfer-pending': 409,
  'wrong-home-name': 400,
  'owns-shared-home': 409,
  'switch-off-pending': 409,

  // Devices and commands
  'unsupported-command': 400,
  'unsupported-setting': 400,
  'request-id-reused': 409,
  'unsupported-job': 400,
  'gateway-unreachable': 409,
  'gateway-busy': 409,

  // Scenarios, automations and the calendar
  'scenario-running': 409,
  'no-actions': 400,
  'too-many-actions': 400,
  'delay-too-long': 400,
  'end-before-start': 400,
  'date-in-past': 400,
  'unknown-device': 400,
  'unknown-scenario': 400,
  'unsuitable-device': 400,
  'coordinates-required': 400,

  // Meter files
  'file-too-large': 413,
  'file-unreadable': 400,
  'file-unknown-layout': 400,
  'file-no-readings': 400,
  'file-extra-cells': 400,
  'file-invalid-time': 400,
  'file-invalid-number': 400,
  'file-unknown-row-type': 400,
  'file-implausible-value': 400,
  'file-conflicting-rows': 400,
  'file-ambiguous-dates': 400,
  'file-ambiguous-numbers': 400,
  'file-unknown-step': 400,
  'file-several-meters': 400,
  'file-future-readings': 400,

  // Flexible loads
  'keep-on-device': 409,
  'scheduled-device': 409,
  'rating-unconfirmed': 400,
  'above-rating': 400,
  'above-device-rating': 400,
  'above-supply-limit': 400,
  'below-load-power': 400,
  'window-too-short': 400,

  // Diagnosis
  'not-enough-readings': 409,

  // Tariffs
  'tariff-date-taken': 409,
  'price-file-layout': 400,
  'price-file-colour': 400,
  'price-file-unit': 400,
  'price-file-step': 400,
  'price-file-too-long': 413,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]);

/** `path` is dotted, as Formik names fields: `actions.2.delaySec`. */
const fieldErrorSchema = z.object({ path: z.string(), code: errorCodeSchema });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  /** For developers. */
  message: z.string(),
  fields: z.array(fieldErrorSchema).optional(),
  /** Values for the translated message, such as a line number. */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Gives a zod check the code that the form and the server both report for it. */
export function withErrorCode(code: ErrorCode): { error: ErrorCode } {
  return { error: code };
}

function getIssueCode(issue: z.core.$ZodIssue): ErrorCode {
  const declaredCode = errorCodeSchema.safeParse(issue.message);
  if (declaredCode.success) return declaredCode.data;
  if (issue.code === 'invalid_type') return 'required';
  if (issue.code === 'too_small' || issue.code === 'too_big') return 'out-of-range';
  return 'invalid-input';
}

export function toFieldErrors(error: z.ZodError): FieldError[] {
  return error.issues.map((issue) => ({ path: issue.path.join('.'), code: getIssueCode(issue) }));
}
