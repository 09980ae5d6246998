import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { parseFile, readWhByStart } from '../../../../../test/support/meter-files.ts';

interface Reading {
  start: DateTime;
  end: DateTime;
  energyWh: number;
}

const toKwh = (energyWh: number) => String(energyWh / 1000).replace('.', ',');
const getHourNumber = (start: DateTime) => start.diff(start.startOf('day'), 'hours').hours + 1;

/** Each writer follows its provider's conventions, independently of the reader. */
const WRITERS = [
  {
    name: 'Enedis curve',
    timezone: 'Europe/Paris',
    stepMinutes: 30,
    header: 'Identifiant PRM;Type de donnees\n42;Courbe de charge\nHorodate;Valeur',
    formatRow: ({ end, energyWh }: Reading) => `${end.toISO()};${energyWh * 2}`,
  },
  {
    name: 'Enedis workbook curve',
    timezone: 'Europe/Paris',
    stepMinutes: 30,
    header: 'Début;Fin;Valeur (en kW)',
    formatRow: ({ start, end, energyWh }: Reading) =>
      [
        ...[start, end].map((time) => time.toFormat('dd/MM/yyyy HH:mm:ss')),
        toKwh(energyWh * 2),
      ].join(';'),
  },
  {
    name: 'EDF, with every row doubled',
    timezone: 'Europe/Paris',
    stepMinutes: 30,
    isNewestFirst: true,
    header: 'Date et heure de relève par le distributeur;Puissance atteinte (W);Nature',
    formatRow: ({ start, end, energyWh }: Reading) => {
      const row = `${end.toFormat('HH:mm:ss')};${energyWh * 2};Réelle`;
      const heading = end.day === start.day ? '' : `\n${start.toFormat('dd/MM/yyyy')};;\n`;
      return `${heading}${row}\n${row}`;
    },
  },
  {
    name: 'ESB Networks',
    timezone: 'Europe/Dublin',
    stepMinutes: 30,
    isNewestFirst: true,
    header: 'Read Value,Read Type,Read Date and End Time',
    formatRow: ({ end, energyWh }: Reading) =>
      `${energyWh / 500},Active Import Interval (kW),${end.toFormat('dd-MM-yyyy HH:mm')}`,
  },
  {
    name: 'Fluvius',
    timezone: 'Europe/Brussels',
    stepMinutes: 15,
    isInClockOrder: true,
    header: 'Van datum;Van tijdstip;Tot datum;Tot tijdstip;Register;Volume;Eenheid',
    formatRow: ({ start, end, energyWh }: Reading) =>
      [start, end].map((time) => time.toFormat('dd-MM-yyyy;HH:mm:ss;')).join('') +
      `Afname ${start.hour < 7 ? 'Nacht' : 'Dag'};${toKwh(energyWh)};kWh`,
  },
  {
    name: 'e-distribución',
    timezone: 'Atlantic/Canary',
    stepMinutes: 60,
    header: 'CUPS;Fecha;Hora;AE_kWh;REAL/ESTIMADO',
    formatRow: ({ start, energyWh }: Reading) =>
      `ES42;${start.toFormat('dd/MM/yyyy')};${getHourNumber(start)};${toKwh(energyWh)};R`,
  },
  {
    name: 'Datadis',
    timezone: 'Europe/Madrid',
    stepMinutes: 60,
    header: 'fecha;hora;consumo_kWh',
    formatRow: ({ start, energyWh }: Reading) =>
      `${start.toFormat('yyyy/MM/dd')};${start.hour + 1}:00;${toKwh(energyWh)}`,
  },
  {
    name: 'Enphase',
    timezone: 'Europe/Amsterdam',
    stepMinutes: 60,
    header: 'Date/Time,Energy Produced (Wh),Imported from Grid (Wh)',
    formatRow: ({ start, energyWh }: Reading) =>
      `${start.toFormat('MM/dd/yyyy HH:mm')},0,${energyWh}`,
  },
];

const PERIODS = [
  { name: 'the spring change', startDate: '2024-03-30', dayCount: 3 },
  { name: 'the autumn change', startDate: '2024-10-26', dayCount: 3 },
  { name: 'one day whose number could be a month', startDate: '2024-03-05', dayCount: 1 },
  { name: 'days whose numbers could be months', startDate: '2024-11-02', dayCount: 4 },
  { name: 'a new year', startDate: '2023-12-31', dayCount: 2 },
];

describe.each(WRITERS)('$name', (writer) => {
  it.each(PERIODS)('gives every hour of $name', async ({ startDate, dayCount }) => {
    const firstStart = DateTime.fromISO(startDate, { zone: writer.timezone });
    const hourCount = firstStart.plus({ days: dayCount }).diff(firstStart, 'hours').hours;
    const rowsPerHour = 60 / writer.stepMinutes;
    const readings = Array.from({ length: hourCount * rowsPerHour }, (_, index) => ({
      start: firstStart.plus({ minutes: index * writer.stepMinutes }),
      end: firstStart.plus({ minutes: (index + 1) * writer.stepMinutes }),
      energyWh: 100 + Math.floor(index / rowsPerHour),
    }));
    const formatClock = ({ start }: Reading) => start.toFormat('yyyyMMddHHmm');
    if (writer.isInClockOrder)
      readings.sort((a, b) => formatClock(a).localeCompare(formatClock(b)));
    if (writer.isNewestFirst) readings.reverse();

    const { series } = await parseFile([writer.header, ...readings.map(writer.formatRow)], {
      timezone: writer.timezone,
    });

    expect(series.imported).toEqual(
      Array.from({ length: hourCount }, (_, hours) => ({
        startMs: firstStart.plus({ hours }).toMillis(),
        endMs: firstStart.plus({ hours: hours + 1 }).toMillis(),
        energyWh: (100 + hours) * rowsPerHour,
      })),
    );
  });
});

it('reads the 02:00 that PG&E writes in spring as 03:00', async () => {
  const lines = [
    'TYPE,DATE,START TIME,END TIME,USAGE,UNITS,COST,NOTES',
    'Electric usage,2025-03-09,01:45,01:59,0.1,kWh',
    'Electric usage,2025-03-09,02:00,02:14,0.2,kWh',
    'Electric usage,2025-03-09,03:15,03:29,0.3,kWh',
  ];

  expect(await readWhByStart(lines, { timezone: 'America/Los_Angeles' })).toEqual({
    '03-09 09': 100,
    '03-09 10': 500,
  });
});

it('leaves a gap where PG&E writes the repeated autumn hour once', async () => {
  const lines = [
    'DATE,START TIME,USAGE (kWh)',
    '2024-11-03,00:00,0.1',
    '2024-11-03,01:00,0.2',
    '2024-11-03,02:00,0.3',
  ];

  expect(await readWhByStart(lines, { timezone: 'America/Los_Angeles' })).toEqual({
    '11-03 07': 100,
    '11-03 08': 200,
    '11-03 10': 300,
  });
});

it('follows a counter through the repeated autumn hour', async () => {
  const times = ['02:00', '02:30', '02:00', '02:30', '03:00'];
  const rows = times.map((time, index) => `2025-10-26 ${time},${index ** 2},0`);

  expect(await readWhByStart(['time,Import kWh,Export kWh', ...rows])).toEqual({
    '10-26 00': 4000,
    '10-26 01': 12_000,
  });
});
