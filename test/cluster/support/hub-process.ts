import { spawn, type ChildProcess } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { QUARTER_HOUR_MS, SECOND_MS } from '@home-energy/core/durations';
import { createMeasurementStore } from '@home-energy/hub/metering/measurement-store';
import { pino } from 'pino';
import { buildDimmers } from '../../../bench/support/acking-hub.ts';
import { stopProcess } from '../../../bench/support/processes.ts';
import { ROOT_DIRECTORY } from '../../../scripts/bundle.ts';
import { buildHubDevice } from '../../support/scripted-hub.ts';

export const HUB_BUNDLE_DIRECTORY = join(ROOT_DIRECTORY, '.cache/cluster');

const METERS = Array.from({ length: 11 }, (_value, index) =>
  buildHubDevice({
    name: `Meter ${index}`,
    kind: 'meter',
    traits: { metering: true, defaultMeterRole: 'appliance' },
  }),
);
/** With these meters a day fills over half a batch, so the hub sends one day at a time. */
const QUARTER_HOURS_PER_DAY = 96;
const BACKLOG_DAY_COUNT = 40;
const EPOCH_AFTER_FIRST_CLAIM = 1;

/** Adds past readings to a stopped hub's own store, since live ones come only each quarter-hour. */
function createBacklog(stateDirectory: string) {
  const totals = { measurementCount: 0, energyWh: 0 };
  let nextStartMs = Date.parse('2010-01-01T00:00:00Z');
  const countUnconfirmedDays = () => readdirSync(join(stateDirectory, 'measurements')).length;

  function buildQuarterHour() {
    const span = { startMs: nextStartMs, endMs: nextStartMs + QUARTER_HOUR_MS };
    nextStartMs = span.endMs;
    return METERS.map(({ protocol, address }) => {
      const inWh = 1 + (totals.measurementCount % 97);
      totals.measurementCount += 1;
      totals.energyWh += inWh;
      return { protocol, address, ...span, inWh, outWh: null };
    });
  }

  function refill() {
    const store = createMeasurementStore(stateDirectory, pino());
    store.loadMeters();
    if (store.getEpoch() === undefined) store.startEpoch(EPOCH_AFTER_FIRST_CLAIM);
    while (countUnconfirmedDays() < BACKLOG_DAY_COUNT) {
      store.commitMeasurements(
        [],
        Array.from({ length: QUARTER_HOURS_PER_DAY }, buildQuarterHour).flat(),
      );
    }
  }

  return { totals, countUnconfirmedDays, refill };
}

/** The hub program with dimmers and meters. Its state survives each `kill`. */
export function createHubProcess(login: { serverUrl: string; serial: string; secret: string }) {
  const stateDirectory = mkdtempSync(join(tmpdir(), 'home-energy-hub-'));
  const movementsPath = join(stateDirectory, 'movements.jsonl');
  const backlog = createBacklog(stateDirectory);
  const devices = [...buildDimmers(4), ...METERS];
  const children: ChildProcess[] = [];

  function spawnHub(confirmationDelayMs: number) {
    const options = { ...login, stateDirectory, movementsPath, devices, confirmationDelayMs };
    const hubArguments = [join(HUB_BUNDLE_DIRECTORY, 'hub.mjs'), JSON.stringify(options)];
    children.push(spawn(process.execPath, hubArguments, { stdio: 'inherit' }));
  }

  const kill = () => stopProcess(children.at(-1), 'SIGKILL');

  return {
    backlog,
    kill,
    /** Uploads a day of readings each second, so that faults find some in flight. */
    startWithBacklog() {
      backlog.refill();
      spawnHub(SECOND_MS);
    },
    startAtFullSpeed: () => spawnHub(0),
    /** A killed process has no exit code. */
    countCrashes: () => children.filter(({ exitCode }) => exitCode !== null).length,
    listMovements: () =>
      readFileSync(movementsPath, { encoding: 'utf8', flag: 'a+' })
        .split('\n')
        .filter(Boolean)
        .map((line) => JSON.parse(line)),
    async dispose() {
      await kill();
      rmSync(stateDirectory, { recursive: true });
    },
  };
}
