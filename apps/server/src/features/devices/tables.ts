import type { CommandName } from '@home-energy/core/model/command';
import type {
  CoverType,
  DeviceKind,
  DeviceState,
  DeviceTraits,
  MeterRole,
  Protocol,
} from '@home-energy/core/model/device';
import type { Generated, Selectable } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';

export interface DeviceTables {
  devices: {
    id: Generated<string>;
    homeId: string;
    protocol: Protocol;
    address: string;
    gatewayId: string;
    kind: DeviceKind;
    traits: JsonColumn<DeviceTraits>;
    /** Core's `listSupportedCommands`, stored so that the command statement can check it. */
    supportedCommands: CommandName[];
    /** As the hub reported it. `toDevice` and `toDeviceStatus` apply `reversed`. */
    state: JsonColumn<DeviceState>;
    reachable: boolean;
    lastSeen: string | null;
    linkQuality: number | null;
    statusVersion: Generated<number>;
    name: string;
    nameKey: string;
    roomId: string | null;
    favourite: Generated<boolean>;
    meterRole: MeterRole | 'none' | null;
    keepOn: Generated<boolean>;
    /** From the alert that a "keep on" switch is off until the notice that it is on again. */
    offAlertSent: Generated<boolean>;
    coverType: CoverType | null;
    reversed: Generated<boolean>;
    favouritePosition: number | null;
    doorContactId: string | null;
    deletedAt: string | null;
    /** It left its gateway's list. For a deleted device, this holds until it is restored. */
    wasUnpaired: Generated<boolean>;
  };
}

export type DeviceRow = Selectable<DeviceTables['devices']>;
