import { createHash } from 'node:crypto';
import type { Clock } from '@home-energy/core/clock';
import type { DeviceReport } from '@home-energy/core/hub-protocol/from-hub';
import type { DeviceCommand, FailureReason } from '@home-energy/core/model/command';
import type {
  DeviceAddress,
  DeviceState,
  DeviceTraits,
  Protocol,
  TravelTimes,
} from '@home-energy/core/model/device';
import type { CommandContext, CommandResult, DriverDevice } from '@home-energy/hub/drivers/driver';
import type { Actuator, ActuatorContext, DeviceFaults, Refusal } from './actuators/actuator.ts';
import { createInstantActuator } from './actuators/instant-actuator.ts';
import { createRtsCover, type RtsRadio } from './actuators/rts-cover.ts';
import { createSleepingValve } from './actuators/sleeping-valve.ts';
import { createTwoWayCover } from './actuators/two-way-cover.ts';
import { DEVICE_MODELS, type DeviceModel, type DeviceSpec } from './models.ts';

export type ReceivedCommand = DeviceCommand & { receivedAtMs: number };

/** What a test or the control page can do to a device. */
export interface DeviceControls {
  /** The physical state, which for an RTS cover can differ from the estimate in the app. */
  getState(): DeviceState;
  /** A change made at the device itself: a wall switch, a door that opens, a warmer room. */
  setState(changes: DeviceState): void;
  /** An unplugged RTS cover still counts as reachable, because it never answers. */
  setUnplugged(isUnplugged: boolean): void;
  /** `obstacle` stops a cover halfway, after the ack. The others fail each command at once. */
  setRefusal(refusal: Refusal | null): void;
  /** The next pairing or discovery job finds every unpaired device. */
  setPaired(isPaired: boolean): void;
  setLoad(loadW: number): void;
  /** Oldest first. */
  receivedCommands: readonly ReceivedCommand[];
}

export interface SimulatedDevice extends DeviceControls {
  spec: DeviceSpec;
  model: DeviceModel;
  address: DeviceAddress;
  faults: Readonly<DeviceFaults>;
  isPaired(): boolean;
  getDrawW(): number;
  getReport(): DeviceReport;
  getListEntry(): DriverDevice;
  executeCommand(command: DeviceCommand, context: CommandContext): CommandResult;
  setTravelTimes(travelTimes: TravelTimes): void;
  storeFavourite(position: number): void;
}

export interface DeviceContext {
  clock: Clock;
  rtsRadio: RtsRadio;
  onStateChange(): void;
  onListEntryChange(): void;
}

function createActuator(spec: DeviceSpec, context: ActuatorContext, radio: RtsRadio): Actuator {
  const model: DeviceModel = DEVICE_MODELS[spec.model];
  if (model.protocol === 'rts') return createRtsCover(context, radio, spec.favouritePosition);
  if (model.kind === 'cover') return createTwoWayCover(context);
  return model.sleeps ? createSleepingValve(context) : createInstantActuator(context);
}

/** Derived from the name, so that a device is the same one in every run. */
function deriveRadioIdentity(protocol: Protocol, name: string) {
  const digest = createHash('sha256').update(name).digest();
  return {
    address: { protocol, address: `0x${digest.toString('hex', 0, 8)}` },
    linkQuality: protocol === 'zigbee' ? Math.max(30, digest.readUInt8(8)) : undefined,
  };
}

export function createSimulatedDevice(spec: DeviceSpec, context: DeviceContext): SimulatedDevice {
  const { clock, rtsRadio, onStateChange, onListEntryChange } = context;
  const model: DeviceModel = DEVICE_MODELS[spec.model];
  const { address, linkQuality } = deriveRadioIdentity(model.protocol, spec.name);
  const isOneWay = model.protocol === 'rts';
  const faults: DeviceFaults = { isUnplugged: false, refusal: null };
  const receivedCommands: ReceivedCommand[] = [];
  const initialState = { ...model.state, ...spec.state };
  const actuator = createActuator(
    spec,
    { clock, initialState, faults, onChange: onStateChange },
    rtsRadio,
  );
  let traits: DeviceTraits = { model: `Simulated ${spec.model}`, ...model.traits, ...spec.traits };
  let loadW = spec.loadW ?? model.loadW ?? 0;
  let isPaired = spec.paired ?? true;

  function getReport(): DeviceReport {
    const state = actuator.getEstimatedState?.() ?? actuator.getState();
    return { ...address, state, linkQuality, reachable: isOneWay || !faults.isUnplugged };
  }

  function findFailureReason({ command }: DeviceCommand): FailureReason | null {
    if (command === 'set-position') {
      if (!traits.positionable) return 'unsupported';
      if (getReport().state.position === null) return 'position-unknown';
    }
    if (isOneWay) return null;
    if (faults.isUnplugged) return 'device-unreachable';
    return faults.refusal === 'obstacle' ? null : faults.refusal;
  }

  return {
    spec,
    model,
    address,
    faults,
    receivedCommands,
    getState: actuator.getState,
    setState: actuator.setState,
    getReport,
    getListEntry: () => ({ ...getReport(), name: spec.name, kind: model.kind, traits }),
    isPaired: () => isPaired,
    getDrawW() {
      const { on, level = 100 } = actuator.getState();
      return on && !faults.isUnplugged ? (loadW * level) / 100 : 0;
    },
    executeCommand(command, commandContext) {
      if (!faults.isUnplugged) receivedCommands.push({ ...command, receivedAtMs: clock.nowMs() });
      const reason = findFailureReason(command);
      if (reason) return { status: 'failed', reason };
      actuator.executeCommand(command, commandContext);
      return { status: 'acked' };
    },
    setUnplugged(isUnplugged) {
      faults.isUnplugged = isUnplugged;
      onStateChange();
    },
    setRefusal(refusal) {
      faults.refusal = refusal;
    },
    setLoad(newLoadW) {
      loadW = newLoadW;
      onStateChange();
    },
    setPaired(newIsPaired) {
      isPaired = newIsPaired;
      onListEntryChange();
    },
    setTravelTimes(travelTimes) {
      traits = { ...traits, positionable: true, travelTimes };
      onListEntryChange();
    },
    storeFavourite: (position) => actuator.storeFavourite?.(position),
  };
}
