import type { Device } from '../../api/devices.ts';
import type { Action } from '../../model/action.ts';
import type {
  Condition,
  DeviceCondition,
  PowerCondition,
  Trigger,
} from '../../model/automation.ts';
import { isMetering } from '../devices.ts';
import {
  getSunOccurrence,
  getTimeOccurrence,
  type HomeLocation,
  type Occurrence,
} from '../schedules/daily-times.ts';
import type { LocalDate } from '../time.ts';
import { COMMANDED_FIELDS } from './causes.ts';
import {
  listStateFields,
  observeDevice,
  observePower,
  type HomeReadings,
  type Observation,
} from './readings.ts';

/** Fires once on each of its `days`. */
interface ScheduleType<Clause> {
  input: 'clock';
  needsCoordinates: boolean;
  getOccurrence(clause: Clause, date: LocalDate, location: HomeLocation): Occurrence;
}

/** Fires when the hub's reports start to match. */
interface StateType<Clause> {
  /** A rule that reads `power-report` is hidden from people without energy access. */
  input: 'device-report' | 'power-report';
  getDeviceId(clause: Clause): string | null;
  acceptsDevice(clause: Clause, device: Pick<Device, 'kind' | 'state' | 'traits'>): boolean;
  /** Whether a command to the device can cause the match, and so continue a chain of rules. */
  followsCommands(clause: Clause): boolean;
  observeReadings(clause: Clause, readings: HomeReadings, actions: readonly Action[]): Observation;
}

type TriggerTypes = {
  [Clause in Trigger as Clause['type']]: ScheduleType<Clause> | StateType<Clause>;
};

/** All that core and the server know about each type in `triggerSchema`. */
const TRIGGER_TYPES = {
  time: { input: 'clock', needsCoordinates: false, getOccurrence: getTimeOccurrence },
  sun: { input: 'clock', needsCoordinates: true, getOccurrence: getSunOccurrence },
  device: {
    input: 'device-report',
    getDeviceId: ({ deviceId }) => deviceId,
    acceptsDevice: ({ state }, device) => listStateFields(device).includes(state.field),
    followsCommands: ({ state }) => COMMANDED_FIELDS.includes(state.field),
    observeReadings: observeDevice,
  },
  power: {
    input: 'power-report',
    getDeviceId: ({ quantity, deviceId }) => (quantity === 'device' ? deviceId : null),
    acceptsDevice: (_clause, device) => isMetering(device),
    // The home's total has many causes.
    followsCommands: ({ quantity }) => quantity === 'device',
    observeReadings: observePower,
  },
} satisfies TriggerTypes;

type ScheduleName = {
  [Name in Trigger['type']]: (typeof TRIGGER_TYPES)[Name]['input'] extends 'clock' ? Name : never;
}[Trigger['type']];

export type Schedule = Extract<Trigger, { type: ScheduleName }>;
export type StateTrigger = Exclude<Trigger, Schedule>;
/** A trigger or a condition that reads the hub's reports. */
export type StateClause = StateTrigger | DeviceCondition | PowerCondition;

export interface AutomationClauses {
  trigger: Trigger;
  conditions: readonly Condition[];
}

export function isSchedule(trigger: Trigger): trigger is Schedule {
  return TRIGGER_TYPES[trigger.type].input === 'clock';
}

export function isStateCondition(condition: Condition) {
  return condition.type === 'device' || condition.type === 'power';
}

export function getScheduleType({ type }: Schedule): ScheduleType<Schedule> {
  return TRIGGER_TYPES[type];
}

export function getStateType({ type }: StateClause): StateType<StateClause> {
  return TRIGGER_TYPES[type];
}

export function getWatchedDeviceId(clause: StateClause): string | null {
  return getStateType(clause).getDeviceId(clause);
}

/** Compares the readings with a clause of a rule that has `actions`. */
export function observeReadings(
  clause: StateClause,
  actions: readonly Action[],
  readings: HomeReadings,
): Observation {
  return getStateType(clause).observeReadings(clause, readings, actions);
}

function listStateClauses({ trigger, conditions }: AutomationClauses): StateClause[] {
  const stateConditions = conditions.filter(isStateCondition);
  return isSchedule(trigger) ? stateConditions : [trigger, ...stateConditions];
}

export function listWatchedDeviceIds(automation: AutomationClauses): string[] {
  return listStateClauses(automation).flatMap((clause) => getWatchedDeviceId(clause) ?? []);
}

export function readsPower(automation: AutomationClauses): boolean {
  return listStateClauses(automation).some(
    (clause) => getStateType(clause).input === 'power-report',
  );
}
