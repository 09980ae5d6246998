import { confirmEmail, requestEmailConfirmation, type User } from '@home-energy/core/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../app/navigation.ts';
import { useApiMutation, useIsOnline, useUser } from '../../data/index.ts';
import {
  Button,
  Column,
  EmailField,
  Form,
  FormSheet,
  Screen,
  showToast,
  SubmitButton,
  Text,
} from '../../ui/index.ts';
import { MailedCodeField } from './account-fields.tsx';

export function ConfirmEmailForm({ onConfirmed }: { onConfirmed?(): void }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const isOnline = useIsOnline();
  const confirmMutation = useApiMutation(confirmEmail);
  const requestMutation = useApiMutation(requestEmailConfirmation);
  const [isCorrecting, setIsCorrecting] = useState(false);

  async function submitCode(body: { code: string }) {
    await confirmMutation.mutateAsync({ body });
    showToast(t('accounts.confirmEmail.done'));
    onConfirmed?.();
  }

  function announceMail(user: User) {
    showToast(t('accounts.confirmEmail.sent', { email: user.email }));
  }

  return (
    <>
      <Text color="secondary">{t('accounts.confirmEmail.sent', { email })}</Text>
      <Form schema={confirmEmail.body} initialValues={{ code: '' }} onSubmit={submitCode}>
        <MailedCodeField name="code" />
        <SubmitButton label={t('accounts.confirmEmail.submit')} />
      </Form>
      <Column gap="none">
        <Button
          variant="plain"
          label={t('accounts.confirmEmail.resend')}
          disabled={!isOnline || requestMutation.isPending}
          onPress={() => requestMutation.mutate({ body: { email } }, { onSuccess: announceMail })}
        />
        <Button
          variant="plain"
          label={t('accounts.confirmEmail.correct')}
          onPress={() => setIsCorrecting(true)}
        />
      </Column>
      {isCorrecting && (
        <FormSheet
          title={t('accounts.confirmEmail.correct')}
          schema={requestEmailConfirmation.body}
          initialValues={{ email }}
          onSubmit={(body) => requestMutation.mutateAsync({ body })}
          onClose={() => setIsCorrecting(false)}
        >
          <EmailField name="email" label={t('accounts.email')} submitsForm />
          <SubmitButton />
        </FormSheet>
      )}
    </>
  );
}

export function ConfirmEmailScreen() {
  return (
    <Screen>
      <ConfirmEmailForm onConfirmed={useGoBack()} />
    </Screen>
  );
}
