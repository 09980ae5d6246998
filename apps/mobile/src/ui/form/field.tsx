import { useField, useFormikContext } from 'formik';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../layout.tsx';
import { useScrollToView } from '../scroll-area.tsx';
import { Text } from '../text.tsx';

export interface FieldProps {
  /** The dotted path of the value in the form. */
  name: string;
  label: string;
  hint?: string;
}

/** Binds a control to the form. Errors appear from the first attempt to submit. */
export function useFormField<Value>(name: string) {
  const [{ value }, { error }, helpers] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  return {
    value,
    setValue: (nextValue: Value) => void helpers.setValue(nextValue),
    // The error of an object or an array can be a tree of its members' errors.
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
  };
}

/** After each failed attempt to submit, the form's first error scrolls into view. */
export function FieldError({ name }: { name: string }) {
  const { error } = useFormField(name);
  const { submitCount, isSubmitting } = useFormikContext();
  const scrollToView = useScrollToView();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isSubmitting && viewRef.current) scrollToView?.(viewRef.current);
  }, [submitCount, isSubmitting, scrollToView]);

  if (!error) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <Text variant="caption" color="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    </View>
  );
}

/** Puts a label above a control, and its error and its hint below. */
export function Field({ name, label, hint, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      {/* Each control carries its own accessible label. */}
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError name={name} />
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
