import type { Device } from '@home-energy/core/api/devices';

/** What one tap does to a device in its current state, if anything. */
export function getQuickCommand({ kind, state }: Device) {
  if (kind === 'switch' || kind === 'dimmer') return state.on ? 'off' : 'on';
  if (kind !== 'cover') return undefined;
  if (state.motion) return 'stop';
  return state.position === 0 ? 'open' : 'close';
}
