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
}

/** The form's value is a number, or null while the field is empty. */
export function NumberField({ unit, placeholder, signed, ...fieldProps }: NumberFieldProps) {
  const {
    value = null,
    setValue,
    error,
  } = useFormField<number | null | undefined>(fieldProps.name);
  const { locale } = useFormat();
  const [typedText, setTypedText] = useState('');

  // "1," must stay as typed, unless something else has changed the value since.
  const text = Object.is(parseDecimal(typedText), value)
    ? typedText
    : (value?.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 10 }) ?? '');

  function handleChangeText(nextText: string) {
    setTypedText(nextText);
    setValue(parseDecimal(nextText));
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
