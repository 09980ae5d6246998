import type { JobDraft } from '@home-energy/core/api/jobs';
import type { JobProgress, JobResult, JobType } from '@home-energy/core/model/gateway';
import type { Generated, Selectable } from 'kysely';
import type { JsonColumn, OptionalJsonColumn } from '../../db/columns.ts';

export interface JobTables {
  jobs: {
    id: Generated<string>;
    homeId: string;
    gatewayId: string;
    type: JobType;
    /** The hub aborts its jobs when a connection closes, so a job belongs to one connection. */
    connectionNumber: number;
    draft: JsonColumn<JobDraft>;
    progress: OptionalJsonColumn<JobProgress>;
    result: OptionalJsonColumn<JobResult | null>;
    startedAt: string;
  };
}

export type JobRow = Selectable<JobTables['jobs']>;
