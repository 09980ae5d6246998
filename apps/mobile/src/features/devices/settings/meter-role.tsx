import { METER_ROLES, type MeterRole } from '@home-energy/core/model/device';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectField, showErrorToast, type Option } from '../../../ui/index.ts';
import type { DeviceSheetProps } from './sheet-props.ts';
import { useUpdateDevice } from './use-update-device.ts';

export function useMeterRoleOptions(): Option<MeterRole | 'none'>[] {
  const { t } = useTranslation();
  return [...METER_ROLES, 'none' as const].map((role) => ({
    value: role,
    label: t(`devices.meterRoles.${role}`),
    description: t(`devices.meterRoleHints.${role}`),
  }));
}

export function MeterRoleField() {
  const { t } = useTranslation();
  const options = useMeterRoleOptions();
  return (
    <SelectField name="meterRole" label={t('deviceSettings.meterRole.title')} options={options} />
  );
}

export function MeterRoleSheet({ device, onClose }: DeviceSheetProps) {
  const { t } = useTranslation();
  const options = useMeterRoleOptions();
  const updateDevice = useUpdateDevice();

  function saveRole(meterRole: MeterRole | 'none') {
    onClose();
    updateDevice(device.id, { meterRole }).catch(showErrorToast);
  }

  return (
    <OptionSheet
      title={t('deviceSettings.meterRole.title')}
      options={options}
      selectedValues={device.meterRole ? [device.meterRole] : []}
      onPressOption={saveRole}
      onClose={onClose}
    />
  );
}
