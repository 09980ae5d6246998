import { deleteHome } from '@home-energy/core/api/lifecycle';
import { useTranslation } from 'react-i18next';
import { useHome, useHomeMutation } from '../../data/index.ts';
import { Form, Screen, showToast, SubmitButton, Text } from '../../ui/index.ts';
import { DownloadDataButton } from '../privacy/download-data-button.tsx';
import { WHOLE_HISTORY_REQUEST } from '../privacy/whole-history-request.ts';
import { Consequences } from './consequences.tsx';
import { HomeNameField } from './home-name-field.tsx';

export function DeleteHomeScreen() {
  const { t } = useTranslation();
  const { name } = useHome();
  const deleteMutation = useHomeMutation(deleteHome);

  async function submitDeletion(body: { homeName: string }) {
    await deleteMutation.mutateAsync({ body }, WHOLE_HISTORY_REQUEST);
    showToast(t('ownership.deleteHome.done', { name }));
  }

  return (
    <Form schema={deleteHome.body} initialValues={{ homeName: '' }} onSubmit={submitDeletion}>
      <Screen footer={<SubmitButton variant="danger" label={t('ownership.deleteHome.submit')} />}>
        <Text color="secondary">{t('ownership.deleteHome.intro')}</Text>
        <Consequences erased={['history', 'rules', 'people', 'tariff', 'equipment']} />
        <DownloadDataButton />
        <HomeNameField />
      </Screen>
    </Form>
  );
}
