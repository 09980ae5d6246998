import { listDevices, updateDevice, type Device } from '@home-energy/core/api/devices';
import { MINUTE_MS } from '@home-energy/core/durations';
import type { MeterRole } from '@home-energy/core/model/device';
import { isMetering } from '@home-energy/core/rules/devices';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useHomeQuery, useIsOnline, usePermission } from '../../data/index.ts';
import { Banner, OptionSheet } from '../../ui/index.ts';
import { useMeterRoleOptions } from '../devices/index.ts';

function RoleQuestion({ meter }: { meter: Device }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateMutation = useHomeMutation(updateDevice);
  const roleOptions = useMeterRoleOptions();
  const [isChoosing, setIsChoosing] = useState(false);
  const question = t('energy.rolePrompt.question', { name: meter.name });

  function setRole(meterRole: MeterRole | 'none') {
    setIsChoosing(false);
    // The server derives the meter's whole history again before it answers.
    const options = { timeoutMs: MINUTE_MS };
    updateMutation.mutate({ params: { deviceId: meter.id }, body: { meterRole } }, options);
  }

  return (
    <>
      <Banner
        icon={Gauge}
        title={question}
        message={t('energy.rolePrompt.reason')}
        action={{
          label: t('energy.rolePrompt.action'),
          disabled: !isOnline,
          loading: updateMutation.isPending,
          onPress: () => setIsChoosing(true),
        }}
      />
      {isChoosing && (
        <OptionSheet
          title={question}
          options={roleOptions}
          selectedValues={[]}
          onPressOption={setRole}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** Asks the owner about one meter at a time, until each has a role. */
export function MeterRolePrompt() {
  const canManage = usePermission('energy.manage');
  const { data: devices } = useHomeQuery(listDevices, {}, { ignoresReports: true });
  const meter = devices?.find((device) => isMetering(device) && device.meterRole === null);
  return canManage && meter && <RoleQuestion meter={meter} />;
}
