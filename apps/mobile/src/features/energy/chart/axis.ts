const MAX_SECTION_COUNT = 6;
const ROUND_STEP_FACTORS = [1, 2, 5, 10, 20];

export interface Axis {
  stepValue: number;
  sectionsAbove: number;
  sectionsBelow: number;
}

/** An axis with round steps that reaches `highest` above zero and `lowest` below it. */
export function computeAxis(highest: number, lowest: number, minStepValue: number): Axis {
  const roughStep = Math.max(minStepValue, (highest - lowest) / MAX_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const toAxis = (stepValue: number): Axis => ({
    stepValue,
    sectionsAbove: Math.max(1, Math.ceil(highest / stepValue)),
    sectionsBelow: Math.ceil(Math.abs(lowest) / stepValue),
  });
  const axes = ROUND_STEP_FACTORS.map((factor) => toAxis(factor * magnitude));
  const isWithinLimit = (axis: Axis) =>
    axis.sectionsAbove + axis.sectionsBelow <= MAX_SECTION_COUNT;
  return axes.find(isWithinLimit) ?? toAxis(roughStep);
}
