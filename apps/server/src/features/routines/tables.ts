import type { DisabledReason } from '@home-energy/core/model/automation';
import type {
  AwayPeriod,
  DateRange,
  ModeSetpoints,
  ThermostatMode,
} from '@home-energy/core/model/schedule';
import type { Generated, Selectable } from 'kysely';
import type { JsonColumn, OptionalJsonColumn } from '../../db/columns.ts';

export interface RoutineTables {
  routines: {
    id: Generated<string>;
    homeId: string;
    days: number[];
    time: string;
    scenarioId: string | null;
    mode: ThermostatMode | null;
    thermostatIds: string[];
    exceptions: JsonColumn<DateRange[]>;
    runsWhenAway: boolean;
    enabled: boolean;
    disabledReason: DisabledReason | null;
    /** The next occurrence, even one that will be skipped, so that the skip is logged. */
    dueAt: string | null;
  };
  /** A home has a row once it has set either its mode setpoints or Away. */
  calendars: {
    homeId: string;
    modeSetpoints: OptionalJsonColumn<ModeSetpoints | null>;
    away: OptionalJsonColumn<AwayPeriod | null>;
    /** By device id. Not null exactly while Away holds the thermostats at frost. */
    setpointsBeforeAway: OptionalJsonColumn<Record<string, number | undefined> | null>;
  };
}

export type RoutineRow = Selectable<RoutineTables['routines']>;
