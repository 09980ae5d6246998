import { useFormikContext } from 'formik';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { IconButton } from '../button.tsx';
import { Input, type InputProps } from '../input.tsx';
import { Field, useFormField, type FieldProps } from './field.tsx';

interface TextFieldProps extends FieldProps, InputProps {
  /** The keyboard's return key submits the form. For its last field. */
  submitsForm?: boolean;
  /** The field that the keyboard's return key moves to. */
  nextFieldRef?: RefObject<TextInput | null>;
}

export function TextField(props: TextFieldProps) {
  const { name, hint, submitsForm, nextFieldRef, ...inputProps } = props;
  const { value, setValue, error } = useFormField<string | undefined>(name);
  const { submitForm, isSubmitting } = useFormikContext();
  const hasNextField = nextFieldRef !== undefined;
  const lastFieldKeyHint = submitsForm ? 'go' : 'done';

  function handleReturnKey() {
    if (submitsForm && !isSubmitting) void submitForm();
    nextFieldRef?.current?.focus();
  }

  return (
    <Field name={name} label={inputProps.label} hint={hint}>
      <Input
        value={value ?? ''}
        onChangeText={setValue}
        invalid={error !== undefined}
        enterKeyHint={hasNextField ? 'next' : lastFieldKeyHint}
        submitBehavior={hasNextField ? 'submit' : undefined}
        onSubmitEditing={handleReturnKey}
        {...inputProps}
      />
    </Field>
  );
}

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

interface PasswordFieldProps extends TextFieldProps {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField(props: PasswordFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          color="secondary"
          label={t(isRevealed ? 'common.hideCharacters' : 'common.showCharacters')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
