import {
  redeemMagicLink,
  redeemPasswordReset,
  requestMagicLink,
  requestPasswordReset,
} from '@home-energy/core/api/accounts';
import type { ScreenProps } from '../../app/navigation.ts';
import { useApiMutation, useServices } from '../../data/index.ts';
import { MailProofFlow } from './mail-proof-flow.tsx';
import { useLanguage } from './use-language.ts';

export function MagicLinkScreen({ route }: ScreenProps<'MagicLink'>) {
  const { tokenDelivery } = useServices();
  const language = useLanguage();
  const requestMutation = useApiMutation(requestMagicLink);
  const redeemMutation = useApiMutation(redeemMagicLink);
  return (
    <MailProofFlow
      key={route.params?.token}
      {...route.params}
      purpose="magicLink"
      requestMail={(email) => requestMutation.mutateAsync({ body: { email, language } })}
      redeemProof={({ proof, claimCode }) =>
        redeemMutation.mutateAsync({ body: { proof, claimCode, tokenDelivery } })
      }
    />
  );
}

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const { tokenDelivery } = useServices();
  const requestMutation = useApiMutation(requestPasswordReset);
  const redeemMutation = useApiMutation(redeemPasswordReset);
  return (
    <MailProofFlow
      key={route.params?.token}
      {...route.params}
      purpose="passwordReset"
      requestMail={(email) => requestMutation.mutateAsync({ body: { email } })}
      redeemProof={(redemption) =>
        redeemMutation.mutateAsync({ body: { ...redemption, tokenDelivery } })
      }
    />
  );
}
