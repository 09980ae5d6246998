import { claimHome, listHomes } from '@home-energy/core/api/homes';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import { useTranslation } from 'react-i18next';
import {
  useApiMutation,
  useApiQuery,
  useOpenHome,
  useServices,
  useUser,
} from '../../data/index.ts';
import {
  Form,
  Screen,
  SectionHeader,
  SubmitButton,
  Text,
  UnsavedChangesGuard,
} from '../../ui/index.ts';
import { guessGridZone } from '../carbon/grid-zones.ts';
import { HomeFields } from './home-fields.tsx';
import { HubClaimFields } from './hub-claim-fields.tsx';

export function AddHomeScreen() {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const openHome = useOpenHome();
  const claimMutation = useApiMutation(claimHome);
  const homes = useApiQuery(listHomes).data ?? [];
  const { timezone } = useServices().getSystemLocale();
  const takenNameKeys = new Set(homes.map((home) => toNameKey(home.name)));

  return (
    <Form
      schema={claimHome.body}
      initialValues={{
        hubSerial: '',
        claimCode: '',
        name: createUniqueName(t('homes.defaultName', { name: displayName }), takenNameKeys),
        timezone,
        gridZone: guessGridZone(timezone),
      }}
      onSubmit={async (body) => openHome((await claimMutation.mutateAsync({ body })).id)}
    >
      <UnsavedChangesGuard />
      <Screen footer={<SubmitButton label={t('homes.add')} />}>
        <Text color="secondary">{t('homes.addIntro')}</Text>
        <HubClaimFields />
        <SectionHeader title={t('homes.details')} />
        <HomeFields />
      </Screen>
    </Form>
  );
}
