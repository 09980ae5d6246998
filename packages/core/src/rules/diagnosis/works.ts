// `docs/diagnosis.md` gives the source of every figure in this file.
import {
  INSULATION_ITEMS,
  isHeatedByFuel,
  type Answers,
  type GlazingType,
  type HeatingType,
} from './answers.ts';

export const COST_BANDS = ['low', 'medium', 'high'] as const;
type CostBand = (typeof COST_BANDS)[number];

const COST_BANDS_BY_WORK = {
  thermostat: 'low',
  'water-heater': 'medium',
  roof: 'medium',
  floor: 'medium',
  walls: 'high',
  glazing: 'high',
  'heat-pump': 'high',
} satisfies Record<string, CostBand>;

export type Work = keyof typeof COST_BANDS_BY_WORK;
export const WORKS = Object.keys(COST_BANDS_BY_WORK) as Work[];

/** All the home's electricity, or the fuel that heats it. */
export const SAVING_BASES = ['electricity', 'heating-fuel'] as const;
type SavingBasis = (typeof SAVING_BASES)[number];

export interface Recommendation {
  work: Work;
  costBand: CostBand;
  /** The likely saving, as a whole percentage of `savingBasis`. Savings do not add up. */
  savingPct: number;
  savingBasis: SavingBasis;
  /** Null for a fuel whose yearly use was not given. */
  savingKwhPerYear: number | null;
}

interface Saving {
  work: Work;
  basis: SavingBasis;
  fraction: number;
}

/** Of the heat that an uninsulated house loses. */
const HEAT_LOSS_FRACTIONS = { roof: 0.275, walls: 0.225, floor: 0.085, glazing: 0.125 };

/** Heat transfer coefficients, in W/m²K. */
const UNINSULATED_U_VALUES = { roof: 2.5, walls: 2.5, floor: 2 };
const MODERN_U_VALUES = { roof: 0.14, walls: 0.23, floor: 0.23 };
const U_VALUES_BY_PERIOD = [
  { lastYear: 1974, ...UNINSULATED_U_VALUES },
  { lastYear: 1982, roof: 0.5, walls: 1, floor: 0.9 },
  { lastYear: 1988, roof: 0.3, walls: 0.8, floor: 0.8 },
  { lastYear: 2000, roof: 0.25, walls: 0.5, floor: 0.5 },
  { lastYear: 2005, roof: 0.23, walls: 0.4, floor: 0.3 },
  { lastYear: 2012, roof: 0.2, walls: 0.36, floor: 0.27 },
];
const GLAZING_U_VALUES: Record<GlazingType, number> = { single: 5.8, double: 2.7, modern: 1.1 };

/** How much of insulation's predicted saving shows on real meters. */
const ACHIEVED_FRACTIONS: Record<SavingBasis, number> = { electricity: 0.36, 'heating-fuel': 0.47 };

const HEAT_PUMP_SAVING_FRACTION = 0.5;
const WATER_HEATER_SAVING_FRACTION = 0.5;
const THERMOSTAT_SAVING_FRACTION = 0.1;

/** A typical home's yearly electricity by use. */
const HEATING_KWH_PER_M2: Partial<Record<HeatingType, number>> = {
  'electric-heaters': 46.4,
  'heat-pump': 31.5,
};
const HOT_WATER_KWH_PER_M2 = 15.8;
const OTHER_USES_KWH_PER_M2 = 31.6;

/** The fractions of heating that insulation saves in theory. */
function predictInsulationSavings({ yearBuilt, insulation, glazing }: Answers): [Work, number][] {
  const uValues =
    U_VALUES_BY_PERIOD.find(({ lastYear }) => yearBuilt <= lastYear) ?? MODERN_U_VALUES;
  const savings = INSULATION_ITEMS.filter((item) => !insulation.includes(item)).map(
    (item): [Work, number] => {
      const gain = (uValues[item] - MODERN_U_VALUES[item]) / UNINSULATED_U_VALUES[item];
      return [item, HEAT_LOSS_FRACTIONS[item] * gain];
    },
  );
  const glazingGain =
    (GLAZING_U_VALUES[glazing] - GLAZING_U_VALUES.modern) / GLAZING_U_VALUES.single;
  return [...savings, ['glazing', HEAT_LOSS_FRACTIONS.glazing * glazingGain]];
}

function listSavings(answers: Answers): Saving[] {
  const heatingKwhPerM2 = HEATING_KWH_PER_M2[answers.heating] ?? 0;
  const electricityKwhPerM2 = heatingKwhPerM2 + HOT_WATER_KWH_PER_M2 + OTHER_USES_KWH_PER_M2;
  const basis = isHeatedByFuel(answers.heating) ? 'heating-fuel' : 'electricity';
  const heatingShare = basis === 'heating-fuel' ? 1 : heatingKwhPerM2 / electricityKwhPerM2;
  const toHeatingSaving = (work: Work, fractionOfHeating: number): Saving => ({
    work,
    basis,
    fraction: fractionOfHeating * heatingShare,
  });

  const savings = predictInsulationSavings(answers).map(([work, fraction]) =>
    toHeatingSaving(work, fraction * ACHIEVED_FRACTIONS[basis]),
  );
  if (answers.heating === 'electric-heaters') {
    savings.push(toHeatingSaving('heat-pump', HEAT_PUMP_SAVING_FRACTION));
  }
  if (!answers.hasProgrammableThermostat) {
    savings.push(toHeatingSaving('thermostat', THERMOSTAT_SAVING_FRACTION));
  }
  if (answers.hotWater === 'electric-tank') {
    const fraction = (WATER_HEATER_SAVING_FRACTION * HOT_WATER_KWH_PER_M2) / electricityKwhPerM2;
    savings.push({ work: 'water-heater', basis: 'electricity', fraction });
  }
  return savings;
}

/** The works that would save at least 1%, most energy first. */
export function recommendWorks(answers: Answers, electricityKwhPerYear: number): Recommendation[] {
  const kwhPerYear = { electricity: electricityKwhPerYear, 'heating-fuel': answers.fuelKwhPerYear };
  // Heating uses far more energy than hot water, so savings of an unknown amount of fuel rank first.
  const getRankingKwh = ({ basis, fraction }: Saving) =>
    fraction * (kwhPerYear[basis] ?? Number.MAX_SAFE_INTEGER);

  return listSavings(answers)
    .sort((left, right) => getRankingKwh(right) - getRankingKwh(left))
    .map(({ work, basis, fraction }) => ({
      work,
      costBand: COST_BANDS_BY_WORK[work],
      savingPct: Math.round(fraction * 100),
      savingBasis: basis,
      savingKwhPerYear: kwhPerYear[basis] === null ? null : fraction * kwhPerYear[basis],
    }))
    .filter(({ savingPct }) => savingPct >= 1);
}
