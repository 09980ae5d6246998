import { deviceSettingsSchema, type Device } from '@home-energy/core/api/devices';
import { isMetering } from '@home-energy/core/rules/devices';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Form,
  Screen,
  showToast,
  SubmitButton,
  UnsavedChangesGuard,
} from '../../ui/index.ts';
import { JobNotice } from '../devices/jobs/job-notice.tsx';
import type { JobController } from '../devices/jobs/use-job.ts';
import { MeterRoleField } from '../devices/settings/meter-role.tsx';
import { useUpdateDevice } from '../devices/settings/use-update-device.ts';
import { RoomField } from '../rooms/room-field.tsx';
import { FoundDeviceCard } from './found-device-card.tsx';
import { NameField } from './name-field.tsx';

const formSchema = deviceSettingsSchema.pick({ name: true, roomId: true, meterRole: true });

interface NamingStepProps {
  devices: Device[];
  controller: JobController;
  onFinish(): void;
  /** Goes under the fields. */
  children?: ReactNode;
}

/** The end of every pairing flow: one form for each device that it found. */
export function NamingStep({ devices, controller, onFinish, children }: NamingStepProps) {
  const { t } = useTranslation();
  const updateDevice = useUpdateDevice();
  const [index, setIndex] = useState(0);
  const device = devices[index];
  const isLast = index === devices.length - 1;
  if (!device) return null;

  function showNextStep() {
    if (!isLast) return setIndex(index + 1);
    onFinish();
    showToast(t('pairing.added', { count: devices.length }));
  }

  return (
    <Form
      key={device.id}
      schema={formSchema}
      initialValues={formSchema.parse(device)}
      onSubmit={(settings) => updateDevice(device.id, settings).then(showNextStep)}
    >
      <UnsavedChangesGuard />
      <Screen footer={<SubmitButton label={t(isLast ? 'common.save' : 'pairing.saveAndNext')} />}>
        <JobNotice controller={controller} />
        <FoundDeviceCard device={device} index={index} deviceCount={devices.length} />
        <RoomField />
        <NameField device={device} />
        {isMetering(device) && <MeterRoleField />}
        {children}
        <Button variant="plain" label={t('pairing.later')} onPress={showNextStep} />
      </Screen>
    </Form>
  );
}
