import { deviceSettingsSchema, type Device } from '@home-energy/core/api/devices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import {
  Button,
  Column,
  Form,
  Screen,
  showToast,
  SubmitButton,
  Text,
  UnsavedChangesGuard,
} from '../../ui/index.ts';
import { DeviceIcon, joinPhrases } from '../devices/index.ts';
import { JobNotice } from '../devices/jobs/job-notice.tsx';
import type { JobController } from '../devices/jobs/use-job.ts';
import { IdentityFields } from '../devices/settings/device-fields.tsx';
import { useUpdateDevice } from '../devices/settings/use-update-device.ts';
import { IdentifyButton } from './identify-button.tsx';

const formSchema = deviceSettingsSchema.pick({ name: true, roomId: true, meterRole: true });

/** The end of every pairing flow: one form for each device that it found. */
export function NamingStep({
  devices,
  controller,
}: {
  devices: Device[];
  controller: JobController;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateDevice = useUpdateDevice();
  const [index, setIndex] = useState(0);
  const device = devices[index];
  const isLast = index === devices.length - 1;
  if (!device) return null;

  function showNextStep() {
    if (!isLast) return setIndex(index + 1);
    navigation.popTo('Tabs', { screen: 'Devices' });
    showToast(t('pairing.added', { count: devices.length }));
  }

  const footer = (
    <>
      <SubmitButton label={t(isLast ? 'common.save' : 'pairing.saveAndNext')} />
      <Button variant="plain" label={t('pairing.later')} onPress={showNextStep} />
    </>
  );
  return (
    <Form
      key={device.id}
      schema={formSchema}
      initialValues={formSchema.parse(device)}
      onSubmit={(settings) => updateDevice(device.id, settings).then(showNextStep)}
    >
      <UnsavedChangesGuard />
      <Screen footer={footer}>
        <JobNotice controller={controller} />
        <Column gap="sm" align="center">
          <DeviceIcon device={device} size={64} />
          <Text variant="heading" role="heading" aria-level={2} align="center">
            {t('pairing.nameTitle')}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {joinPhrases([
              device.traits.model,
              devices.length > 1 &&
                t('pairing.deviceNumber', { number: index + 1, total: devices.length }),
            ])}
          </Text>
        </Column>
        {devices.length > 1 && <IdentifyButton device={device} />}
        <IdentityFields device={device} />
      </Screen>
    </Form>
  );
}
