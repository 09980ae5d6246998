import type { AutomationDraft } from '@home-energy/core/api/automations';
import type { FieldError } from '@home-energy/core/api/errors';
import type { Condition, Trigger } from '@home-energy/core/model/automation';
import {
  getScheduleType,
  getStateType,
  getWatchedDeviceId,
  isSchedule,
  isStateCondition,
  type StateClause,
} from '@home-energy/core/rules/automations/trigger-types';
import type { HomeLocation } from '@home-energy/core/rules/schedules/daily-times';
import { listActionErrors, type DeviceRowsById } from '../scenarios/validation.ts';

interface ValidationContext extends HomeLocation {
  devicesById: DeviceRowsById;
}

function listCoordinateErrors(path: string, { coordinates }: ValidationContext): FieldError[] {
  return coordinates ? [] : [{ path: `${path}.type`, code: 'coordinates-required' }];
}

function listDeviceErrors(
  clause: StateClause,
  path: string,
  { devicesById }: ValidationContext,
): FieldError[] {
  const deviceId = getWatchedDeviceId(clause);
  if (!deviceId) return [];

  const device = devicesById.get(deviceId);
  if (!device || device.deletedAt) return [{ path: `${path}.deviceId`, code: 'unknown-device' }];
  const isSuitable = getStateType(clause).acceptsDevice(clause, device);
  return isSuitable ? [] : [{ path: `${path}.deviceId`, code: 'unsuitable-device' }];
}

function listTriggerErrors(trigger: Trigger, context: ValidationContext): FieldError[] {
  if (!isSchedule(trigger)) return listDeviceErrors(trigger, 'trigger', context);
  return getScheduleType(trigger).needsCoordinates ? listCoordinateErrors('trigger', context) : [];
}

function listConditionErrors(condition: Condition, path: string, context: ValidationContext) {
  if (isStateCondition(condition)) return listDeviceErrors(condition, path, context);
  return condition.type === 'sun' ? listCoordinateErrors(path, context) : [];
}

/** What the schema cannot check, because it depends on the home. */
export function listAutomationErrors(
  { trigger, conditions, actions }: AutomationDraft,
  context: ValidationContext,
): FieldError[] {
  return [
    ...listTriggerErrors(trigger, context),
    ...conditions.flatMap((condition, index) =>
      listConditionErrors(condition, `conditions.${index}`, context),
    ),
    ...listActionErrors(actions, context.devicesById),
  ];
}
