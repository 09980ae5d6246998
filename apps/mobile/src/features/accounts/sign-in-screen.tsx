import { signIn } from '@home-energy/core/api/accounts';
import Mail from 'lucide-react-native/icons/mail';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../app/navigation.ts';
import { useApiMutation, useRuntime } from '../../data/index.ts';
import {
  Button,
  Column,
  EmailField,
  Form,
  Logo,
  PasswordField,
  Row,
  Screen,
  spacing,
  SubmitButton,
  Text,
} from '../../ui/index.ts';
import { ReachabilityGate } from './reachability-gate.tsx';
import { ServerButton, useServerUrl } from './server-button.tsx';
import { useLeftoverCookieRevocation } from './use-sign-out.ts';

function SignInForm() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { session, services } = useRuntime();
  const signInMutation = useApiMutation(signIn);
  const passwordRef = useRef<TextInput>(null);

  return (
    <Form
      schema={signIn.body}
      initialValues={{ email: '', password: '', tokenDelivery: services.tokenDelivery }}
      onSubmit={async (body) => session.start(await signInMutation.mutateAsync({ body }))}
    >
      {({ values: { email } }) => (
        <ReachabilityGate>
          <EmailField
            name="email"
            label={t('accounts.email')}
            textContentType="username"
            nextFieldRef={passwordRef}
          />
          <PasswordField
            ref={passwordRef}
            name="password"
            label={t('accounts.password')}
            autoComplete="current-password"
            submitsForm
          />
          <Column gap="sm">
            <SubmitButton label={t('accounts.signIn')} />
            <Button
              variant="secondary"
              icon={Mail}
              label={t('accounts.useMagicLink')}
              onPress={() => navigation.navigate('MagicLink', { email })}
            />
            <Row justify="space-between" gap="none" wrap>
              <Button
                variant="plain"
                label={t('accounts.forgotPassword')}
                onPress={() => navigation.navigate('PasswordReset', { email })}
              />
              <Button
                variant="plain"
                label={t('accounts.signUp')}
                onPress={() => navigation.navigate('SignUp')}
              />
            </Row>
          </Column>
        </ReachabilityGate>
      )}
    </Form>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasServer = useServerUrl() !== '';
  useLeftoverCookieRevocation();
  return (
    <Column flex style={{ paddingTop: insets.top }}>
      <Screen>
        <Column justify="center" style={{ flexGrow: 1, paddingVertical: spacing.lg }}>
          <Logo size={72} />
          <Text variant="title" role="heading">
            {t('accounts.appName')}
          </Text>
          <Text color="secondary">{t('accounts.tagline')}</Text>
        </Column>
        {hasServer && <SignInForm />}
        <ServerButton />
      </Screen>
    </Column>
  );
}
