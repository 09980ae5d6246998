import type { DeviceCommand } from '@home-energy/core/model/command';
import { getTargetPosition } from '@home-energy/core/rules/devices';
import type { CommandContext, CommandResult } from '../driver.ts';
import { createFailure } from '../shared/command-outcome.ts';
import { readChannelState } from './channel-state.ts';
import { waitForConfirmation, type ConfirmationRule } from './confirmation.ts';
import type { ChannelTarget } from './network.ts';
import type { Session } from './session.ts';
import { requestValues } from './state-requests.ts';
import {
  createSetpointTransition,
  createTravelTransition,
  type Transition,
} from './transitions.ts';
import { toWriteRequest, type WriteRequest } from './write-request.ts';

interface Order extends ChannelTarget, WriteRequest {
  command: DeviceCommand;
}

function requestPosition({ broker }: Session, { unit, channel }: ChannelTarget): boolean {
  const { position } = channel.features;
  return position !== undefined && requestValues(broker, unit, [position]);
}

function isForSleepingValve({ unit, channel }: Order): boolean {
  return channel.kind === 'thermostat' && unit.isBatteryPowered;
}

function createTransition(session: Session, order: Order): Transition | undefined {
  const { setpoint, position = null } = session.network.describeDevice(order).state;
  if (isForSleepingValve(order) && order.value !== setpoint) {
    return createSetpointTransition(setpoint, Number(order.value));
  }
  // During an earlier travel, Zigbee2MQTT's cache may hold that travel's target.
  const overlay = session.transitions.findTransition(order.channel.address)?.overlay;
  const startPosition = overlay?.position ?? position;
  const targetPosition = getTargetPosition(order.command);
  if (targetPosition === undefined || targetPosition === startPosition) return undefined;
  return createTravelTransition({
    startPosition,
    targetPosition,
    isEchoExpected: order.command.command === 'set-position',
    requestPosition: () => requestPosition(session, order),
  });
}

/** Publishes the order, and returns how to tell that the device took it. */
function publishOrder(session: Session, order: Order): ConfirmationRule {
  const { unit, channel, feature, value } = order;
  session.broker.publish(`${unit.ieeeAddress}/set`, { [feature.property]: value });

  if (feature === channel.features.movement) {
    // Nothing echoes OPEN, CLOSE or STOP, but an answer to a read shows that the motor listens.
    return { isConfirmation: () => true, isAnswerExpected: requestPosition(session, order) };
  }
  if (feature === channel.features.brightness && value === 0) {
    // Some lamps keep their last brightness while they are off.
    return {
      isConfirmation: (values) =>
        values[feature.property] === 0 || readChannelState(channel.features, values).on === false,
      isAnswerExpected: true,
    };
  }
  const isSleeping = isForSleepingValve(order);
  return {
    isConfirmation: (values) => values[feature.property] === value,
    isAnswerExpected: !isSleeping,
    isSleeping,
  };
}

export async function executeCommand(
  session: Session,
  address: string,
  command: DeviceCommand,
  context: CommandContext,
): Promise<CommandResult> {
  const { network, transitions } = session;
  const target = network.findTarget(address);
  if (!target || !network.isReachable(target.unit)) return createFailure('device-unreachable');
  const request = toWriteRequest(target.channel.features, command);
  if (!request) return createFailure('unsupported');

  const order = { ...target, ...request, command };
  const transition = createTransition(session, order);
  if (transition) transitions.startTransition(address, transition);
  else transitions.endTransition(address);

  const rule = publishOrder(session, order);
  const result = await waitForConfirmation(session, { ...order, ...rule }, context);
  if (result.status === 'failed' && transitions.findTransition(address) === transition) {
    transitions.endTransition(address);
  }
  session.reportDevice(address);
  return result;
}
