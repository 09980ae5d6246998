import {
  FormikProvider,
  useFormik,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
} from 'formik';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type * as z from 'zod';
import { ApiError, toApiFailure } from '../../data/api-error.ts';
import { useServices } from '../../data/runtime.ts';
import { toSubmitErrors, validateValues } from './form-errors.ts';

export interface FormProps<Values, Schema extends z.ZodType> {
  /** Usually an endpoint's `body`, so that the form and the server apply the same rules. */
  schema: Schema;
  initialValues: Values;
  /** Receives the parsed values. What it throws is shown, and the draft is kept. */
  onSubmit(values: z.output<Schema>, helpers: FormikHelpers<Values>): unknown;
  children: ReactNode | ((formik: FormikProps<Values>) => ReactNode);
}

/** A Formik form that is validated by a zod schema. It adds no view of its own. */
export function Form<Values extends FormikValues, Schema extends z.ZodType>(
  props: FormProps<Values, Schema>,
) {
  const { schema, initialValues, onSubmit, children } = props;
  const { playHaptic } = useServices();

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => validateValues(schema, values),
    validateOnBlur: false,
    async onSubmit(values, helpers) {
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        if (!(error instanceof ApiError)) console.error(error);
        playHaptic('error');
        helpers.setErrors(toSubmitErrors(toApiFailure(error), values));
      }
    },
  });

  // Fresh values may follow cached ones. Formik's `enableReinitialize` would also drop a draft.
  const initialJson = JSON.stringify(initialValues);
  const adoptInitialValues = useEffectEvent(() => {
    const isOutdated = JSON.stringify(formik.initialValues) !== initialJson;
    const hasUnsavedEdits = formik.dirty && JSON.stringify(formik.values) !== initialJson;
    if (isOutdated && !hasUnsavedEdits) formik.resetForm({ values: initialValues });
  });
  useEffect(() => adoptInitialValues(), [initialJson]);

  return (
    <FormikProvider value={formik}>
      {typeof children === 'function' ? children(formik) : children}
    </FormikProvider>
  );
}
