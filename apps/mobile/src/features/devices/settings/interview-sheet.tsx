import { useTranslation } from 'react-i18next';
import { Sheet, showToast, Text } from '../../../ui/index.ts';
import { JobButton } from '../jobs/job-button.tsx';
import { JobNotice } from '../jobs/job-notice.tsx';
import { useJob } from '../jobs/use-job.ts';
import type { DeviceSheetProps } from './sheet-props.ts';

export function InterviewSheet({
  device: { id: deviceId, gatewayId, name },
  onClose,
}: DeviceSheetProps) {
  const { t } = useTranslation();
  const draft = { type: 'interview', deviceId } as const;
  const controller = useJob({
    ...draft,
    gatewayId,
    onSuccess() {
      onClose();
      showToast(t('deviceSettings.interview.done', { name }));
    },
  });

  return (
    <Sheet title={t('deviceSettings.interview.title')} onClose={onClose}>
      <Text color="secondary">{t('deviceSettings.interview.message', { name })}</Text>
      <JobNotice controller={controller} />
      <JobButton
        controller={controller}
        label={t('deviceSettings.interview.start')}
        runningLabel={t('deviceSettings.interview.running')}
        onPress={() => controller.startJob(draft)}
      />
    </Sheet>
  );
}
