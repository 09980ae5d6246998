import type { TFunction } from 'i18next';

export type LinkRating = 'weak' | 'fair' | 'good';

/** Radios compute the 0–255 figure differently, so the bands are only a guide. */
export function rateLinkQuality(linkQuality: number): LinkRating {
  if (linkQuality < 50) return 'weak';
  return linkQuality < 100 ? 'fair' : 'good';
}

/** "Good · 180/255" */
export function describeLinkQuality(linkQuality: number, t: TFunction): string {
  return `${t(`devices.linkRatings.${rateLinkQuality(linkQuality)}`)} · ${linkQuality}/255`;
}
