import { useTranslation } from 'react-i18next';
import { useConnection } from '../../../data/index.ts';
import { Banner, ConnectionBanner } from '../../../ui/index.ts';
import type { JobController } from './use-job.ts';

/** Says why a job cannot start, why it failed, or that it reached only some devices. */
export function JobNotice({ controller }: { controller: JobController }) {
  const { gateway, job, blockingJob, isRunning, cancelJob } = controller;
  const { t } = useTranslation();
  const { canControl } = useConnection();
  const result = isRunning ? undefined : job?.result;

  if (!canControl) return <ConnectionBanner />;
  if (gateway?.online === false) {
    return <Banner tone="warning" message={t('jobs.gatewayOffline', { gateway: gateway.label })} />;
  }
  if (blockingJob) {
    return (
      <Banner
        tone="warning"
        title={t('jobs.busyTitle')}
        message={t('jobs.busyMessage', { task: t(`jobs.types.${blockingJob.draft.type}`) })}
        action={{ label: t('jobs.stopOther'), onPress: cancelJob }}
      />
    );
  }
  if (result?.status === 'failed') {
    return (
      <Banner
        tone="danger"
        title={t('jobs.failedTitle')}
        message={t(`jobs.failures.${result.reason}`)}
      />
    );
  }
  if (result?.status === 'succeeded' && result.partial) {
    return (
      <Banner tone="warning" title={t('jobs.partialTitle')} message={t('jobs.partialMessage')} />
    );
  }
  return null;
}
