import type { AutomationDraft } from '@home-energy/core/api/automations';
import type { FieldError } from '@home-energy/core/api/errors';
import type { Condition, Trigger } from '@home-energy/core/model/automation';
import { getWatchedDeviceId, listStateFields } from '@home-energy/core/rules/automations/readings';
import { isMetering } from '@home-energy/core/rules/devices';
import type { HomeLocation } from '@home-energy/core/rules/schedules/occurrences';
import { listActionErrors, type DeviceRowsById } from '../scenarios/validation.ts';

interface ValidationContext extends HomeLocation {
  devicesById: DeviceRowsById;
}

function listSubjectErrors(
  subject: Trigger | Condition,
  path: string,
  { coordinates, devicesById }: ValidationContext,
): FieldError[] {
  if (subject.type === 'sun' && !coordinates)
    return [{ path: `${path}.type`, code: 'coordinates-required' }];
  const deviceId = getWatchedDeviceId(subject);
  if (!deviceId) return [];

  const device = devicesById.get(deviceId);
  if (!device || device.deletedAt) return [{ path: `${path}.deviceId`, code: 'unknown-device' }];
  const isSuitable =
    subject.type === 'device'
      ? listStateFields(device).includes(subject.state.field)
      : isMetering(device);
  return isSuitable ? [] : [{ path: `${path}.deviceId`, code: 'unsuitable-device' }];
}

/** What the schema cannot check, because it depends on the home. */
export function listAutomationErrors(
  { trigger, conditions, actions }: AutomationDraft,
  context: ValidationContext,
): FieldError[] {
  return [
    ...listSubjectErrors(trigger, 'trigger', context),
    ...conditions.flatMap((condition, index) =>
      listSubjectErrors(condition, `conditions.${index}`, context),
    ),
    ...listActionErrors(actions, context.devicesById),
  ];
}
