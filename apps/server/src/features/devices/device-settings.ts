import type { Device, DeviceSettings } from '@home-energy/core/api/devices';
import { isMetering } from '@home-energy/core/rules/devices';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { findDevice } from './queries.ts';

const isCover = (device: Device) => device.kind === 'cover';

const SETTING_APPLIES: Record<keyof DeviceSettings, (device: Device) => boolean> = {
  name: () => true,
  roomId: () => true,
  meterRole: isMetering,
  keepOn: (device) => device.kind === 'switch',
  coverType: isCover,
  reversed: isCover,
  favouritePosition: isCover,
  doorContactId: isCover,
};

/** Refuses a change that makes no sense for this device. Repeating a current value is allowed. */
export async function validateSettings(
  db: Database,
  device: Device,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  for (const setting of Object.keys(changes) as (keyof DeviceSettings)[]) {
    if (changes[setting] !== device[setting] && !SETTING_APPLIES[setting](device)) {
      throw ApiError.atField(setting, 'unsupported-setting');
    }
  }
  if (changes.doorContactId && changes.doorContactId !== device.doorContactId) {
    const contact = await findDevice(db, device.homeId, changes.doorContactId);
    if (!contact?.traits.contact) throw ApiError.atField('doorContactId', 'not-found');
  }
}
