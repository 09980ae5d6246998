export type LinkRating = 'weak' | 'fair' | 'good';

/** Radios compute the 0–255 figure differently, so the bands are only a guide. */
export function rateLinkQuality(linkQuality: number): LinkRating {
  if (linkQuality < 50) return 'weak';
  return linkQuality < 100 ? 'fair' : 'good';
}
