import { startMoveOut } from '@home-energy/core/api/ownership';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../data/index.ts';
import {
  EmailField,
  Form,
  Screen,
  SubmitButton,
  Text,
  UnsavedChangesGuard,
} from '../../ui/index.ts';
import { DownloadDataButton } from '../privacy/download-data-button.tsx';
import { Consequences } from './consequences.tsx';
import { HomeNameField } from './home-name-field.tsx';
import { PendingTransferGate } from './pending-transfer-gate.tsx';

export function MoveOutScreen() {
  const { t } = useTranslation();
  const moveOutMutation = useHomeMutation(startMoveOut);
  return (
    <PendingTransferGate>
      <Form
        schema={startMoveOut.body}
        initialValues={{ email: '', homeName: '' }}
        onSubmit={(body) => moveOutMutation.mutateAsync({ body })}
      >
        <UnsavedChangesGuard />
        <Screen footer={<SubmitButton label={t('ownership.sendRequest')} />}>
          <Text color="secondary">{t('ownership.moveOut.intro')}</Text>
          <Consequences erased={['history', 'rules', 'people', 'tariff']} kept={['equipment']} />
          <DownloadDataButton />
          <EmailField
            name="email"
            label={t('ownership.moveOut.email')}
            hint={t('ownership.moveOut.emailHint')}
            autoComplete="off"
          />
          <HomeNameField />
        </Screen>
      </Form>
    </PendingTransferGate>
  );
}
