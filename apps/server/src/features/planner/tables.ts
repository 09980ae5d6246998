import type { ReportedStatus } from '@home-energy/core/api/planner';
import type { LoadDefinition, UsageProfile } from '@home-energy/core/model/flexible-load';
import type { Timeline } from '@home-energy/core/rules/planner/timeline';
import type { TimeRange } from '@home-energy/core/rules/time';
import type { JsonColumn, OptionalJsonColumn } from '../../db/columns.ts';

export interface PlannerTables {
  flexibleLoads: {
    homeId: string;
    deviceId: string;
    definition: JsonColumn<LoadDefinition>;
    /** Taken once, when the load is created. */
    baseline: OptionalJsonColumn<UsageProfile | null>;
    runNow: OptionalJsonColumn<TimeRange | null>;
    status: OptionalJsonColumn<ReportedStatus | null>;
    createdAt: string;
  };
  supplyLimits: {
    homeId: string;
    supplyLimitW: number | null;
  };
  plans: {
    homeId: string;
    timeline: JsonColumn<Timeline>;
  };
}
