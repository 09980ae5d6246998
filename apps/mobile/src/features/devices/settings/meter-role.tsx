import { updateDevice } from '@home-energy/core/api/devices';
import { METER_ROLES, type MeterRole } from '@home-energy/core/model/device';
import { useTranslation } from 'react-i18next';
import { useHomeMutation } from '../../../data/index.ts';
import { OptionSheet, type Option } from '../../../ui/index.ts';
import type { DeviceSheetProps } from './sheet-props.ts';

export function useMeterRoleOptions(): Option<MeterRole | null>[] {
  const { t } = useTranslation();
  return [...METER_ROLES, null].map((role) => ({
    value: role,
    label: t(`devices.meterRoles.${role ?? 'none'}`),
    description: t(`devices.meterRoleHints.${role ?? 'none'}`),
  }));
}

export function MeterRoleSheet({ device, onClose }: DeviceSheetProps) {
  const { t } = useTranslation();
  const options = useMeterRoleOptions();
  const { mutate } = useHomeMutation(updateDevice);

  function saveRole(meterRole: MeterRole | null) {
    onClose();
    mutate({ params: { deviceId: device.id }, body: { meterRole } });
  }

  return (
    <OptionSheet
      title={t('deviceSettings.meterRole.title')}
      options={options}
      selectedValues={[device.meterRole]}
      onPressOption={saveRole}
      onClose={onClose}
    />
  );
}
