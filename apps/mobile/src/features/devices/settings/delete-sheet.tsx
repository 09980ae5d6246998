import { deleteDevice, listDevices, type Device } from '@home-energy/core/api/devices';
import { getDeviceUsage, type Usage } from '@home-energy/core/api/usage';
import { listUnitChannels, supportsDeviceJob } from '@home-energy/core/rules/gateways';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useHomeQuery } from '../../../data/index.ts';
import {
  Banner,
  Button,
  Column,
  QueryView,
  Sheet,
  showToast,
  Text,
  useFormat,
} from '../../../ui/index.ts';
import { JobButton } from '../jobs/job-button.tsx';
import { JobNotice } from '../jobs/job-notice.tsx';
import { useJob, type JobController } from '../jobs/use-job.ts';
import type { DeviceSheetProps } from './sheet-props.ts';
import { isUsed, UsageList } from './usage-list.tsx';

function Dependants({ device, usage }: { device: Device; usage: Usage }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const devices = useHomeQuery(listDevices).data ?? [];
  const coverNames = devices
    .filter((cover) => cover.doorContactId === device.id)
    .map(({ name }) => name);
  return (
    <Column gap="sm">
      <Text>
        {t(isUsed(usage) ? 'deviceSettings.deletion.used' : 'deviceSettings.deletion.unused')}
      </Text>
      {isUsed(usage) && <UsageList usage={usage} />}
      {coverNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('deviceSettings.deletion.doorContact', { names: formatList(coverNames) })}
        />
      )}
    </Column>
  );
}

function Unpairing({ device, controller }: { device: Device; controller: JobController }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const otherChannelNames = listUnitChannels(device, useHomeQuery(listDevices).data ?? [])
    .filter(({ id }) => id !== device.id)
    .map(({ name }) => name);
  const result = controller.job?.result;
  const force = result?.status === 'failed' && result.reason === 'device-unreachable';

  return (
    <>
      {otherChannelNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('deviceSettings.deletion.otherChannels', {
            names: formatList(otherChannelNames),
          })}
        />
      )}
      <JobNotice controller={controller} />
      {force && <Text color="secondary">{t('deviceSettings.deletion.forceMessage')}</Text>}
      <JobButton
        variant="danger"
        controller={controller}
        label={t(force ? 'deviceSettings.deletion.force' : 'deviceSettings.deletion.unpair')}
        runningLabel={t('deviceSettings.deletion.running')}
        onPress={() => controller.startJob({ type: 'remove', deviceId: device.id, force })}
      />
    </>
  );
}

/** Lists what uses a device, and only then offers to delete it. */
export function DeleteSheet({
  device,
  onClose,
  onDeleted,
}: DeviceSheetProps & { onDeleted?(): void }) {
  const { t } = useTranslation();
  const { id: deviceId, gatewayId, name } = device;
  const usageQuery = useHomeQuery(getDeviceUsage, { params: { deviceId } });
  const deleteMutation = useHomeMutation(deleteDevice);
  const controller = useJob({ type: 'remove', gatewayId, deviceId, onSuccess: finishDeletion });
  const { gateway, isRunning } = controller;
  const canUnpair = gateway && supportsDeviceJob(gateway, device, 'remove');

  function finishDeletion() {
    onClose();
    onDeleted?.();
    showToast(t('deviceSettings.deletion.done', { name }));
  }

  return (
    <Sheet title={t('deviceSettings.deletion.title', { name })} onClose={onClose}>
      <QueryView compact query={usageQuery}>
        {(usage) => (
          <Column>
            <Dependants device={device} usage={usage} />
            {/* An RTS motor gets a new address at each pairing. */}
            {device.protocol !== 'rts' && (
              <Text color="secondary">{t('deviceSettings.deletion.history')}</Text>
            )}
            {canUnpair && <Unpairing device={device} controller={controller} />}
            {gateway && !canUnpair && (
              <Banner
                message={t('deviceSettings.deletion.staysPaired', { gateway: gateway.label })}
              />
            )}
            {!isRunning && (
              <Button
                variant={canUnpair ? 'plain' : 'danger'}
                label={t(canUnpair ? 'deviceSettings.deletion.deleteOnly' : 'common.delete')}
                loading={deleteMutation.isPending}
                onPress={() =>
                  deleteMutation.mutate({ params: { deviceId } }, { onSuccess: finishDeletion })
                }
              />
            )}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
