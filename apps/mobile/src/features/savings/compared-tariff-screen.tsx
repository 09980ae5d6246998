import {
  comparedTariffDraftSchema,
  createComparedTariff,
  deleteComparedTariff,
  listComparedTariffs,
  updateComparedTariff,
  type ComparedTariff,
  type ComparedTariffDraft,
} from '@home-energy/core/api/savings';
import { listTariffVersions, type PriceFiles } from '@home-energy/core/api/tariffs';
import { findVersion } from '@home-energy/core/rules/tariff/pricing';
import type { Tariff } from '@home-energy/core/rules/tariff/tariff';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '../../app/navigation.ts';
import {
  combineQueries,
  useHome,
  useHomeMutation,
  useHomeQuery,
  useToday,
} from '../../data/index.ts';
import {
  DeleteButton,
  Form,
  QueryFallback,
  Screen,
  SubmitButton,
  TextField,
  UnsavedChangesGuard,
} from '../../ui/index.ts';
import { createEmptyTariff, type TariffDraft } from '../tariffs/presets.ts';
import { PriceFilesSection } from '../tariffs/price-files-section.tsx';
import { TariffFields } from '../tariffs/tariff-fields.tsx';
import { useConfirmAmounts } from '../tariffs/use-confirm-amounts.ts';

/** Starts from the rest of the current bill, so that a forgotten charge wins no comparison. */
function createDraft(emptyTariff: TariffDraft, currentTariff: Tariff | undefined): TariffDraft {
  if (!currentTariff) return emptyTariff;
  const { currency, standingChargePerDay, exportPrice, netting } = currentTariff;
  return { ...emptyTariff, currency, standingChargePerDay, exportPrice, netting };
}

interface TariffFormProps {
  /** Absent for a new one. */
  compared: ComparedTariff | undefined;
  currentTariff: Tariff | undefined;
  files: PriceFiles;
}

function TariffForm({ compared, currentTariff, files }: TariffFormProps) {
  const { t } = useTranslation();
  const { gridZone } = useHome();
  const goBack = useGoBack();
  const confirmAmounts = useConfirmAmounts();
  const createMutation = useHomeMutation(createComparedTariff);
  const updateMutation = useHomeMutation(updateComparedTariff);
  const deleteMutation = useHomeMutation(deleteComparedTariff);
  const params = compared && { comparedTariffId: compared.id };
  const name = compared?.name ?? '';
  const tariff = compared?.tariff ?? createDraft(createEmptyTariff(gridZone), currentTariff);

  async function saveTariff(body: ComparedTariffDraft) {
    if (!(await confirmAmounts(body.tariff))) return;
    if (params) await updateMutation.mutateAsync({ params, body });
    else await createMutation.mutateAsync({ body });
    goBack();
  }

  return (
    <Form schema={comparedTariffDraftSchema} initialValues={{ name, tariff }} onSubmit={saveTariff}>
      <UnsavedChangesGuard disabled={deleteMutation.isPending} />
      <Screen footer={<SubmitButton />}>
        <TextField name="name" label={t('savings.comparison.name')} />
        <TariffFields filePrompt={<PriceFilesSection files={files} />} />
        {params && (
          <DeleteButton
            label={t('savings.comparison.remove')}
            name={name}
            loading={deleteMutation.isPending}
            onConfirm={() => deleteMutation.mutate({ params }, { onSuccess: goBack })}
          />
        )}
      </Screen>
    </Form>
  );
}

export function ComparedTariffScreen({ route }: ScreenProps<'ComparedTariff'>) {
  const today = useToday();
  const query = combineQueries({
    comparedTariffs: useHomeQuery(listComparedTariffs),
    tariffs: useHomeQuery(listTariffVersions),
  });
  if (!query.data) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { comparedTariffs, tariffs } = query.data;
  const compared = comparedTariffs.find(({ id }) => id === route.params?.comparedTariffId);
  const currentTariff = findVersion(tariffs.versions, today)?.tariff;
  return <TariffForm compared={compared} currentTariff={currentTariff} files={tariffs.files} />;
}
