import { resetHome } from '@home-energy/core/api/lifecycle';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../app/navigation.ts';
import { useHomeMutation } from '../../data/index.ts';
import { Form, Screen, showToast, SubmitButton, Text } from '../../ui/index.ts';
import { DownloadDataButton } from '../privacy/download-data-button.tsx';
import { Consequences } from './consequences.tsx';
import { HomeNameField } from './home-name-field.tsx';

export function ResetHomeScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const resetMutation = useHomeMutation(resetHome);

  async function submitReset(body: { homeName: string }) {
    await resetMutation.mutateAsync({ body });
    showToast(t('ownership.reset.done'));
    goBack();
  }

  return (
    <Form schema={resetHome.body} initialValues={{ homeName: '' }} onSubmit={submitReset}>
      <Screen footer={<SubmitButton variant="danger" label={t('ownership.reset.submit')} />}>
        <Text color="secondary">{t('ownership.reset.intro')}</Text>
        <Consequences erased={['history', 'rules', 'people']} kept={['equipment', 'tariff']} />
        <DownloadDataButton />
        <HomeNameField />
      </Screen>
    </Form>
  );
}
