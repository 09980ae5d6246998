import { DAY_MS, HOUR_MS } from '../../durations.ts';
import { clampToRange, computeMean } from '../../numbers.ts';
import type { PlanRequest } from './types.ts';

export const FORECAST_HISTORY_DAYS = 14;

// The share of a deviation from the usual that remains an hour later. Cloud outlasts cooking.
const PRODUCTION_PERSISTENCE = 0.8;
const BASE_PERSISTENCE = 0.5;
/** In standard deviations. Bounds the effect of one unusual reading. */
const MAX_DEVIATION = 3;

export interface SlotForecast {
  expectedBaseW: number;
  expectedProducedW: number;
  /** Equally likely values of base consumption minus production. Never empty. */
  netScenariosW: number[];
}

/** Forecasts the slot that starts at `startMs`. */
export type Forecast = (startMs: number) => SlotForecast;

type ForecastInput = Pick<PlanRequest, 'nowMs' | 'history' | 'live'>;

interface Series {
  hourlyWh: readonly (number | null)[];
  liveW: number | undefined;
  persistence: number;
}

function computeStandardDeviation(samples: readonly (number | null)[]): number {
  const values = samples.filter((value) => value !== null);
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

/** Each recent day is one scenario, shifted by how far the live reading is from that day's. */
function createSeriesForecast(
  { nowMs, history }: ForecastInput,
  { hourlyWh, liveW, persistence }: Series,
): (instantMs: number) => number[] {
  function listDailySamplesW(leadMs: number): (number | null)[] {
    const hourIndex = Math.floor((nowMs + (leadMs % DAY_MS) - history.startMs) / HOUR_MS);
    const samplesW = [];
    for (let daysAgo = 1; daysAgo <= FORECAST_HISTORY_DAYS; daysAgo++) {
      samplesW.push(hourlyWh[hourIndex - daysAgo * 24] ?? null);
    }
    return samplesW;
  }

  const presentSamplesW = listDailySamplesW(0);
  const presentSpreadW = computeStandardDeviation(presentSamplesW);
  const deviations = presentSamplesW.map((sampleW) => {
    if (liveW === undefined || sampleW === null || presentSpreadW === 0) return 0;
    return clampToRange((liveW - sampleW) / presentSpreadW, -MAX_DEVIATION, MAX_DEVIATION);
  });

  return (instantMs) => {
    const leadMs = instantMs - nowMs;
    const samplesW = listDailySamplesW(leadMs);
    const shiftW = persistence ** (leadMs / HOUR_MS) * computeStandardDeviation(samplesW);
    return samplesW
      .map((sampleW, index) =>
        sampleW === null ? null : Math.max(0, sampleW + shiftW * (deviations[index] ?? 0)),
      )
      .filter((scenarioW) => scenarioW !== null);
  };
}

/** Valid from `input.nowMs` on. */
export function createForecast(input: ForecastInput): Forecast {
  const { nowMs, history, live } = input;
  const forecastBaseW = createSeriesForecast(input, {
    hourlyWh: history.baseWh,
    liveW: live?.baseW,
    persistence: BASE_PERSISTENCE,
  });
  const forecastProducedW = createSeriesForecast(input, {
    hourlyWh: history.producedWh,
    liveW: live?.producedW,
    persistence: PRODUCTION_PERSISTENCE,
  });

  return (startMs) => {
    if (live && startMs === nowMs) return combineScenarios([live.baseW], [live.producedW]);
    const baseW = forecastBaseW(startMs);
    const producedW = forecastProducedW(startMs);
    // Without history, consumption stays as it is and no production is counted on.
    return combineScenarios(
      baseW.length > 0 ? baseW : [live?.baseW ?? 0],
      producedW.length > 0 ? producedW : [0],
    );
  };
}

function combineScenarios(baseW: number[], producedW: number[]): SlotForecast {
  const expectedBaseW = computeMean(baseW);
  const expectedProducedW = computeMean(producedW);
  // The best case makes a slot that might have a surplus win over one at the same price that cannot.
  const netScenariosW = [Math.min(...baseW) - Math.max(...producedW)];
  for (let index = 0; index < Math.max(baseW.length, producedW.length); index++) {
    netScenariosW.push((baseW[index] ?? expectedBaseW) - (producedW[index] ?? expectedProducedW));
  }
  return { expectedBaseW, expectedProducedW, netScenariosW };
}
