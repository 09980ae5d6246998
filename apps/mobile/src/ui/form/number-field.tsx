import { useState } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { Input } from '../input.tsx';
import { Text } from '../text.tsx';
import { spacing } from '../theme.ts';
import { useFormat } from '../use-format.ts';
import { Field, useFormField, type FieldProps } from './field.tsx';
import { parseDecimal } from './parse-decimal.ts';

// The decimal keypad of iOS has no minus sign.
const SIGNED_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
});

interface NumberFieldProps extends FieldProps {
  unit?: string;
  placeholder?: string;
  /** Offers a keyboard with a minus sign. */
  signed?: boolean;
  /** The field shows the form's value times this, to edit it in another unit. */
  scale?: number;
  /** Rounds what the field shows, and never the form's value. */
  maximumFractionDigits?: number;
}

/** The form's value is a number, or null while the field is empty. */
export function NumberField(props: NumberFieldProps) {
  const { unit, placeholder, signed, scale = 1, maximumFractionDigits = 10, ...fieldProps } = props;
  const {
    value = null,
    setValue,
    error,
  } = useFormField<number | null | undefined>(fieldProps.name);
  const { locale } = useFormat();
  const [typedText, setTypedText] = useState('');

  function parseValue(input: string): number | null {
    const typedValue = parseDecimal(input);
    return typedValue === null ? null : typedValue / scale;
  }

  function formatValue(): string {
    if (value === null || Number.isNaN(value)) return '';
    return (value * scale).toLocaleString(locale, { useGrouping: false, maximumFractionDigits });
  }

  // "1," must stay as typed, unless something else has changed the value since.
  const text = Object.is(parseValue(typedText), value) ? typedText : formatValue();

  function handleChangeText(nextText: string) {
    setTypedText(nextText);
    setValue(parseValue(nextText));
  }

  return (
    <Field {...fieldProps}>
      <Input
        label={fieldProps.label}
        placeholder={placeholder}
        keyboardType={signed ? SIGNED_KEYBOARD : 'decimal-pad'}
        enterKeyHint="done"
        value={text}
        onChangeText={handleChangeText}
        invalid={error !== undefined}
        trailing={
          unit !== undefined && (
            <Text color="secondary" style={{ paddingHorizontal: spacing.md }}>
              {unit}
            </Text>
          )
        }
      />
    </Field>
  );
}
