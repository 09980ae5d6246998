import type { FieldError } from '@home-energy/core/api/errors';
import type { Action } from '@home-energy/core/model/action';
import { supportsCommand } from '@home-energy/core/rules/devices';
import { createSetpointAction } from '@home-energy/core/rules/schedules/modes';
import type { Database } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { DeviceRow } from '../devices/tables.ts';

export type DeviceRowsById = ReadonlyMap<string, DeviceRow>;

/** Includes the deleted devices, so that a rule with a dead action can still be saved. */
export async function loadDeviceRows(db: Database, homeId: string): Promise<DeviceRowsById> {
  const rows = await db.selectFrom('devices').selectAll().where('homeId', '=', homeId).execute();
  return new Map(rows.map((row) => [row.id, row]));
}

export function listActionErrors(actions: Action[], devicesById: DeviceRowsById): FieldError[] {
  return actions.flatMap(({ deviceId, command, value }, index): FieldError[] => {
    const device = devicesById.get(deviceId);
    if (!device) return [{ path: `actions.${index}.deviceId`, code: 'unknown-device' }];
    if (!supportsCommand(device, command)) {
      return [{ path: `actions.${index}.command`, code: 'unsupported-command' }];
    }
    if (command === 'set-setpoint' && createSetpointAction(device, value).value !== value) {
      return [{ path: `actions.${index}.value`, code: 'out-of-range' }];
    }
    return [];
  });
}

export function requireNoFieldErrors(fields: FieldError[]): void {
  if (fields.length === 0) return;
  const message = fields.map(({ path, code }) => `${path}: ${code}`).join(', ');
  throw new ApiError('invalid-input', message, { fields });
}
