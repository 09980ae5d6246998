import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
  parseFile,
  readReport,
  readSample,
  readWhByStart,
  toBytes,
} from '../../../../../test/support/meter-files.ts';

function buildEnedisCurve(rows: string[], direction = 'Consommation') {
  return [
    'Identifiant PRM;Type de donnees;Grandeur metier',
    `42;Courbe de charge;${direction}`,
    'Horodate;Valeur',
    ...rows.map((row) => `2025-01-14T${row.replace(';', ':00Z;')}`),
  ];
}

function buildShellyFile(channel: string, rows: string[]) {
  return [
    `Date/time UTC,Active energy Wh (${channel}),Returned energy Wh (${channel})`,
    ...rows.map((row) => `2025-05-06 ${row}`),
  ];
}

function buildCounterFile(rows: string[]) {
  return ['time,Import kWh,Export kWh', ...rows.map((row) => `2025-01-14 ${row},0`)];
}

describe('mean power', () => {
  it('follows a step that changes inside the file', async () => {
    const lines = buildEnedisCurve([
      '01:00;600',
      '02:00;600',
      '02:30;600',
      '03:00;1200',
      '03:10;600',
    ]);

    expect(await readWhByStart(lines)).toEqual({
      '01-14 00': 600,
      '01-14 01': 600,
      '01-14 02': 900,
      '01-14 03': 100,
    });
  });

  it('is not stretched over missing rows', async () => {
    const lines = buildEnedisCurve(['00:30;600', '01:00;600', '09:30;600', '10:00;600']);

    expect(await readWhByStart(lines)).toEqual({ '01-14 00': 600, '01-14 09': 600 });
  });

  it('counts as exported in an Enedis production curve', async () => {
    const { series } = await parseFile(buildEnedisCurve(['12:30;600', '13:00;600'], 'Production'));

    expect(Object.keys(series)).toEqual(['exported']);
  });
});

describe('counters', () => {
  it('counts a rise across an outage in the total but in no hour', async () => {
    const lines = buildCounterFile([
      '01:00,10',
      '01:15,10.1',
      '02:00,',
      '05:00,14.1',
      '05:15,14.3',
    ]);

    expect((await readReport(lines)).importedWh).toBe(4300);
    expect(await readWhByStart(lines)).toMatchObject({ '01-14 00': 100, '01-14 04': 200 });
  });

  it('books nothing for a transient zero', async () => {
    const lines = buildCounterFile(['01:00,5500', '01:15,5500.1', '01:30,0', '01:45,5500.3']);

    expect((await readReport(lines)).importedWh).toBe(300);
  });

  it('snaps daily index readings to the nearest midnight', async () => {
    const lines = [
      'Horodate;EAS T',
      '2025-02-02T23:00:00+01:00;1000',
      '2025-02-04T01:00:00+01:00;9000',
    ];

    expect(await readWhByStart(lines)).toEqual({ '02-02 23': 8000 });
  });
});

describe('Home Assistant', () => {
  it('adds up the sensors of one type', async () => {
    const lines = [
      'entity_id,type,unit,2025-01-14T00:00:00.000Z,2025-01-14T01:00:00.000Z',
      'sensor.peak,grid_consumption,kWh,0.1,',
      'sensor.off_peak,grid_consumption,kWh,0.2,0.4',
    ];

    expect(await readWhByStart(lines)).toEqual({ '01-14 00': 300, '01-14 01': 400 });
  });

  it.each([
    { resolution: 'day', starts: '2025-10-24T22:00:00.000Z,2025-10-25T22:00:00.000Z', hours: 49 },
    {
      resolution: 'longer',
      starts: '2025-01-31T23:00:00.000Z,2025-02-28T23:00:00.000Z',
      hours: 1415,
    },
  ])(
    'takes the resolution "$resolution" from the columns',
    async ({ resolution, starts, hours }) => {
      const lines = [`entity_id,type,unit,${starts}`, 'sensor.grid,grid_consumption,kWh,10,20'];

      expect((await parseFile(lines)).resolution).toBe(resolution);
      expect(await readReport(lines)).toMatchObject({
        importedWh: 30_000,
        hours,
        firstHourWh: null,
      });
    },
  );
});

describe('Shelly', () => {
  it('keeps one row per timestamp, in any order, and rounds after summing', async () => {
    const lines = buildShellyFile('1', [
      '00:20,1.4,0',
      '00:00,1.4,0',
      '00:10,1.4,0',
      '00:00,1.4,0',
    ]);

    expect(await readWhByStart(lines)).toEqual({ '05-06 00': 4 });
  });

  it('reads a reversed clamp on solar panels as production', async () => {
    const lines = buildShellyFile('2', ['12:00,1,200', '12:10,0,300']);

    const { series } = await parseFile(lines, { quantity: 'produced' });

    expect(series).toEqual({ produced: [expect.objectContaining({ energyWh: 500 })] });
  });

  it('adds up the phases in an archive', async () => {
    const files = ['A', 'B', 'C'].map((phase) => [
      `${phase}.csv`,
      toBytes(buildShellyFile(phase, ['00:00,10,0', '00:10,20,0'])),
    ]);

    expect(await readWhByStart(zipSync(Object.fromEntries(files)))).toEqual({ '05-06 00': 90 });
  });

  it('sums by local hour in a zone offset by 30 minutes', async () => {
    const lines = buildShellyFile('1', ['00:20,1,0', '00:30,2,0', '00:40,4,0']);

    const { series } = await readReport(lines, { timezone: 'Asia/Kolkata' });

    expect(series['2025-05-06T00:30:00Z'].importedWh).toBe(6);
  });
});

it('reads negative PG&E usage as exported', async () => {
  const lines = ['DATE,START TIME,USAGE (kWh)', '2025-07-15,11:00,0.5', '2025-07-15,12:00,-1.5'];

  expect(await readReport(lines)).toMatchObject({ importedWh: 500, exportedWh: 1500 });
});

describe('archives', () => {
  it('uses daily totals only for the days without half hours', async () => {
    const archive = zipSync({
      'daily.csv': toBytes([
        'Date de consommation;Consommation (kWh)',
        '10/02/2025;22',
        '09/02/2025;5',
      ]),
      'power.csv': readSample('edf-power-30min.csv'),
    });

    expect((await readReport(archive)).importedWh).toBe(27_726 + 5000);
  });

  it('leaves out a gas file', async () => {
    const archive = zipSync({
      'gas.csv': toBytes(['DATE,START TIME,USAGE,UNITS', '2025-01-22,00:00,2.1,therms']),
      'electric.csv': readSample('pge-usage-15min.csv'),
    });

    expect((await readReport(archive)).importedWh).toBe(14_310);
  });
});
