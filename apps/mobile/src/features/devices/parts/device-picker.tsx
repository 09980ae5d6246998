import { listDevices, type Device } from '@home-energy/core/api/devices';
import { listRoomsAndZones, type Room } from '@home-energy/core/api/rooms';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../../data/index.ts';
import { OptionSheet, type Option } from '../../../ui/index.ts';
import { getDeviceIcon } from './device-icon.tsx';
import { groupByRoom } from './room-groups.ts';

export interface DeviceOption extends Option<string> {
  device: Device;
}

type DeviceFilter = (device: Device) => boolean;

export function toDeviceOptions(devices: Device[], rooms: Room[]): DeviceOption[] {
  return groupByRoom(devices, rooms).flatMap((group) =>
    group.devices.map((device) => ({
      device,
      value: device.id,
      label: device.name,
      description: group.room?.name,
      icon: getDeviceIcon(device),
    })),
  );
}

/** The home's devices in room order, for a `SelectField` or a `MultiSelectField`. */
export function useDeviceOptions(filter: DeviceFilter = () => true): DeviceOption[] {
  const devices = useHomeQuery(listDevices).data ?? [];
  const rooms = useHomeQuery(listRoomsAndZones).data?.rooms ?? [];
  return toDeviceOptions(devices.filter(filter), rooms);
}

interface DevicePickerProps {
  title?: string;
  filter?: DeviceFilter;
  onPick(device: Device): void;
  /** Also called just before `onPick`. */
  onClose(): void;
}

/** A sheet that picks one device, rendered while it is open. */
export function DevicePicker({ title, filter, onPick, onClose }: DevicePickerProps) {
  const { t } = useTranslation();
  const options = useDeviceOptions(filter);

  function pickDevice(deviceId: string) {
    const option = options.find(({ value }) => value === deviceId);
    onClose();
    if (option) onPick(option.device);
  }

  return (
    <OptionSheet
      title={title ?? t('devices.chooseDevice')}
      options={options}
      selectedValues={[]}
      onPressOption={pickDevice}
      onClose={onClose}
    />
  );
}
