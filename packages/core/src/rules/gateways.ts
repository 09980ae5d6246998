import type { Device } from '../api/devices.ts';
import type { DeviceJobDraft } from '../api/jobs.ts';
import type { Protocol, TravelTimes } from '../model/device.ts';
import type { Gateway, JobType } from '../model/gateway.ts';

const PAIRING_JOB_TYPES = ['zigbee-pairing', 'discovery', 'rts-pairing', 'rescan'] as const;
export type PairingJobType = (typeof PAIRING_JOB_TYPES)[number];

/** In order of preference. */
const PAIRING_JOB_TYPES_BY_PROTOCOL: Record<Protocol, PairingJobType[]> = {
  zigbee: ['zigbee-pairing', 'rescan'],
  io: ['discovery', 'rescan'],
  rts: ['rts-pairing', 'rescan'],
  lan: ['rescan'],
};

export function isPairingJob(type: JobType): type is PairingJobType {
  return PAIRING_JOB_TYPES.some((pairingType) => pairingType === type);
}

/** A search finds everything that the gateway holds, not only what is new. */
export function isSearchJob(type: JobType): boolean {
  return type === 'discovery' || type === 'rescan';
}

/** The job by which `gateway` adds devices of `protocol`, if it declares one. */
export function findPairingJob(gateway: Gateway, protocol: Protocol): PairingJobType | undefined {
  if (!gateway.protocols.includes(protocol)) return undefined;
  return PAIRING_JOB_TYPES_BY_PROTOCOL[protocol].find((type) => gateway.jobTypes.includes(type));
}

export function supportsDeviceJob(
  gateway: Gateway,
  device: Pick<Device, 'kind' | 'protocol'>,
  type: DeviceJobDraft['type'],
): boolean {
  if (!gateway.jobTypes.includes(type)) return false;
  const needsRtsCover = type === 'travel-times' || type === 'store-favourite';
  return !needsRtsCover || (device.kind === 'cover' && device.protocol === 'rts');
}

export function getUnitAddress(device: Pick<Device, 'address' | 'traits'>): string {
  return device.traits.unitAddress ?? device.address;
}

/** The devices that share one physical unit with `device`, itself included. */
export function listUnitChannels(device: Device, homeDevices: readonly Device[]): Device[] {
  return homeDevices.filter(
    (other) =>
      other.gatewayId === device.gatewayId &&
      other.protocol === device.protocol &&
      getUnitAddress(other) === getUnitAddress(device),
  );
}

/** A reversed cover opens in its motor's closing time. */
export function mirrorTravelTimes({ openSeconds, closeSeconds }: TravelTimes): TravelTimes {
  return { openSeconds: closeSeconds, closeSeconds: openSeconds };
}
