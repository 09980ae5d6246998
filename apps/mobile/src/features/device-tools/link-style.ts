import type { NetworkNode } from '@home-energy/core/model/gateway';
import type { ColorName } from '../../ui/index.ts';
import { rateLinkQuality, type LinkRating } from '../devices/parts/link-quality.ts';

interface LinkStyle {
  color: ColorName;
  /** Tells the ratings apart without colour. */
  dashArray?: string;
}

export const LINK_STYLES: Record<LinkRating, LinkStyle> = {
  good: { color: 'success' },
  fair: { color: 'warning', dashArray: '6 3' },
  weak: { color: 'danger', dashArray: '2 3' },
};

export function getLinkStyle({ linkQuality }: NetworkNode): LinkStyle {
  return linkQuality === null ? { color: 'outline' } : LINK_STYLES[rateLinkQuality(linkQuality)];
}

export function needsAttention({ responded, linkQuality }: NetworkNode): boolean {
  return !responded || (linkQuality !== null && rateLinkQuality(linkQuality) === 'weak');
}
