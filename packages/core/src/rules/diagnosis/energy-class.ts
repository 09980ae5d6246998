export const ENERGY_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;
export type EnergyClass = (typeof ENERGY_CLASSES)[number];

/** Inclusive. */
export const MAX_KWH_PER_M2_YEAR: Record<EnergyClass, number> = {
  A: 70,
  B: 110,
  C: 180,
  D: 250,
  E: 330,
  F: 420,
  G: Infinity,
};

export interface Rating {
  /** Unrounded. */
  kwhPerM2Year: number;
  energyClass: EnergyClass;
}

export function computeRating(kwhPerYear: number, areaM2: number): Rating {
  const kwhPerM2Year = kwhPerYear / areaM2;
  const energyClass = ENERGY_CLASSES.find((name) => kwhPerM2Year <= MAX_KWH_PER_M2_YEAR[name]);
  return { kwhPerM2Year, energyClass: energyClass ?? 'G' };
}
