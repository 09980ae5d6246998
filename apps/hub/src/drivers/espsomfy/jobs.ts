import { SECOND_MS } from '@home-energy/core/durations';
import type { DeviceAddress, TravelTimes } from '@home-energy/core/model/device';
import type { JobResult } from '@home-energy/core/model/gateway';
import type { EspsomfySession } from './session.ts';
import { convertPosition, toShadeTimes } from './shade-mapping.ts';

/** After the travel, the gateway holds My down until the motor stores the position. */
const LONG_PRESS_TIMEOUT_MS = 20 * SECOND_MS;

export async function saveTravelTimes(
  session: EspsomfySession,
  device: DeviceAddress,
  travelTimes: TravelTimes,
): Promise<JobResult> {
  const shade = session.getShade(device);
  await session.api.callShade('saveShade', shade.shadeId, toShadeTimes(shade, travelTimes));
  await session.reloadShades();
  return { status: 'succeeded' };
}

export async function storeFavourite(
  session: EspsomfySession,
  { device, position }: { device: DeviceAddress; position: number },
  signal: AbortSignal,
): Promise<JobResult> {
  const shade = await session.fetchShade(device);
  const shadePosition = convertPosition(shade, position);
  const isStored = () => session.findShade(device)?.myPos === shadePosition;
  // Sending the stored position again would erase it.
  if (isStored()) return { status: 'succeeded' };
  // The firmware ignores the call while the cover moves.
  if (shade.direction !== 0) return { status: 'failed', reason: 'gateway-busy' };

  await session.api.callShade('setMyPosition', shade.shadeId, { pos: shadePosition }, signal);
  if (!isStored()) {
    const timeoutMs = Math.max(shade.upTime, shade.downTime) + LONG_PRESS_TIMEOUT_MS;
    await session.socket.events.waitForMessage(isStored, { timeoutMs, signal });
  }
  return { status: 'succeeded' };
}

export async function removeShade(
  session: EspsomfySession,
  device: DeviceAddress,
): Promise<JobResult> {
  // Shade ids are reused, so a stale one could name another cover.
  await session.reloadShades();
  const shade = session.findShade(device);
  if (shade) {
    session.addressPool.reserveAddress(shade.remoteAddress);
    await session.api.callShade('deleteShade', shade.shadeId, {});
    await session.reloadShades();
  }
  return { status: 'succeeded' };
}
