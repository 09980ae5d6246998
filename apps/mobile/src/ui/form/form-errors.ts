import { toFieldErrors, type ErrorCode } from '@home-energy/core/api/errors';
import { getIn, setIn, type FormikErrors } from 'formik';
import { t } from 'i18next';
import type * as z from 'zod';
import type { ApiFailure } from '../../data/api-error.ts';
import { describeFailure } from '../../locales/describe-failure.ts';

/** The key of an error that belongs to no field. */
export const FORM_ERROR_KEY = '_form';

interface FieldMessage {
  path: string;
  message: string;
}

/** Keeps the first message of each field. */
function toFormikErrors<Values>(messages: FieldMessage[]): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const { path, message } of messages) {
    const key = path || FORM_ERROR_KEY;
    if (!getIn(errors, key)) errors = setIn(errors, key, message) as FormikErrors<Values>;
  }
  return errors;
}

/** Names the limit, which the error code alone cannot. */
function describeRangeIssue(issue: z.core.$ZodIssue | undefined): string {
  if (issue?.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'array') return t('common.chooseAtLeast', { limit });
    if (issue.origin === 'string') return t('errors.required');
    return t(issue.inclusive ? 'common.atLeast' : 'common.moreThan', { limit });
  }
  if (issue?.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'array') return t('common.chooseAtMost', { limit });
    if (issue.origin === 'string') return t('common.tooLong', { limit });
    return t(issue.inclusive ? 'common.atMost' : 'common.lessThan', { limit });
  }
  return t('errors.out-of-range');
}

function describeIssue(code: ErrorCode, issue: z.core.$ZodIssue | undefined, value: unknown) {
  if (Number.isNaN(value)) return t('common.notANumber');
  // zod reports a fraction in an integer field as a wrong type, like a missing value.
  if (code === 'required' && typeof value === 'number') return t('common.wholeNumber');
  if (code === 'invalid-input' && (value ?? '') === '') return t('errors.required');
  return code === 'out-of-range' ? describeRangeIssue(issue) : describeFailure({ code });
}

export function validateValues<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const { error } = schema.safeParse(values);
  if (!error) return {};
  return toFormikErrors(
    toFieldErrors(error).map(({ path, code }, index) => ({
      path,
      message: describeIssue(code, error.issues[index], getIn(values, path)),
    })),
  );
}

/** Puts each error of the server at its field, or on the form if `values` has no such field. */
export function toSubmitErrors<Values>(failure: ApiFailure, values: Values): FormikErrors<Values> {
  const fields = failure.fields?.length ? failure.fields : [{ path: '', code: failure.code }];
  return toFormikErrors(
    fields.map(({ path, code }) => ({
      path: getIn(values, path) === undefined ? '' : path,
      message: describeFailure({ code, details: failure.details }),
    })),
  );
}
