import { HOUR_MS } from '../../durations.ts';
import { getRequiredWh, getRunPowerW, getWindowLengthMs } from '../../model/flexible-load.ts';
import type { EnergyDay } from '../energy/readings.ts';
import type { SlotForecast } from '../planner/forecast.ts';
import { capEstimates, listLoadEnergiesWh } from '../planner/load-energy.ts';
import { isSwitchedByHub } from '../planner/plan-home.ts';
import { planLoads } from '../planner/plan-loads.ts';
import type { PlanRequest } from '../planner/types.ts';
import { getWeekday, toMinuteOfDay } from '../time.ts';
import {
  createBaselinePlacer,
  getClockHour,
  type PricedHome,
  type ScheduledLoad,
} from './baseline.ts';
import { isFullyMetered, moveLoad, type PlaceEnergy } from './move-load.ts';

/** Before a load was measured or scheduled, it is taken to have met its need at its earlier hours. */
function listLivedEnergiesWh(load: ScheduledLoad, day: EnergyDay, timezone: string): number[] {
  const { definition, firstDate, hourlyWhByDate } = load;
  if (day.date >= firstDate || hourlyWhByDate.has(day.date)) {
    return listLoadEnergiesWh(load, day, timezone);
  }
  if (!isSwitchedByHub(load) || !definition.window.days.includes(getWeekday(day.date))) return [];
  const placeAtBaseline = createBaselinePlacer(load, timezone);
  return capEstimates(day, placeAtBaseline(day, getRequiredWh(definition)) ?? []);
}

/** Places energy as the planner would if it knew the day. The window wraps around midnight. */
function createHindsightPlacer({ definition }: ScheduledLoad, home: PricedHome): PlaceEnergy {
  const { pricing, timezone } = home;
  const openingHour = Math.round(toMinuteOfDay(definition.window.start) / 60) % 24;

  return ({ date, readings }, requiredWh) => {
    const openingIndex = readings.findIndex((hour) => getClockHour(hour, timezone) >= openingHour);
    // From here on, time counts from the window's opening.
    const hours = [...readings.slice(openingIndex), ...readings.slice(0, openingIndex)];
    const meanPrices = hours.map((hour) => pricing.getMeanPrices(hour));
    const request: PlanRequest = {
      nowMs: 0,
      netting: pricing.getTariff(date).netting,
      history: { startMs: 0, baseWh: [], producedWh: [] },
      prices: {
        startMs: 0,
        slotMs: HOUR_MS,
        importPrices: meanPrices.map(({ importPrice }) => importPrice),
        exportPrices: meanPrices.map(({ exportPrice }) => exportPrice),
      },
      needs: [
        {
          loadId: 'load',
          powerW: getRunPowerW(definition),
          peakPowerW: definition.powerW,
          interruptible: definition.mode === 'interruptible',
          window: { startMs: 0, endMs: getWindowLengthMs(definition.window) },
          requiredWh,
          deliveredWh: 0,
          minOnMs: 0,
        },
      ],
    };
    function readSlot(startMs: number): SlotForecast {
      const { importedWh = 0, exportedWh = 0 } = hours[startMs / HOUR_MS] ?? {};
      const netScenariosW = [importedWh - exportedWh];
      return { expectedBaseW: importedWh, expectedProducedW: exportedWh, netScenariosW };
    }

    const [schedule] = planLoads(request, readSlot).schedules;
    const placedWh = schedule?.entries.map(({ energyWh }) => energyWh) ?? [];
    const fitsInDay = schedule?.shortfallWh === 0 && placedWh.length === hours.length;
    return fitsInDay ? readings.map((hour) => placedWh[hours.indexOf(hour)] ?? 0) : undefined;
  };
}

/** The day with each load at its cheapest hours under `home.pricing`. */
export function rescheduleDay(
  livedDay: EnergyDay,
  loads: readonly ScheduledLoad[],
  home: PricedHome,
): EnergyDay {
  if (!isFullyMetered(livedDay, home.timezone)) return livedDay;
  let day = livedDay;
  for (const load of loads) {
    const energiesWh = listLivedEnergiesWh(load, day, home.timezone);
    const { powerW } = load.definition;
    day = moveLoad(day, { energiesWh, powerW }, createHindsightPlacer(load, home));
  }
  return day;
}
