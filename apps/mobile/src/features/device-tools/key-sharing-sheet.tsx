import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet, Text } from '../../ui/index.ts';
import { JobButton } from '../devices/jobs/job-button.tsx';
import { JobNotice } from '../devices/jobs/job-notice.tsx';
import { useJob } from '../devices/jobs/use-job.ts';

interface KeySharingSheetProps {
  gatewayId: string;
  direction: 'give' | 'take';
  onClose(): void;
}

/** States the consequence, and shares the IO key only once the user agrees. */
export function KeySharingSheet({ gatewayId, direction, onClose }: KeySharingSheetProps) {
  const { t } = useTranslation();
  const draft = { type: 'key-sharing', gatewayId, direction } as const;
  const controller = useJob(draft);
  const hasSucceeded = controller.job?.result?.status === 'succeeded';

  return (
    <Sheet title={t(`deviceTools.tools.${direction}.title`)} onClose={onClose}>
      {hasSucceeded ? (
        <>
          <Banner tone="success" message={t(`deviceTools.keys.${direction}.done`)} />
          <JobNotice controller={controller} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <Banner
            tone="warning"
            title={t(`deviceTools.keys.${direction}.question`)}
            message={t(`deviceTools.keys.${direction}.consequence`)}
          />
          <Text>{t(`deviceTools.keys.${direction}.instruction`)}</Text>
          <JobNotice controller={controller} />
          <JobButton
            variant={direction === 'take' ? 'danger' : 'primary'}
            controller={controller}
            label={t(`deviceTools.keys.${direction}.confirm`)}
            runningLabel={t('deviceTools.keys.running')}
            onPress={() => controller.startJob(draft)}
          />
        </>
      )}
    </Sheet>
  );
}
