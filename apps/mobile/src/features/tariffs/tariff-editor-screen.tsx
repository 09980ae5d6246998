import { MIN_ENERGY_DATE } from '@home-energy/core/api/energy';
import {
  createTariffVersion,
  deleteTariffVersion,
  listTariffVersions,
  tariffVersionDraftSchema,
  updateTariffVersion,
  type TariffVersion,
  type TariffVersionDraft,
} from '@home-energy/core/api/tariffs';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '../../app/navigation.ts';
import { useHome, useHomeMutation, useHomeQuery, useToday } from '../../data/index.ts';
import {
  Banner,
  DateField,
  DeleteButton,
  Form,
  QueryFallback,
  Screen,
  SubmitButton,
  UnsavedChangesGuard,
} from '../../ui/index.ts';
import { createEmptyTariff } from './presets.ts';
import { TariffFields } from './tariff-fields.tsx';
import { useConfirmAmounts } from './use-confirm-amounts.ts';
import { useTariffText } from './use-tariff-text.ts';

interface VersionFormProps {
  /** The version to correct. Absent for a new one. */
  version: TariffVersion | undefined;
  /** Fills in a new version. Absent for a home's first. */
  latestVersion: TariffVersion | undefined;
}

function VersionForm({ version, latestVersion }: VersionFormProps) {
  const { t } = useTranslation();
  const { describeTariff } = useTariffText();
  const { gridZone } = useHome();
  const today = useToday();
  const goBack = useGoBack();
  const confirmAmounts = useConfirmAmounts();
  const createMutation = useHomeMutation(createTariffVersion);
  const updateMutation = useHomeMutation(updateTariffVersion);
  const deleteMutation = useHomeMutation(deleteTariffVersion);

  // A first version starts before all readings, so that any date chosen later comes after it.
  const validFrom = version?.validFrom ?? (latestVersion ? today : MIN_ENERGY_DATE);
  const tariff = (version ?? latestVersion)?.tariff ?? createEmptyTariff(gridZone);

  async function saveVersion(body: TariffVersionDraft) {
    if (!(await confirmAmounts(body.tariff))) return;
    if (version) await updateMutation.mutateAsync({ params: { tariffId: version.id }, body });
    else await createMutation.mutateAsync({ body });
    goBack();
  }

  return (
    <Form
      schema={tariffVersionDraftSchema}
      initialValues={{ validFrom, tariff }}
      onSubmit={saveVersion}
    >
      <UnsavedChangesGuard disabled={deleteMutation.isPending} />
      <Screen
        title={latestVersion && t(version ? 'tariffs.correctVersion' : 'tariffs.newVersion')}
        footer={<SubmitButton />}
      >
        {version && <Banner message={t('tariffs.correctVersionHint')} />}
        {validFrom !== MIN_ENERGY_DATE && (
          <DateField name="validFrom" label={t('tariffs.validFrom')} />
        )}
        <TariffFields filePrompt={<Banner message={t('tariffs.dynamicHint')} />} />
        {version && (
          <DeleteButton
            label={t('tariffs.deleteVersion')}
            name={describeTariff(version.tariff)}
            message={t('tariffs.deleteVersionMessage')}
            loading={deleteMutation.isPending}
            onConfirm={() =>
              deleteMutation.mutate({ params: { tariffId: version.id } }, { onSuccess: goBack })
            }
          />
        )}
      </Screen>
    </Form>
  );
}

export function TariffEditorScreen({ route }: ScreenProps<'TariffEditor'>) {
  const tariffsQuery = useHomeQuery(listTariffVersions);
  const versions = tariffsQuery.data?.versions;
  if (!versions) {
    return (
      <Screen>
        <QueryFallback query={tariffsQuery} />
      </Screen>
    );
  }
  const version = versions.find(({ id }) => id === route.params?.tariffId);
  return <VersionForm version={version} latestVersion={versions[0]} />;
}
