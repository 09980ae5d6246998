import type { Generated } from 'kysely';
import type { JsonColumn } from '../db/columns.ts';

export interface RuntimeTables {
  tasks: {
    id: Generated<string>;
    kind: string;
    key: string;
    homeId: string | null;
    userId: string | null;
    payload: JsonColumn<unknown>;
    dueAt: string;
    attemptCount: Generated<number>;
  };
  rateLimits: { key: string; attemptCount: number; expiresAt: string };
}
