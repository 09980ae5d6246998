import { SECOND_MS } from '@home-energy/core/durations';
import {
  percentSchema,
  travelTimesSchema,
  type CoverType,
  type DeviceAddress,
  type DeviceState,
  type TravelTimes,
} from '@home-energy/core/model/device';
import type { DriverDevice } from '../driver.ts';
import type { ShadeOrder } from './api.ts';
import type { Shade } from './messages.ts';

/** Marks a shade whose motor has not jogged yet. It is not listed, even after a crash. */
export const UNCONFIRMED_SHADE_NAME = 'Pairing in progress';

export const SHADE_TYPES: Record<CoverType, number> = {
  window: 0,
  blind: 1,
  awning: 3,
  shutter: 4,
};

/** The types that are left out are gates, garage doors and relays. */
const COVER_TYPES_BY_SHADE_TYPE = new Map<number, CoverType>([
  [0, 'shutter'], // Roller
  [1, 'blind'],
  [2, 'blind'], // Curtain that opens to the left
  [3, 'awning'],
  [4, 'shutter'],
  [7, 'blind'], // Curtain that opens to the right
  [8, 'blind'], // Curtain that opens from the centre
]);

/** The firmware's value for both directions until someone has timed the cover. */
const DEFAULT_TRAVEL_MS = 10 * SECOND_MS;

type TypedShade = Pick<Shade, 'shadeType'>;

/** An awning opens, by rolling out, on Down. */
function opensUpward({ shadeType }: TypedShade): boolean {
  return shadeType !== SHADE_TYPES.awning;
}

/** Converts a position from the gateway's scale to the product's, or back. */
export function convertPosition(shade: Shade, position: number): number {
  return opensUpward(shade) === Boolean(shade.flipPosition) ? position : 100 - position;
}

/** Either end is a button press, which transmits even if the gateway assumes that it is there. */
export function createMoveOrder(shade: Shade, position: number): ShadeOrder {
  if (position > 0 && position < 100) return { target: convertPosition(shade, position) };
  const isOpening = position > 0;
  return { command: isOpening === opensUpward(shade) ? 'up' : 'down' };
}

export function toShadeTimes(shade: TypedShade, { openSeconds, closeSeconds }: TravelTimes) {
  const closeMs = Math.round(closeSeconds * SECOND_MS);
  const measuredOpenMs = Math.round(openSeconds * SECOND_MS);
  // One more millisecond tells a measured 10 s from the default.
  const openMs = measuredOpenMs === DEFAULT_TRAVEL_MS ? measuredOpenMs + 1 : measuredOpenMs;
  return opensUpward(shade)
    ? { upTime: openMs, downTime: closeMs }
    : { upTime: closeMs, downTime: openMs };
}

function readTravelTimes(shade: Shade): TravelTimes | undefined {
  if (shade.upTime === DEFAULT_TRAVEL_MS && shade.downTime === DEFAULT_TRAVEL_MS) return undefined;
  const timesMs = opensUpward(shade)
    ? [shade.upTime, shade.downTime]
    : [shade.downTime, shade.upTime];
  const [openSeconds, closeSeconds] = timesMs.map((timeMs) =>
    Number((timeMs / SECOND_MS).toFixed(2)),
  );
  return travelTimesSchema.safeParse({ openSeconds, closeSeconds }).data;
}

function readState(shade: Shade): DeviceState {
  const position = percentSchema.safeParse(convertPosition(shade, Math.round(shade.position))).data;
  const state = { position: position ?? null, estimated: true };
  if (shade.direction === 0) return state;
  const isGoingUp = shade.direction < 0;
  return { ...state, motion: isGoingUp === opensUpward(shade) ? 'opening' : 'closing' };
}

/** The radio address is what the motor knows, and survives a restore onto another board. */
export function toDeviceAddress({ remoteAddress }: Pick<Shade, 'remoteAddress'>): DeviceAddress {
  return { protocol: 'rts', address: String(remoteAddress) };
}

/** Returns nothing for a shade that is not a paired cover. */
export function mapShade(shade: Shade): DriverDevice | undefined {
  const defaultCoverType = COVER_TYPES_BY_SHADE_TYPE.get(shade.shadeType);
  if (!defaultCoverType || shade.name === UNCONFIRMED_SHADE_NAME) return undefined;
  const travelTimes = readTravelTimes(shade);
  return {
    ...toDeviceAddress(shade),
    kind: 'cover',
    name: shade.name,
    state: readState(shade),
    reachable: true,
    traits: { defaultCoverType, positionable: travelTimes !== undefined, travelTimes },
  };
}

export function mapShades(shades: Shade[]): DriverDevice[] {
  return shades.flatMap((shade) => mapShade(shade) ?? []);
}
