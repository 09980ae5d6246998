import { signUp } from '@home-energy/core/api/accounts';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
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
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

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
            nextFieldRef={emailRef}
          />
          <EmailField
            ref={emailRef}
            name="email"
            label={t('accounts.email')}
            textContentType="username"
            nextFieldRef={passwordRef}
          />
          <NewPasswordField ref={passwordRef} name="password" label={t('accounts.password')} />
          <SubmitButton label={t('accounts.createAccount')} />
        </ReachabilityGate>
      </Form>
      <ServerButton />
    </Screen>
  );
}
