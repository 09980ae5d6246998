import { waitForDelay, type Clock } from '@home-energy/core/clock';
import { RTS_COMMAND_SPACING_MS, type DeviceCommand } from '@home-energy/core/model/command';
import type { DeviceAddress } from '@home-energy/core/model/device';
import type { CommandResult } from '../driver.ts';
import { ACKED, createFailure } from '../shared/command-outcome.ts';
import type { ShadeOrder } from './api.ts';
import type { EspsomfySession } from './session.ts';
import { createMoveOrder } from './shade-mapping.ts';

export interface CommandTarget {
  session: EspsomfySession;
  clock: Clock;
  device: DeviceAddress;
  signal: AbortSignal;
  /** Whether a later command for the same device has arrived. */
  isSuperseded(): boolean;
}

async function transmitOrder({ session, device, signal }: CommandTarget, order: ShadeOrder) {
  await session.api.callShade('shadeCommand', session.getShade(device).shadeId, order, signal);
  return ACKED;
}

function moveCover(target: CommandTarget, position: number) {
  const shade = target.session.getShade(target.device);
  const order = createMoveOrder(shade, position);
  // The firmware ignores a target that the cover is just passing.
  const isAtTarget = 'target' in order && order.target === shade.position;
  return isAtTarget ? stopCover(target) : transmitOrder(target, order);
}

/** My stops a moving motor, but sends an idle one to its favourite position. */
async function stopCover(target: CommandTarget) {
  const { session, device } = target;
  const isMoving =
    session.getShade(device).direction !== 0 || (await session.fetchShade(device)).direction !== 0;
  return isMoving ? transmitOrder(target, { command: 'my' }) : ACKED;
}

async function moveToFavourite(target: CommandTarget) {
  let shade = target.session.getShade(target.device);
  // The firmware would answer 200 and transmit nothing.
  if (shade.myPos < 0) return createFailure('no-favourite');
  if (shade.direction !== 0) {
    await transmitOrder(target, { command: 'my' });
    await waitForDelay(target.clock, RTS_COMMAND_SPACING_MS);
    if (target.isSuperseded()) return createFailure('superseded');
    shade = target.session.getShade(target.device);
  }
  // The firmware also drops `my` when its estimate is already there. `favorite` always transmits.
  return transmitOrder(target, { command: shade.position === shade.myPos ? 'favorite' : 'my' });
}

export async function sendCommand(
  target: CommandTarget,
  { command, value }: DeviceCommand,
): Promise<CommandResult> {
  switch (command) {
    case 'open':
      return moveCover(target, 100);
    case 'close':
      return moveCover(target, 0);
    case 'set-position':
      return moveCover(target, value);
    case 'stop':
      return stopCover(target);
    case 'favourite':
      return moveToFavourite(target);
    default:
      return createFailure('unsupported');
  }
}
