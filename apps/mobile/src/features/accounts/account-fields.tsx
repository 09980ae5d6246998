import { MIN_PASSWORD_LENGTH } from '@home-energy/core/api/accounts';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PasswordField, TextField, type FieldProps } from '../../ui/index.ts';

export function NewPasswordField(props: FieldProps & { ref?: Ref<TextInput> }) {
  const { t } = useTranslation();
  const hint = t('accounts.passwordHint', { length: MIN_PASSWORD_LENGTH });
  return <PasswordField {...props} hint={hint} autoComplete="new-password" submitsForm />;
}

export function MailedCodeField({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <TextField
      name={name}
      label={t('accounts.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoCorrect={false}
      submitsForm
    />
  );
}
