import {
  deletePriceFiles,
  MAX_PRICE_FILE_BYTES,
  uploadPriceFile,
  type PriceFiles,
} from '@home-energy/core/api/tariffs';
import { MINUTE_MS } from '@home-energy/core/durations';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure, useHomeMutation, useIsOnline, useServices } from '../../data/index.ts';
import {
  Banner,
  Button,
  DeleteButton,
  List,
  ListRow,
  Section,
  showToast,
  useFormat,
} from '../../ui/index.ts';
import { describeFileFailure } from '../imports/describe-file-failure.ts';

function AddFileButton() {
  const { t } = useTranslation();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const uploadMutation = useHomeMutation(uploadPriceFile);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function addFile() {
    const file = await files.pick();
    if (!file) return;
    if (file.sizeBytes > MAX_PRICE_FILE_BYTES) {
      setErrorMessage(t('tariffs.files.tooLarge', { limit: MAX_PRICE_FILE_BYTES / 1_000_000 }));
      return;
    }
    setErrorMessage(undefined);
    await uploadMutation.mutateAsync(
      { body: await file.readBytes() },
      { timeoutMs: 2 * MINUTE_MS },
    );
    showToast(t('tariffs.files.added'));
  }

  function showFailure(error: unknown) {
    setErrorMessage(describeFileFailure(toApiFailure(error), t));
  }

  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" title={t('tariffs.files.refused')} message={errorMessage} />
      )}
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('tariffs.files.add')}
        disabled={!isOnline}
        loading={uploadMutation.isPending}
        onPress={() => void addFile().catch(showFailure)}
      />
    </>
  );
}

export function PriceFilesSection({ files }: { files: PriceFiles }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const deleteMutation = useHomeMutation(deletePriceFiles);
  const rows = (['colours', 'prices'] as const).flatMap((kind) => {
    const dates = files[kind];
    if (!dates) return [];
    const subtitle = `${formatDate(dates.firstDate)} – ${formatDate(dates.lastDate)}`;
    return <ListRow key={kind} title={t(`tariffs.files.${kind}`)} subtitle={subtitle} />;
  });

  return (
    <>
      <Section title={t('tariffs.files.title')} footer={t('tariffs.files.hint')}>
        {rows.length > 0 && <List>{rows}</List>}
        <AddFileButton />
      </Section>
      {rows.length > 0 && (
        <DeleteButton
          label={t('tariffs.files.delete')}
          name={t('tariffs.files.title')}
          message={t('tariffs.files.deleteMessage')}
          loading={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate()}
        />
      )}
    </>
  );
}
