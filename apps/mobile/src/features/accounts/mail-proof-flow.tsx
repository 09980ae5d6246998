import {
  mailedCodeSchema,
  newPasswordSchema,
  type MailProof,
  type Session,
} from '@home-energy/core/api/accounts';
import { emailSchema } from '@home-energy/core/model/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useGoBack } from '../../app/navigation.ts';
import { hasErrorCode, useOptionalUser, useRuntime } from '../../data/index.ts';
import { Button, EmailField, Form, Screen, SubmitButton, Text } from '../../ui/index.ts';
import { ClaimCodeField } from '../homes/hub-claim-fields.tsx';
import { MailedCodeField, NewPasswordField } from './account-fields.tsx';
import { ReachabilityGate } from './reachability-gate.tsx';

export interface MailProofParams {
  /** Fills in the request form. */
  email?: string;
  /** From a mailed link. */
  token?: string;
}

interface Redemption {
  proof: MailProof;
  claimCode: string | undefined;
  password: string;
}

interface MailProofFlowProps extends MailProofParams {
  purpose: 'magicLink' | 'passwordReset';
  requestMail(email: string): Promise<unknown>;
  redeemProof(redemption: Redemption): Promise<Session>;
}

const requestFormSchema = z.object({ email: emailSchema });
const tokenProofSchema = z.object({ token: z.string() });
const codeProofSchema = z.object({ email: emailSchema, code: mailedCodeSchema });

function RedemptionForm({
  purpose,
  proof,
  redeemProof,
}: MailProofFlowProps & { proof: MailProof }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const user = useOptionalUser();
  const goBack = useGoBack();
  const [needsClaimCode, setNeedsClaimCode] = useState(false);
  const needsCode = 'code' in proof;
  const needsPassword = purpose === 'passwordReset';

  const schema = z.object({
    proof: needsCode ? codeProofSchema : tokenProofSchema,
    password: needsPassword ? newPasswordSchema : z.string(),
    claimCode: z.string().transform((claimCode) => claimCode || undefined),
  });

  async function startSession(redemption: Redemption) {
    const newSession = await redeemProof(redemption).catch((error: unknown) => {
      if (hasErrorCode(error, 'claim-code-required')) setNeedsClaimCode(true);
      throw error;
    });
    await session.start(newSession);
    // For any other user, the navigator closes this screen by itself.
    if (newSession.user.id === user?.id) goBack();
  }

  return (
    <Form
      schema={schema}
      initialValues={{ proof, password: '', claimCode: '' }}
      onSubmit={startSession}
    >
      <ReachabilityGate>
        <Text color="secondary">
          {needsCode
            ? t(`accounts.${purpose}.sent`, { email: proof.email })
            : t(`accounts.${purpose}.opened`)}
        </Text>
        {needsCode && <MailedCodeField name="proof.code" />}
        {needsPassword && <NewPasswordField name="password" label={t('accounts.newPassword')} />}
        {needsClaimCode && <ClaimCodeField hint={t('accounts.claimCodeHint')} />}
        <SubmitButton label={t(`accounts.${purpose}.submit`)} />
      </ReachabilityGate>
    </Form>
  );
}

/** Requests a mail, then redeems its code or link. Only a tap spends a link, never opening it. */
export function MailProofFlow(props: MailProofFlowProps) {
  const { purpose, token, requestMail } = props;
  const { t } = useTranslation();
  const [email, setEmail] = useState(props.email ?? '');
  const [proof, setProof] = useState<MailProof | undefined>(token ? { token } : undefined);

  async function submitRequest(request: { email: string }) {
    await requestMail(request.email);
    setEmail(request.email);
    setProof({ email: request.email, code: '' });
  }

  if (proof) {
    return (
      <Screen>
        <RedemptionForm {...props} proof={proof} />
        <Button
          variant="plain"
          label={t('accounts.requestAgain')}
          onPress={() => setProof(undefined)}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <Form schema={requestFormSchema} initialValues={{ email }} onSubmit={submitRequest}>
        <ReachabilityGate>
          <Text color="secondary">{t(`accounts.${purpose}.intro`)}</Text>
          <EmailField name="email" label={t('accounts.email')} submitsForm />
          <SubmitButton label={t(`accounts.${purpose}.send`)} />
        </ReachabilityGate>
      </Form>
    </Screen>
  );
}
