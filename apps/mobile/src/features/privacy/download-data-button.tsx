import { exportAccountData } from '@home-energy/core/api/data-export';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApiMutation, useIsOnline, useServices } from '../../data/index.ts';
import { Button, showErrorToast } from '../../ui/index.ts';
import { WHOLE_HISTORY_REQUEST } from './whole-history-request.ts';

export function DownloadDataButton() {
  const { t } = useTranslation();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const exportMutation = useApiMutation(exportAccountData);

  async function downloadArchive() {
    const { fileName, zipBase64 } = await exportMutation.mutateAsync({}, WHOLE_HISTORY_REQUEST);
    const content = z.util.base64ToUint8Array(zipBase64);
    await files.save({ name: fileName, mimeType: 'application/zip', content });
  }

  return (
    <Button
      variant="secondary"
      icon={Download}
      label={t(isOnline ? 'privacy.download' : 'privacy.downloadOffline')}
      disabled={!isOnline}
      loading={exportMutation.isPending}
      onPress={() => void downloadArchive().catch(showErrorToast)}
    />
  );
}
