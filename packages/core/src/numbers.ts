export function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns 0 for an empty array. */
export function computeMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

/** The lowest value that at least the share `quantile` of `values` do not exceed, or 0 if empty. */
export function computeQuantile(values: readonly number[], quantile: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.ceil(quantile * values.length) - 1] ?? 0;
}

/** Returns `max` if `min` exceeds it. */
export function clampToRange(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function floorToMultiple(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

/** Rounds half away from zero, which not every engine's Intl does, and never returns -0. */
export function roundDecimal(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // A sum that should be 1.425 may be 1.4249999999999998, so floating-point error goes first.
  const scaledMagnitude = Number((Math.abs(value) * scale).toPrecision(13));
  return (Math.sign(value) * Math.round(scaledMagnitude)) / scale || 0;
}
