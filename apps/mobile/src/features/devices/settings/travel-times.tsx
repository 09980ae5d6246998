import { listDevices, type Device } from '@home-energy/core/api/devices';
import { travelTimesSchema, type TravelTimes } from '@home-energy/core/model/device';
import { mirrorTravelTimes } from '@home-energy/core/rules/gateways';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../../data/index.ts';
import { Form, NumberField, Select, Sheet, Text } from '../../../ui/index.ts';
import { JobButton } from '../jobs/job-button.tsx';
import { JobNotice } from '../jobs/job-notice.tsx';
import { useJob } from '../jobs/use-job.ts';
import type { DeviceSheetProps } from './sheet-props.ts';

export const EMPTY_TRAVEL_TIMES = { openSeconds: null, closeSeconds: null };

/** As the household sees them. `traits` holds the motor's own. */
export function getTravelTimes({
  traits: { travelTimes },
  reversed,
}: Device): TravelTimes | undefined {
  return travelTimes && reversed ? mirrorTravelTimes(travelTimes) : travelTimes;
}

/** Covers of one size take the same time, so only the first of them has to be timed. */
function CopyTravelTimes({ deviceId }: { deviceId?: string }) {
  const { t } = useTranslation();
  const { setValues } = useFormikContext<TravelTimes>();
  const devices = useHomeQuery(listDevices, {}, { ignoresReports: true }).data ?? [];
  const options = devices.flatMap((device) => {
    const travelTimes = getTravelTimes(device);
    if (!travelTimes || device.id === deviceId) return [];
    const description = t('deviceSettings.travelTimes.summary', travelTimes);
    return { value: device.id, label: device.name, description, travelTimes };
  });
  if (options.length === 0) return null;

  function copyTravelTimes(sourceId: string) {
    const source = options.find(({ value }) => value === sourceId);
    if (source) void setValues(source.travelTimes);
  }

  return (
    <Select
      label={t('deviceSettings.travelTimes.title')}
      placeholder={t('deviceSettings.travelTimes.copy')}
      options={options}
      value={undefined}
      onChange={copyTravelTimes}
    />
  );
}

/** `deviceId` is undefined for a motor that the server does not list yet. */
export function TravelTimeFields({ deviceId }: { deviceId?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <NumberField name="openSeconds" label={t('deviceSettings.travelTimes.open')} unit="s" />
      <NumberField name="closeSeconds" label={t('deviceSettings.travelTimes.close')} unit="s" />
      <CopyTravelTimes deviceId={deviceId} />
    </>
  );
}

export function TravelTimesSheet({ device, onClose }: DeviceSheetProps) {
  const { t } = useTranslation();
  const target = { type: 'travel-times', deviceId: device.id } as const;
  const controller = useJob({ ...target, gatewayId: device.gatewayId, onSuccess: onClose });

  return (
    <Form
      schema={travelTimesSchema}
      initialValues={getTravelTimes(device) ?? EMPTY_TRAVEL_TIMES}
      onSubmit={(travelTimes) => controller.startJob({ ...target, travelTimes })}
    >
      {({ submitForm }) => (
        <Sheet title={t('deviceSettings.travelTimes.title')} onClose={onClose}>
          <Text color="secondary">{t('deviceSettings.travelTimes.message')}</Text>
          <TravelTimeFields deviceId={device.id} />
          <JobNotice controller={controller} />
          <JobButton
            controller={controller}
            label={t('common.save')}
            runningLabel={t('deviceSettings.travelTimes.running')}
            onPress={() => void submitForm()}
          />
        </Sheet>
      )}
    </Form>
  );
}
