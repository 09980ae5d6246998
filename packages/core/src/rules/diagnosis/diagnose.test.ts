import { describe, expect, it } from 'vitest';
import { createAnswersSchema, type Answers } from './answers.ts';
import { diagnoseHome } from './diagnose.ts';

const UNIMPROVED_HOME: Answers = {
  areaM2: 100,
  yearBuilt: 1960,
  heating: 'electric-heaters',
  fuelKwhPerYear: null,
  hasProgrammableThermostat: false,
  hotWater: 'electric-tank',
  insulation: [],
  glazing: 'single',
};

function diagnoseAnswers(answers: Partial<Answers>, kwhPerYear = 10_000) {
  const year = { consumedWh: kwhPerYear * 1000, coverageByMonth: Array(12).fill(1) };
  return diagnoseHome({ ...UNIMPROVED_HOME, ...answers }, year, 'north');
}

function listSavings(answers: Partial<Answers>) {
  return diagnoseAnswers(answers).recommendations.map(
    ({ work, savingPct }) => `${work} ${savingPct}`,
  );
}

describe('the class', () => {
  it.each([
    [7000, 'A'],
    [7004, 'B'],
    [11_000, 'B'],
    [18_000, 'C'],
    [25_000, 'D'],
    [33_000, 'E'],
    [42_000, 'F'],
    [42_001, 'G'],
  ])('of %i kWh over 100 m² is %s', (kwhPerYear, energyClass) => {
    expect(diagnoseAnswers({}, kwhPerYear).energyClass).toBe(energyClass);
  });

  it('for all energy adds the heating fuel', () => {
    expect(diagnoseAnswers({ heating: 'gas', fuelKwhPerYear: 17_000 }, 3000)).toMatchObject({
      energyClass: 'A',
      allEnergy: { kwhPerM2Year: 200, energyClass: 'D' },
    });
  });

  it('ignores a fuel figure where electricity heats the home', () => {
    expect(diagnoseAnswers({ fuelKwhPerYear: 17_000 }).allEnergy).toBeNull();
  });
});

describe('the works', () => {
  it('give likely savings with electric heaters, largest first', () => {
    expect(listSavings({})).toEqual([
      'heat-pump 25',
      'water-heater 8',
      'thermostat 5',
      'roof 5',
      'walls 4',
      'glazing 2',
      'floor 1',
    ]);
  });

  it('give likely savings with a heat pump', () => {
    expect(listSavings({ heating: 'heat-pump' })).toEqual([
      'water-heater 10',
      'thermostat 4',
      'roof 4',
      'walls 3',
      'glazing 1',
      'floor 1',
    ]);
  });

  it('save fuel, not electricity, by insulating a home heated by gas', () => {
    const { recommendations } = diagnoseAnswers({ heating: 'gas' });

    expect(recommendations[0]).toMatchObject({
      work: 'roof',
      savingPct: 12,
      savingBasis: 'heating-fuel',
      savingKwhPerYear: null,
    });
    expect(
      recommendations.filter(({ savingBasis }) => savingBasis === 'electricity'),
    ).toMatchObject([{ work: 'water-heater', savingPct: 17 }]);
  });

  it('leave out insulation that a recent home would barely gain from', () => {
    expect(listSavings({ yearBuilt: 2008, glazing: 'modern' })).toEqual([
      'heat-pump 25',
      'water-heater 8',
      'thermostat 5',
    ]);
  });

  it('leave out what the home already has', () => {
    const savings = listSavings({
      heating: 'heat-pump',
      hotWater: 'heat-pump',
      hasProgrammableThermostat: true,
      insulation: ['roof', 'floor'],
      glazing: 'modern',
    });

    expect(savings).toEqual(['walls 3']);
  });
});

it.each([
  [{ areaM2: 9.9 }, false],
  [{ areaM2: 10, yearBuilt: 1800 }, true],
  [{ areaM2: 2000, yearBuilt: 2027 }, true],
  [{ areaM2: 2001 }, false],
  [{ yearBuilt: 1799 }, false],
  [{ yearBuilt: 2028 }, false],
])('validates %o as %s in 2027', (answers, isValid) => {
  expect(createAnswersSchema(2027).safeParse({ ...UNIMPROVED_HOME, ...answers }).success).toBe(
    isValid,
  );
});
