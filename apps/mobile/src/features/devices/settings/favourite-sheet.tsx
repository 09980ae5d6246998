import { updateDevice } from '@home-energy/core/api/devices';
import { supportsDeviceJob } from '@home-energy/core/rules/gateways';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../../data/index.ts';
import { Button, Column, Sheet, Slider, Text, useFormat } from '../../../ui/index.ts';
import { JobButton } from '../jobs/job-button.tsx';
import { JobNotice } from '../jobs/job-notice.tsx';
import { useJob } from '../jobs/use-job.ts';
import { describePosition } from '../parts/describe-state.ts';
import type { DeviceSheetProps } from './sheet-props.ts';

/** Records where an RTS motor's favourite is or, if the gateway can, programs a new one. */
export function FavouriteSheet({ device, onClose }: DeviceSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [position, setPosition] = useState(device.favouritePosition ?? device.state.position ?? 50);
  const updateMutation = useHomeMutation(updateDevice);
  const target = { type: 'store-favourite', deviceId: device.id } as const;
  const controller = useJob({ ...target, gatewayId: device.gatewayId, onSuccess: onClose });
  const canProgram =
    controller.gateway && supportsDeviceJob(controller.gateway, device, target.type);

  function recordPosition() {
    const input = { params: { deviceId: device.id }, body: { favouritePosition: position } };
    updateMutation.mutate(input, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('deviceSettings.favourite.title')} onClose={onClose}>
      <Text color="secondary">
        {t(
          canProgram
            ? 'deviceSettings.favourite.programMessage'
            : 'deviceSettings.favourite.recordMessage',
        )}
      </Text>
      <Slider
        label={t('devices.commands.set-position')}
        value={position}
        min={0}
        max={100}
        accessibilityStep={5}
        tint="cover"
        disabled={controller.isRunning}
        formatValue={(value) => describePosition(value, t, format)}
        onChange={setPosition}
      />
      {canProgram && <JobNotice controller={controller} />}
      <Column gap="sm">
        {canProgram && (
          <JobButton
            controller={controller}
            label={t('deviceSettings.favourite.program')}
            runningLabel={t('deviceSettings.favourite.running')}
            onPress={() => controller.startJob({ ...target, position })}
          />
        )}
        {!controller.isRunning && (
          <Button
            variant={canProgram ? 'secondary' : 'primary'}
            label={t(canProgram ? 'deviceSettings.favourite.recordOnly' : 'common.save')}
            loading={updateMutation.isPending}
            onPress={recordPosition}
          />
        )}
      </Column>
    </Sheet>
  );
}
