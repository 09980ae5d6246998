import type { ColumnType } from 'kysely';

/** Written as `JSON.stringify(value)`, because pg would send an array as a PostgreSQL array. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;

/** A `JsonColumn` that is nullable or has a default. */
export type OptionalJsonColumn<Value> = ColumnType<Value, string | null | undefined, string | null>;
