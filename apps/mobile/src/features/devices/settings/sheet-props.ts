import type { Device } from '@home-energy/core/api/devices';

export interface DeviceSheetProps {
  device: Device;
  onClose(): void;
}
