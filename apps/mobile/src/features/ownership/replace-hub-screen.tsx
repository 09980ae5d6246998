import type { HubClaim } from '@home-energy/core/api/homes';
import { replaceHub } from '@home-energy/core/api/lifecycle';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../app/navigation.ts';
import { useHome, useHomeMutation } from '../../data/index.ts';
import {
  Banner,
  Form,
  Screen,
  showToast,
  SubmitButton,
  Text,
  UnsavedChangesGuard,
} from '../../ui/index.ts';
import { HubClaimFields } from '../homes/hub-claim-fields.tsx';

export function ReplaceHubScreen() {
  const { t } = useTranslation();
  const { hubSerial } = useHome();
  const goBack = useGoBack();
  const replaceMutation = useHomeMutation(replaceHub);

  async function submitClaim(body: HubClaim) {
    await replaceMutation.mutateAsync({ body });
    showToast(t('ownership.replaceHub.done'));
    goBack();
  }

  return (
    <Form
      schema={replaceHub.body}
      initialValues={{ hubSerial: '', claimCode: '' }}
      onSubmit={submitClaim}
    >
      <UnsavedChangesGuard />
      <Screen footer={<SubmitButton label={t('ownership.replaceHub.submit')} />}>
        <Text color="secondary">{t('ownership.replaceHub.intro', { hubSerial })}</Text>
        <HubClaimFields />
        <Banner message={t('ownership.replaceHub.gatewaysHint')} />
      </Screen>
    </Form>
  );
}
