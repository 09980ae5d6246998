import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createTariffVersion } from '@home-energy/core/api/tariffs';
import { HOUR_MS } from '@home-energy/core/durations';
import { createUniqueName } from '@home-energy/core/model/names';
import { toLocalDateTime } from '@home-energy/core/rules/time';
import { OFF_PEAK_TARIFF } from '../demo/seeds/tariff.ts';
import type { DevContext } from '../dev-context.ts';
import { ensureHome, runSeeds, type DevHome } from '../dev-home.ts';
import type { HistoryEntry } from '../fake-hub/fake-hub.ts';
import { startInstallation, type Installation } from '../installation.ts';
import type { DeviceSpec } from '../simulator/models.ts';
import { parseHouseholdFile, PRODUCTION_CIRCUIT, type HouseholdHour } from './household-file.ts';

const HOME_REGION = { timezone: 'Europe/Berlin', gridZone: 'DE' };
/** Consumption without a meter of its own, which the app shows as "Other". */
const UNMETERED_CIRCUIT = 'base';
const LOAD_METER: DeviceSpec = {
  name: 'House meter',
  model: 'clamp-meter',
  traits: { defaultMeterRole: 'load' },
};

export interface Household {
  name: string;
  hours: HouseholdHour[];
}

export async function readHousehold(file: string): Promise<Household> {
  try {
    return { name: path.parse(file).name, hours: await parseHouseholdFile(await readFile(file)) };
  } catch (error) {
    throw new Error(`Cannot load ${file}: ${(error as Error).message}`, { cause: error });
  }
}

function toDeviceSpec(circuit: string): DeviceSpec {
  if (circuit === PRODUCTION_CIRCUIT) return { name: 'Solar roof', model: 'solar-meter' };
  const words = circuit.replaceAll('_', ' ');
  return { name: words.charAt(0).toUpperCase() + words.slice(1), model: 'plug' };
}

function toHistoryEntries({ startMs, energyWhByCircuit }: HouseholdHour): HistoryEntry[] {
  const range = { startMs, endMs: startMs + HOUR_MS };
  const loadEntry = { ...range, deviceName: LOAD_METER.name, inWh: 0 };
  const entries = [loadEntry];
  for (const [circuit, inWh] of energyWhByCircuit) {
    if (circuit !== PRODUCTION_CIRCUIT) loadEntry.inWh += inWh;
    if (circuit !== UNMETERED_CIRCUIT) {
      entries.push({ ...range, deviceName: toDeviceSpec(circuit).name, inWh });
    }
  }
  return entries;
}

async function seedTariff({ app, call, params }: DevHome) {
  const validFrom = toLocalDateTime(app.runtime.clock.nowMs(), HOME_REGION.timezone).date;
  await call(createTariffVersion, { params, body: { validFrom, tariff: OFF_PEAK_TARIFF } });
}

/** Sends measured hours through the hub link, into a home of their own. */
export async function startHouseholdHome(
  context: DevContext,
  { name, hours }: Household,
): Promise<Installation> {
  const circuits = [...(hours[0]?.energyWhByCircuit.keys() ?? [])];
  const meters = circuits.filter((circuit) => circuit !== UNMETERED_CIRCUIT).map(toDeviceSpec);
  const installation = await startInstallation(context, `Household ${name}`, [
    LOAD_METER,
    ...meters,
  ]);
  const details = { ...HOME_REGION, name: createUniqueName(name, new Set()) };
  const home = await ensureHome(context, installation, details);
  await installation.hub.uploadHistory(hours.flatMap(toHistoryEntries));
  await runSeeds(home, { tariff: seedTariff });
  return installation;
}
