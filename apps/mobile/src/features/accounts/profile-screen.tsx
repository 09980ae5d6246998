import { updateProfile } from '@home-energy/core/api/accounts';
import type { Language } from '@home-energy/core/model/fields';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../app/navigation.ts';
import { useApiMutation, useUser } from '../../data/index.ts';
import {
  Form,
  Screen,
  SegmentedField,
  SubmitButton,
  TextField,
  UnsavedChangesGuard,
  type Option,
} from '../../ui/index.ts';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];

export function ProfileScreen() {
  const { t } = useTranslation();
  const { displayName, language } = useUser();
  const goBack = useGoBack();
  const updateMutation = useApiMutation(updateProfile);

  return (
    <Form
      schema={updateProfile.body}
      initialValues={{ displayName, language }}
      onSubmit={(body) => updateMutation.mutateAsync({ body }).then(goBack)}
    >
      <UnsavedChangesGuard />
      <Screen footer={<SubmitButton />}>
        <TextField
          name="displayName"
          label={t('accounts.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <SegmentedField name="language" label={t('accounts.language')} options={LANGUAGE_OPTIONS} />
      </Screen>
    </Form>
  );
}
