import type {
  CommandCause,
  CommandName,
  CommandStatus,
  FailureReason,
} from '@home-energy/core/model/command';
import type { GeneratedAlways } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';

export interface CommandTables {
  commands: {
    requestId: string;
    homeId: string;
    deviceId: string;
    command: CommandName;
    value: number | null;
    userId: string | null;
    cause: JsonColumn<CommandCause>;
    status: CommandStatus;
    reason: FailureReason | null;
    ts: string;
    /** Orders the commands of one millisecond. */
    sequence: GeneratedAlways<number>;
    /** When a command that is still `sent` times out. */
    dueAt: string;
  };
}
