import type { Device } from '@home-energy/core/api/devices';
import { travelTimesSchema, type TravelTimes } from '@home-energy/core/model/device';
import { mirrorTravelTimes } from '@home-energy/core/rules/gateways';
import { useTranslation } from 'react-i18next';
import { Form, NumberField, Sheet, Text } from '../../../ui/index.ts';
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

export function TravelTimeFields() {
  const { t } = useTranslation();
  return (
    <>
      <NumberField name="openSeconds" label={t('deviceSettings.travelTimes.open')} unit="s" />
      <NumberField name="closeSeconds" label={t('deviceSettings.travelTimes.close')} unit="s" />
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
          <TravelTimeFields />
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
