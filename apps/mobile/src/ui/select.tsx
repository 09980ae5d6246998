import { useState } from 'react';
import { PickerButton } from './input.tsx';
import { OptionSheet } from './option-sheet.tsx';
import { toggleValue, type Option, type OptionValue } from './option.ts';

export interface SelectBaseProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
}

interface SelectProps<Value extends OptionValue> extends SelectBaseProps<Value> {
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function Select<Value extends OptionValue>(props: SelectProps<Value>) {
  const { options, value, onChange, ...buttonProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(nextValue: Value) {
    setIsOpen(false);
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <>
      <PickerButton {...buttonProps} text={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          selectedValues={selectedOption ? [selectedOption.value] : []}
          onPressOption={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface MultiSelectProps<Value extends OptionValue> extends SelectBaseProps<Value> {
  values: readonly Value[];
  onChange(values: NoInfer<Value>[]): void;
}

export function MultiSelect<Value extends OptionValue>(props: MultiSelectProps<Value>) {
  const { options, values, onChange, ...buttonProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  const labels = options.filter(({ value }) => values.includes(value)).map(({ label }) => label);

  return (
    <>
      <PickerButton
        {...buttonProps}
        text={labels.length > 0 ? labels.join(', ') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          multiple
          title={props.label}
          options={options}
          selectedValues={values}
          onPressOption={(value) => onChange(toggleValue(values, value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
