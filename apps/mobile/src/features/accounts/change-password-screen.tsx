import { changePassword } from '@home-energy/core/api/accounts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useGoBack } from '../../app/navigation.ts';
import { useApiMutation, useUser } from '../../data/index.ts';
import { Form, PasswordField, Screen, showToast, SubmitButton, Text } from '../../ui/index.ts';
import { NewPasswordField } from './account-fields.tsx';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const goBack = useGoBack();
  const changeMutation = useApiMutation(changePassword);
  const newPasswordRef = useRef<TextInput>(null);

  return (
    <Form
      schema={changePassword.body}
      initialValues={{ currentPassword: hasPassword ? '' : undefined, newPassword: '' }}
      onSubmit={async (body) => {
        await changeMutation.mutateAsync({ body });
        showToast(t('accounts.changePassword.done'));
        goBack();
      }}
    >
      <Screen footer={<SubmitButton label={t('accounts.changePassword.title')} />}>
        <Text color="secondary">{t('accounts.changePassword.note')}</Text>
        {hasPassword && (
          <PasswordField
            name="currentPassword"
            label={t('accounts.currentPassword')}
            autoComplete="current-password"
            nextFieldRef={newPasswordRef}
          />
        )}
        <NewPasswordField
          ref={newPasswordRef}
          name="newPassword"
          label={t('accounts.newPassword')}
        />
      </Screen>
    </Form>
  );
}
