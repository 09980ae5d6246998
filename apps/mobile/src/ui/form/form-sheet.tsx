import type { FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { ConfirmDialog } from '../confirm.tsx';
import { Sheet } from '../sheet.tsx';
import { Form, type FormProps } from './form.tsx';
import { getDiscardOptions } from './unsaved-changes-guard.tsx';

/** A form in a sheet, rendered while it is open. It closes once saved, and guards its draft. */
export function FormSheet<Values extends FormikValues, Schema extends z.ZodType>(
  props: FormProps<Values, Schema> & { title: string; footer?: ReactNode; onClose(): void },
) {
  const { title, footer, onClose, onSubmit, children, ...formProps } = props;
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Form
      {...formProps}
      onSubmit={async (values, helpers) => {
        await onSubmit(values, helpers);
        onClose();
      }}
    >
      {(formik) => (
        <Sheet
          title={title}
          footer={footer}
          onClose={formik.dirty ? () => setIsConfirmingDiscard(true) : onClose}
        >
          {typeof children === 'function' ? children(formik) : children}
          {isConfirmingDiscard && (
            <ConfirmDialog
              {...getDiscardOptions(t)}
              onAnswer={(isConfirmed) => (isConfirmed ? onClose() : setIsConfirmingDiscard(false))}
            />
          )}
        </Sheet>
      )}
    </Form>
  );
}
