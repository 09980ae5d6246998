import { HOUR_MS } from '@home-energy/core/durations';
import { LANGUAGES } from '@home-energy/core/model/fields';
import { deriveDays } from '@home-energy/core/rules/energy/derive';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseFile } from '../../../../../test/support/meter-files.ts';
import { formatCsvHeader, formatCsvRows, type CsvFormat } from './export-csv.ts';
import type { Series } from './series.ts';
import { toMeasurements } from './to-measurements.ts';

const TIMEZONE = 'Europe/Paris';
/** Midnight before the autumn clock change. */
const START_MS = Date.parse('2025-10-25T22:00:00Z');
const HOUR_COUNT = 25;

function exportSeries(series: Series, format = { language: 'en', separator: ',' }): string {
  const meters = toMeasurements(series).map((meter) => ({
    ...meter,
    source: 'import',
    meterId: 'a',
  }));
  const rows = deriveDays(meters, TIMEZONE).map((day) => formatCsvRows(day, TIMEZONE, format));
  return formatCsvHeader(format) + rows.join('');
}

function toHours(whByHour: (number | null)[]) {
  return whByHour.flatMap((energyWh, index) =>
    energyWh === null
      ? []
      : { startMs: START_MS + index * HOUR_MS, endMs: START_MS + (index + 1) * HOUR_MS, energyWh },
  );
}

async function expectRoundTrip(series: Series, format?: CsvFormat) {
  const csv = exportSeries(series, format);
  const file = await parseFile([csv]);

  expect(exportSeries(file.series, format)).toBe(csv);
}

it('writes local times with their offset, and whole Wh', () => {
  const csv = exportSeries({ consumed: toHours([500]), produced: toHours([2500]) });

  expect(csv.split('\r\n')).toEqual([
    'Start,End,Imported (Wh),Exported (Wh),Produced (Wh),Consumed (Wh),Measured',
    '2025-10-26T00:00:00+02:00,2025-10-26T01:00:00+02:00,0,2000,2500,500,imported produced consumed',
    '',
  ]);
});

it('writes French labels after a byte order mark', () => {
  const csv = exportSeries({ imported: toHours([500]) }, { language: 'fr', separator: ';' });

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFDébut;Fin;Soutirage (Wh);Injection (Wh);Production (Wh);Consommation (Wh);Mesures',
    '2025-10-26T00:00:00+02:00;2025-10-26T01:00:00+02:00;500;0;0;500;soutirage',
    '',
  ]);
});

it('imports a file that 0.1.0 exported', async () => {
  const { series } = await parseFile([
    'Start;End;Imported (Wh);Exported (Wh);Produced (Wh);Consumed (Wh);Measured',
    '2025-10-26T00:00:00+02:00;2025-10-26T01:00:00+02:00;0;2000;2500;500;imported exported produced',
  ]);

  expect(series).toEqual({
    imported: toHours([0]),
    exported: toHours([2000]),
    produced: toHours([2500]),
  });
});

it('imports any hours of any meters back unchanged', async () => {
  const energyWh = fc.oneof(fc.constant(null), fc.constant(0), fc.nat(5000));
  const hours = fc.array(energyWh, { maxLength: HOUR_COUNT }).map(toHours);
  const series = fc
    .record({ imported: hours, exported: hours, produced: hours, consumed: hours })
    .filter((each) => Object.values(each).flat().length > 0);
  const format = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    separator: fc.constantFrom(',', ';'),
  });

  await fc.assert(fc.asyncProperty(series, format, expectRoundTrip));
});

const toDay = (energyWh: number) => [
  { startMs: START_MS, endMs: START_MS + HOUR_COUNT * HOUR_MS, energyWh },
];
const HOURS = toHours(Array.from({ length: HOUR_COUNT }, (_, index) => index * 10));

it.each([
  { name: 'daily import', series: { imported: toDay(9000) } },
  {
    name: 'daily grid and solar',
    series: { imported: toDay(9000), exported: toDay(400), produced: toDay(700) },
  },
  {
    name: 'hourly grid with daily solar',
    series: { imported: HOURS, exported: HOURS, produced: toDay(7000) },
  },
  { name: 'hourly load with daily solar', series: { consumed: HOURS, produced: toDay(700) } },
  { name: 'hourly import with daily export', series: { imported: HOURS, exported: toDay(700) } },
])('imports $name back unchanged', ({ series }) => expectRoundTrip(series));
