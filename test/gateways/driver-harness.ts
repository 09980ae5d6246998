import type { DeviceCommand, FailureReason } from '@home-energy/core/model/command';
import type { DeviceAddress } from '@home-energy/core/model/device';
import type { JobRequest, JobResult } from '@home-energy/core/model/gateway';
import type {
  CommandContext,
  DriverDevice,
  DriverStorage,
  GatewayType,
  JobContext,
  MeterSample,
} from '@home-energy/hub/drivers/driver';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { createTestClock, type TestClock } from '../support/test-clock.ts';

interface HarnessOptions {
  clock?: TestClock;
  /** Pass an earlier harness's storage to simulate a restart of the hub. */
  storage?: DriverStorage;
}

export type DriverHarness = ReturnType<typeof createDriverHarness>;

function createMemoryStorage(): DriverStorage {
  let json: string | undefined;
  return {
    read: () => json && JSON.parse(json),
    write: (value) => void (json = JSON.stringify(value)),
  };
}

function parseSettings<Settings>(gatewayType: GatewayType<Settings>, settings: unknown) {
  return gatewayType.createSettingsSchema(import.meta.dirname).parse(settings);
}

export function checkConnection<Settings>(
  gatewayType: GatewayType<Settings>,
  settings: unknown,
  signal = new AbortController().signal,
) {
  return gatewayType.checkConnection(parseSettings(gatewayType, settings), signal);
}

/** Plays the hub for one driver and records what it reports, until the current test ends. */
export function createDriverHarness<Settings>(
  gatewayType: GatewayType<Settings>,
  settings: unknown,
  { clock = createTestClock(), storage = createMemoryStorage() }: HarnessOptions = {},
) {
  const recorded = {
    isOnline: false,
    devices: [] as DriverDevice[],
    meterSamples: [] as MeterSample[],
    refusals: [] as FailureReason[],
    logText: '',
  };
  const getDevice = ({ address }: DeviceAddress) =>
    recorded.devices.find((device) => device.address === address);

  const driver = gatewayType.createDriver(parseSettings(gatewayType, settings), {
    clock,
    storage,
    log: pino({ level: 'trace' }, { write: (line) => void (recorded.logText += line) }),
    listener: {
      onConnectionChange: (isOnline) => (recorded.isOnline = isOnline),
      onDeviceList: (devices) => (recorded.devices = structuredClone(devices)),
      onDeviceReport: (report) => Object.assign(getDevice(report) ?? {}, structuredClone(report)),
      onMeterSample: (sample) => recorded.meterSamples.push(sample),
    },
  });
  onTestFinished(() => driver.stop());

  return {
    driver,
    clock,
    storage,
    recorded,
    getDevice,
    getState: (device: DeviceAddress) => getDevice(device)?.state,
    sendCommand: (
      device: DeviceAddress,
      command: DeviceCommand,
      context?: Partial<CommandContext>,
    ) =>
      driver.executeCommand!(device, command, {
        signal: new AbortController().signal,
        reportRefusal: (reason) => recorded.refusals.push(reason),
        ...context,
      }),
    runJob: (request: JobRequest, context?: Partial<JobContext>): Promise<JobResult> =>
      driver.jobs![request.type]!(request as never, {
        signal: new AbortController().signal,
        reportProgress: () => undefined,
        askUser: (question) => Promise.reject(new Error(`Unexpected question: ${question}`)),
        ...context,
      }),
  };
}

/** Starts a driver and waits until it is online with its devices listed. */
export async function startDriver<Settings>(
  gatewayType: GatewayType<Settings>,
  settings: unknown,
  options?: HarnessOptions,
) {
  const harness = createDriverHarness(gatewayType, settings, options);
  const initialDevices = harness.recorded.devices;
  harness.driver.start();
  await expect
    .poll(() => harness.recorded.isOnline && harness.recorded.devices !== initialDevices)
    .toBe(true);
  return harness;
}
