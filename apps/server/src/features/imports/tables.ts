import type { ImportSummary, MeterImport } from '@home-energy/core/api/imports';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';
import type { ImportedSeries } from '../energy/imported-measurements.ts';

export interface ImportTables {
  imports: {
    id: Generated<string>;
    sequence: Generated<number>;
    homeId: string;
    status: MeterImport['status'] | 'previewed';
    progressPct: Generated<number>;
    summary: JsonColumn<ImportSummary>;
    createdAt: string;
    /** When a preview that nobody confirmed is deleted. */
    expiresAt: string | null;
  };
  /** Holds an import's measurements until they are stored, so that any process can store them. */
  importParts: {
    importId: string;
    partIndex: number;
    meters: JsonColumn<ImportedSeries[]>;
  };
}
