import type { AccountTables } from '../features/accounts/tables.ts';
import type { AutomationTables } from '../features/automations/tables.ts';
import type { CommandTables } from '../features/commands/tables.ts';
import type { DeviceTables } from '../features/devices/tables.ts';
import type { DiagnosisTables } from '../features/diagnosis/tables.ts';
import type { EnergyTables } from '../features/energy/tables.ts';
import type { HomeTables } from '../features/homes/tables.ts';
import type { HubTables } from '../features/hubs/tables.ts';
import type { ImportTables } from '../features/imports/tables.ts';
import type { JobTables } from '../features/jobs/tables.ts';
import type { NewsTables } from '../features/news/tables.ts';
import type { NoticeTables } from '../features/notices/tables.ts';
import type { OwnershipTables } from '../features/ownership/tables.ts';
import type { PlannerTables } from '../features/planner/tables.ts';
import type { RoomTables } from '../features/rooms/tables.ts';
import type { RoutineTables } from '../features/routines/tables.ts';
import type { RunTables } from '../features/runs/tables.ts';
import type { SavingsTables } from '../features/savings/tables.ts';
import type { ScenarioTables } from '../features/scenarios/tables.ts';
import type { TariffTables } from '../features/tariffs/tables.ts';
import type { RuntimeTables } from '../runtime/tables.ts';

/** Every table, in camel case. Each feature declares its own. */
export interface Tables
  extends
    AccountTables,
    AutomationTables,
    CommandTables,
    DeviceTables,
    DiagnosisTables,
    EnergyTables,
    HomeTables,
    HubTables,
    ImportTables,
    JobTables,
    NewsTables,
    NoticeTables,
    OwnershipTables,
    PlannerTables,
    RoomTables,
    RoutineTables,
    RunTables,
    RuntimeTables,
    SavingsTables,
    ScenarioTables,
    TariffTables {}
