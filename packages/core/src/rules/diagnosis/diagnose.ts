import { isHeatedByFuel, type Answers } from './answers.ts';
import { computeRating, type Rating } from './energy-class.ts';
import type { Hemisphere } from './hemisphere.ts';
import { recommendWorks, type Recommendation } from './works.ts';
import { estimateYearlyKwh, type MeasuredYear } from './yearly-use.ts';

/** Its own rating counts electricity alone. */
export interface DiagnosisResult extends Rating {
  /** Electricity and heating fuel together. Null unless the fuel's yearly use was given. */
  allEnergy: Rating | null;
  recommendations: Recommendation[];
}

export function diagnoseHome(
  answers: Answers,
  year: MeasuredYear,
  hemisphere: Hemisphere,
): DiagnosisResult {
  const electricityKwh = estimateYearlyKwh(year, answers.heating, hemisphere);
  const fuelKwh = isHeatedByFuel(answers.heating) ? answers.fuelKwhPerYear : null;
  return {
    ...computeRating(electricityKwh, answers.areaM2),
    allEnergy: fuelKwh === null ? null : computeRating(electricityKwh + fuelKwh, answers.areaM2),
    recommendations: recommendWorks(answers, electricityKwh),
  };
}
