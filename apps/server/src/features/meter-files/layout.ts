import type { Quantity, TimeAnchor, ValueUnit } from '@home-energy/core/model/meter-file';
import type { DateFormat } from './date-order.ts';

/** A header cell, or several spellings of it. Case, spaces, accents and punctuation are ignored. */
export type ColumnName = string | string[];

export interface TimestampColumns<Column> {
  /** Holds the time of day too, unless `time` is given. */
  date: Column;
  time?: Column;
}

interface RowCondition<Column> {
  column: Column;
  text: string;
  /** The cell only has to contain `text`. */
  isPartial?: boolean;
}

export interface ValueColumn<Column> {
  /** Columns that share this name are added up. */
  column: Column;
  quantity: Quantity;
  unit: ValueUnit;
  isOptional?: boolean;
  /** Negative values are energy sent to the grid. */
  isNet?: boolean;
  /** Takes only the rows that meet all these conditions. */
  where?: RowCondition<Column>[];
}

/** How to read one kind of table. `Column` is a name in `LAYOUTS`, and an index once matched. */
export interface Layout<Column = ColumnName> {
  id: string;
  /** Who writes such files, as shown to users. Null for a plain table. */
  provider: string | null;

  timestamp: TimestampColumns<Column>;
  /**
   * Beyond `TimeAnchor`: `midnight-counter` is a counter read near midnight, `hour-number` counts
   * the day's hours from 1, `hour-ending` is the clock time at which the hour ends, and
   * `hour-starting` is a start that can be written as a bare hour.
   */
  anchor: TimeAnchor | 'midnight-counter' | 'hour-number' | 'hour-ending' | 'hour-starting';
  /** Without `end` or `stepMs`, the spacing of the timestamps gives each row's length. */
  end?: TimestampColumns<Column>;
  stepMs?: number;
  /** The provider's own format, if it does not start with the year. */
  dateFormat?: DateFormat;
  /** Goes with `dateFormat` in a CSV layout. A file with another has been through a spreadsheet. */
  separator?: ',' | ';';
  /** Times without an offset are in UTC instead of the home's time zone. */
  isUtc?: boolean;
  /** Dates can be a month apart, so consecutive days say nothing about their order. */
  canBeMonthly?: boolean;

  values: ValueColumn<Column>[];
  /** The file does not say what it measures, so the user's choice replaces `imported`. */
  asksQuantity?: boolean;
  /** The file holds one phase, to be added to the others. */
  phase?: string;

  /** A cell that must appear above the header. */
  requiredTitle?: string;
  /** If the sheet's name or a cell above the header starts with one, the values are exported. */
  exportTitles?: string[];
  /** A row with one of these cells starts another table. */
  nextTableNames?: string[];
  /** Time runs across the columns. */
  isTransposed?: boolean;
  /** A row with only a date heads each day, and the rows below it have only a time. */
  hasDayBlocks?: boolean;
  /** Rows that repeat a time may differ, and the first one counts. */
  keepsFirstDuplicate?: boolean;
}
