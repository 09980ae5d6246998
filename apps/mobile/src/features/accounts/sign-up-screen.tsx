import { signUp } from '@home-energy/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useRuntime } from '../../data/index.ts';
import { EmailField, Form, Screen, SubmitButton, TextField } from '../../ui/index.ts';
import { NewPasswordField } from './account-fields.tsx';
import { ReachabilityGate } from './reachability-gate.tsx';
import { ServerButton } from './server-button.tsx';
import { useLanguage } from './use-language.ts';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { session, services } = useRuntime();
  const { tokenDelivery } = services;
  const language = useLanguage();
  const signUpMutation = useApiMutation(signUp);

  return (
    <Screen>
      <Form
        schema={signUp.body}
        initialValues={{ displayName: '', email: '', password: '', language, tokenDelivery }}
        onSubmit={async (body) => session.start(await signUpMutation.mutateAsync({ body }))}
      >
        <ReachabilityGate>
          <TextField
            name="displayName"
            label={t('accounts.displayName')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <EmailField name="email" label={t('accounts.email')} textContentType="username" />
          <NewPasswordField name="password" label={t('accounts.password')} />
          <SubmitButton label={t('accounts.createAccount')} />
        </ReachabilityGate>
      </Form>
      <ServerButton />
    </Screen>
  );
}
