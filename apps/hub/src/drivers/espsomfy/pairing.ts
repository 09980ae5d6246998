import type { CoverType } from '@home-energy/core/model/device';
import type { JobResult } from '@home-energy/core/model/gateway';
import type { JobContext } from '../driver.ts';
import { createFoundResult } from '../shared/job-results.ts';
import { saveTravelTimes } from './jobs.ts';
import type { EspsomfySession } from './session.ts';
import { SHADE_TYPES, toDeviceAddress, UNCONFIRMED_SHADE_NAME } from './shade-mapping.ts';

const MAX_SHADES = 32;
/** Frame repeats that hold PROG for about a second, which some motors need. */
const LONG_PRESS_REPEATS = 7;

const SHADE_NAMES: Record<CoverType, string> = {
  shutter: 'Shutter',
  blind: 'Blind',
  awning: 'Awning',
  window: 'Window',
};

/** Sends PROG until the user sees the motor jog. Returns their remote's address, if it was heard. */
async function programMotor(
  { api, socket }: EspsomfySession,
  shadeId: number,
  { askUser, signal }: JobContext,
) {
  let remoteAddress: number | undefined;
  const stopWatching = socket.watchProgPresses((address) => (remoteAddress = address));
  try {
    for (let attemptIndex = 0; ; attemptIndex++) {
      await askUser('prog-pressed');
      const handheldAddress = remoteAddress;
      const repeat = attemptIndex === 0 ? undefined : LONG_PRESS_REPEATS;
      await api.callShade('shadeCommand', shadeId, { command: 'prog', repeat }, signal);
      if ((await askUser('jogged')).jogged) return handheldAddress;
    }
  } catch (error) {
    await api.callShade('deleteShade', shadeId, {});
    throw error;
  } finally {
    stopWatching();
  }
}

/** Adds the gateway to a motor as one more remote. */
export async function pairCover(
  session: EspsomfySession,
  coverType: CoverType,
  context: JobContext,
): Promise<JobResult> {
  const { api, addressPool } = session;
  const shades = await session.reloadShades();
  const abandonedShades = shades.filter(({ name }) => name === UNCONFIRMED_SHADE_NAME);
  for (const { shadeId } of abandonedShades) await api.callShade('deleteShade', shadeId, {});
  if (shades.length - abandonedShades.length >= MAX_SHADES)
    return { status: 'failed', reason: 'gateway-full' };

  const remote = await api.readFreeRemote();
  const shade = await api.addShade({
    ...remote,
    remoteAddress: addressPool.allocateAddress(remote.remoteAddress),
    name: UNCONFIRMED_SHADE_NAME,
    shadeType: SHADE_TYPES[coverType],
  });
  const { shadeId } = shade;
  const remoteAddress = await programMotor(session, shadeId, context);

  // From here Cancel keeps the shade: the motor knows its address, and another PROG would unpair it.
  await api.callShade('saveShade', shadeId, { name: SHADE_NAMES[coverType] });
  await api.callShade('setPaired', shadeId, { paired: true });
  // The gateway then follows the handheld remote in its estimate.
  if (remoteAddress !== undefined) await api.callShade('linkRemote', shadeId, { remoteAddress });
  await session.reloadShades();
  const device = toDeviceAddress(shade);
  context.reportProgress({ found: [device] });

  const { travelTimes } = await context.askUser('travel-times');
  await saveTravelTimes(session, device, travelTimes);
  return createFoundResult([device]);
}
