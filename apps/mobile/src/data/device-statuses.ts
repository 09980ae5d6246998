import type { Device, DeviceStatus } from '@home-energy/core/api/devices';

export type DeviceStatuses = ReturnType<typeof createDeviceStatuses>;

/** Remembers each device's newest live status, so that a slow response cannot undo it. */
export function createDeviceStatuses() {
  const statusById = new Map<string, DeviceStatus>();

  return {
    record(status: DeviceStatus): void {
      const knownVersion = statusById.get(status.id)?.statusVersion ?? -1;
      if (status.statusVersion > knownVersion) statusById.set(status.id, status);
    },

    /** An up-to-date device keeps its identity, so that its memoized row does not redraw. */
    applyTo(devices: readonly Device[]): Device[] {
      return devices.map((device) => {
        const status = statusById.get(device.id);
        const isOutdated = status && status.statusVersion > device.statusVersion;
        return isOutdated ? { ...device, ...status } : device;
      });
    },

    clear: () => statusById.clear(),
  };
}
