import { expect, it } from 'vitest';
import { buildHistory, START_MS, toHourMs } from '../../../../../test/support/planner-fixtures.ts';
import { createForecast } from './forecast.ts';

const history = buildHistory({ baseWh: [300, 400], producedWh: [1000, 2000] });

it('expects what recent days had at the same hour', () => {
  const forecastSlot = createForecast({ nowMs: START_MS, history });
  expect(forecastSlot(toHourMs(1))).toMatchObject({ expectedBaseW: 400, expectedProducedW: 2000 });
});

it('does not read a gap as zero', () => {
  const producedWh = history.producedWh.map((energyWh, index) => (index < 200 ? null : energyWh));
  const forecastSlot = createForecast({ nowMs: START_MS, history: { ...history, producedWh } });
  expect(forecastSlot(toHourMs(1)).expectedProducedW).toBe(2000);
});

it('expects less sun in the next hour when the live reading is low', () => {
  const producedWh = history.producedWh.map((energyWh, index) => (index < 7 * 24 ? 0 : energyWh));
  const input = { nowMs: START_MS, history: { ...history, producedWh } };
  const usual = createForecast(input)(toHourMs(1));
  const overcast = createForecast({ ...input, live: { baseW: 300, producedW: 0 } })(toHourMs(1));
  expect(overcast.expectedProducedW).toBeLessThan(usual.expectedProducedW / 2);
});

it('ignores history entries from nowMs on', () => {
  const producedWh = [...history.producedWh, ...new Array(48).fill(9000)];
  const forecastSlot = createForecast({ nowMs: START_MS, history: { ...history, producedWh } });
  expect(forecastSlot(toHourMs(25)).expectedProducedW).toBe(2000);
});
