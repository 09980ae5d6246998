import type { Clock } from '@home-energy/core/clock';
import type { DeviceReport, HubDevice } from '@home-energy/core/hub-protocol/from-hub';
import type { DeviceCommand, FailureReason } from '@home-energy/core/model/command';
import type { DeviceAddress, Protocol } from '@home-energy/core/model/device';
import type {
  JobAnswer,
  JobProgress,
  JobQuestion,
  JobRequest,
  JobResult,
  JobType,
} from '@home-energy/core/model/gateway';
import type { Logger } from 'pino';
import type * as z from 'zod';

export type DriverDevice = Omit<HubDevice, 'gatewayId'>;

export interface MeterSample extends DeviceAddress {
  /** Positive in the direction that `inCounterWh` counts. */
  powerW?: number;
  /** Counters as the meter gives them. The hub filters their drops, jumps and resets. */
  inCounterWh?: number;
  outCounterWh?: number;
}

/** How a driver tells the hub what its gateway says. */
export interface DriverListener {
  /** A gateway starts offline. While it is offline, the hub reports its devices unreachable. */
  onConnectionChange(isOnline: boolean): void;
  /** The whole list, at each connection and whenever it changes. */
  onDeviceList(devices: DriverDevice[]): void;
  onDeviceReport(report: DeviceReport): void;
  onMeterSample(sample: MeterSample): void;
}

/** A JSON value on the hub's disk, for what the gateway cannot store itself. */
export interface DriverStorage {
  read(): unknown;
  write(value: unknown): void;
}

export interface DriverContext {
  /** Follows the server's time. */
  clock: Clock;
  log: Logger;
  listener: DriverListener;
  storage: DriverStorage;
}

export interface CommandContext {
  /** Aborted when the command expires. Nothing may be transmitted for it after that. */
  signal: AbortSignal;
  /** With `favourite`: where the household says that the motor stops. */
  favouritePosition?: number;
  /** Fails a command that was already acked, when the device refuses it later. */
  reportRefusal(reason: FailureReason): void;
}

export type CommandResult = { status: 'acked' } | { status: 'failed'; reason: FailureReason };

export interface JobContext {
  /** Aborted on Cancel or timeout. The job undoes what it started, then returns or throws. */
  signal: AbortSignal;
  /** List a new device with `onDeviceList` before naming it in `found`. */
  reportProgress(progress: Omit<JobProgress, 'question'>): void;
  /** Rejects when `signal` aborts. */
  askUser<Question extends JobQuestion>(
    question: Question,
  ): Promise<Extract<JobAnswer, { question: Question }>>;
}

export type JobHandlers = {
  [Type in JobType]?: (
    request: Extract<JobRequest, { type: Type }>,
    context: JobContext,
  ) => Promise<JobResult>;
};

/** The connection to one gateway. Its optional members are its capabilities. */
export interface Driver {
  /** The product, as its owner knows it. */
  label: string;
  protocols: readonly Protocol[];
  /** Connects in the background, and keeps reconnecting until stopped. */
  start(): void;
  stop(): Promise<void>;
  /**
   * Resolves when the gateway has taken or refused the order. The ack carries the state last given
   * to `onDeviceReport`, so report the new state first.
   */
  executeCommand?(
    device: DeviceAddress,
    command: DeviceCommand,
    context: CommandContext,
  ): Promise<CommandResult>;
  jobs?: JobHandlers;
}

/** A kind of gateway that the settings file can name. */
export interface GatewayType<Settings> {
  /** The gateway's entry in the settings, without `id` and `type`. */
  createSettingsSchema(settingsDirectory: string): z.ZodType<Settings>;
  createDriver(settings: Settings, context: DriverContext): Driver;
  /** Connects once and lists the devices, or rejects with a message that says what to fix. */
  checkConnection(settings: Settings, signal: AbortSignal): Promise<DriverDevice[]>;
  /** Maps a saved device list, for `hub inspect`. */
  inspectDeviceList?(json: unknown): DriverDevice[];
}
