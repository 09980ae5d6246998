import { HOUR_MS, QUARTER_HOUR_MS } from '@home-energy/core/durations';
import { floorToMultiple } from '@home-energy/core/numbers';
import type { TimeRange } from '@home-energy/core/rules/time';
import { DateTime } from 'luxon';
import type { DevHome } from '../dev-home.ts';
import type { HistoryEntry } from '../fake-hub/fake-hub.ts';
import { getAmbientPower, listAppliancePowers } from './energy-profile.ts';
import { DEMO_HOME } from './layout.ts';

const HISTORY_MONTH_COUNT = 14;
const GRID_METER_NAME = 'Grid meter';

/** The grid meter's power is negative on export. */
function listMeterPowers(instantMs: number) {
  const { solarW, baseLoadW } = getAmbientPower(instantMs);
  const appliances = listAppliancePowers(instantMs);
  const loadW = appliances.reduce((sumW, { powerW }) => sumW + powerW, baseLoadW);
  return [
    { deviceName: GRID_METER_NAME, powerW: loadW - solarW },
    { deviceName: 'Solar roof', powerW: solarW },
    ...appliances,
  ];
}

/** One entry per meter, from the power in the middle of each quarter-hour of `range`. */
function measureRange(range: TimeRange): HistoryEntry[] {
  const entriesByName = new Map<string, HistoryEntry>();
  for (let startMs = range.startMs; startMs < range.endMs; startMs += QUARTER_HOUR_MS) {
    for (const { deviceName, powerW } of listMeterPowers(startMs + QUARTER_HOUR_MS / 2)) {
      const entry = entriesByName.get(deviceName) ?? { deviceName, ...range, inWh: 0 };
      const energyWh = Math.round((powerW * QUARTER_HOUR_MS) / HOUR_MS);
      entry.inWh += Math.max(0, energyWh);
      if (deviceName === GRID_METER_NAME) entry.outWh = (entry.outWh ?? 0) + Math.max(0, -energyWh);
      entriesByName.set(deviceName, entry);
    }
  }
  return [...entriesByName.values()];
}

/** Entries cover an hour each, which loads four times faster than quarter-hours. */
export function generateHistory(range: TimeRange): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let { startMs } = range;
  while (startMs < range.endMs) {
    const endMs = Math.min(range.endMs, floorToMultiple(startMs, HOUR_MS) + HOUR_MS);
    entries.push(...measureRange({ startMs, endMs }));
    startMs = endMs;
  }
  return entries;
}

/** Uploads the history since the hub's last measurement, or all of it on the first start. */
export async function fillHistoryGap({ app, store, installation, params }: DevHome): Promise<void> {
  const { clock, supervisor } = app.runtime;
  const key = `history-end:${params.homeId}`;
  const firstMonth = DateTime.fromMillis(clock.nowMs(), { zone: DEMO_HOME.timezone })
    .minus({ months: HISTORY_MONTH_COUNT })
    .startOf('month');
  const startMs = (await store.readValue<number>(key)) ?? firstMonth.toMillis();
  let endMs = floorToMultiple(clock.nowMs(), QUARTER_HOUR_MS);

  await installation.hub.uploadHistory(generateHistory({ startMs, endMs }));
  await store.writeValue(key, endMs);

  installation.hub.events.on('hubMessage', (message) => {
    if (message.type !== 'measurements') return;
    endMs = Math.max(endMs, ...message.measurements.map((measurement) => measurement.endMs));
    void supervisor.runInBackground('store the end of history', () => store.writeValue(key, endMs));
  });
}
