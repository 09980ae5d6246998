import { clampToRange } from '@home-energy/core/numbers';

export const DIAL_SIZE = 248;
/** Leaves room for a knob that overhangs the ticks. */
export const DIAL_RADIUS = DIAL_SIZE / 2 - 8;
const CENTER = DIAL_SIZE / 2;
const SWEEP_RADIANS = 1.5 * Math.PI;

interface Point {
  x: number;
  y: number;
}

/** `fraction` runs clockwise, from 0 at the lower left to 1 at the lower right. */
export function toDialPoint(fraction: number, radius: number): Point {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

/** A drag past one end stays at `previousFraction`, instead of jumping to the other end. */
export function toDialFraction({ x, y }: Point, previousFraction: number): number {
  const fraction = clampToRange(Math.atan2(x - CENTER, CENTER - y) / SWEEP_RADIANS + 0.5, 0, 1);
  return Math.abs(fraction - previousFraction) > 0.5 ? previousFraction : fraction;
}
