import type { Device } from '@home-energy/core/api/devices';
import type { DeviceCommand } from '@home-energy/core/model/command';

export interface ControlProps {
  /** With its pending command applied. */
  device: Device;
  /** The phone, the hub or the device is unreachable. */
  disabled: boolean;
  sendCommand(command: DeviceCommand): void;
}
