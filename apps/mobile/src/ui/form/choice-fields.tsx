import { Checkbox } from '../choice-rows.tsx';
import { Column } from '../layout.tsx';
import type { OptionValue } from '../option.ts';
import { SegmentedControl } from '../segmented-control.tsx';
import { MultiSelect, Select, type SelectBaseProps } from '../select.tsx';
import { SwitchRow } from '../switch.tsx';
import { Field, FieldError, useFormField, type FieldProps } from './field.tsx';

type ChoiceFieldProps = FieldProps & SelectBaseProps<OptionValue>;

export function SelectField({ name, hint, ...selectProps }: ChoiceFieldProps) {
  const { value, setValue, error } = useFormField<OptionValue>(name);
  return (
    <Field name={name} label={selectProps.label} hint={hint}>
      <Select {...selectProps} value={value} onChange={setValue} invalid={error !== undefined} />
    </Field>
  );
}

export function MultiSelectField({ name, hint, ...selectProps }: ChoiceFieldProps) {
  const { value, setValue, error } = useFormField<OptionValue[]>(name);
  return (
    <Field name={name} label={selectProps.label} hint={hint}>
      <MultiSelect
        {...selectProps}
        values={value}
        onChange={setValue}
        invalid={error !== undefined}
      />
    </Field>
  );
}

export function SegmentedField({ name, hint, ...controlProps }: ChoiceFieldProps) {
  const { value, setValue } = useFormField<OptionValue>(name);
  return (
    <Field name={name} label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} value={value} onChange={setValue} />
    </Field>
  );
}

/** A row, to be placed in a `List`. */
export function SwitchField({ name, label, hint }: FieldProps) {
  const { value = false, setValue, error } = useFormField<boolean | undefined>(name);
  return <SwitchRow label={label} subtitle={error ?? hint} value={value} onChange={setValue} />;
}

export function CheckboxField({ name, label }: Omit<FieldProps, 'hint'>) {
  const { value = false, setValue } = useFormField<boolean | undefined>(name);
  return (
    <Column gap="none">
      <Checkbox label={label} value={value} onChange={setValue} />
      <FieldError name={name} />
    </Column>
  );
}
