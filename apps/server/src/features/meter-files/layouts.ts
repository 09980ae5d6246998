import { DAY_MS, HOUR_MS, MINUTE_MS } from '@home-energy/core/durations';
import type { Quantity } from '@home-energy/core/model/meter-file';
import { EXPORT_LAYOUTS } from './export-layouts.ts';
import type { Layout } from './layout.ts';

const HALF_HOUR_MS = 30 * MINUTE_MS;

function listFluviusValues(unitColumn: string, registers: Record<string, Quantity>) {
  return Object.entries(registers).map(([register, quantity]) => ({
    column: 'Volume',
    quantity,
    unit: 'kWh' as const,
    where: [
      { column: 'Register', text: register },
      { column: unitColumn, text: 'kWh' },
    ],
  }));
}

function listEsbValues(direction: string, quantity: Quantity) {
  return (['kW', 'kWh'] as const).map((unit) => ({
    column: 'Read Value',
    quantity,
    unit,
    where: [{ column: 'Read Type', text: `Active ${direction} Interval (${unit})` }],
  }));
}

function createShellyLayout(channel: string): Layout {
  return {
    id: 'shelly-em',
    provider: 'Shelly',
    timestamp: { date: 'Date/time UTC' },
    anchor: 'start',
    isUtc: true,
    values: [
      { column: `Active energy Wh (${channel})`, quantity: 'imported', unit: 'Wh' },
      { column: `Returned energy Wh (${channel})`, quantity: 'exported', unit: 'Wh' },
    ],
    asksQuantity: true,
    keepsFirstDuplicate: true,
  };
}

/** The first layout whose columns are all in one row of a table reads that table. */
export const LAYOUTS: Layout[] = [
  ...EXPORT_LAYOUTS,
  {
    id: 'enedis-daily-index',
    provider: 'Enedis',
    timestamp: { date: 'Horodate' },
    anchor: 'midnight-counter',
    values: [{ column: 'EAS T', quantity: 'imported', unit: 'Wh' }],
    nextTableNames: ['Periode', 'Période', 'Identifiant PRM'],
    keepsFirstDuplicate: true,
  },
  {
    id: 'enedis-curve',
    provider: 'Enedis',
    // The table of daily peak power has the same header.
    requiredTitle: 'Courbe de charge',
    exportTitles: ['Production'],
    timestamp: { date: 'Horodate' },
    anchor: 'end',
    values: [{ column: 'Valeur', quantity: 'imported', unit: 'W' }],
    nextTableNames: ['Identifiant PRM'],
  },
  {
    id: 'enedis-curve-workbook',
    provider: 'Enedis',
    exportTitles: ['Production', 'Puissance moyenne injectée'],
    timestamp: { date: ['Début', 'Debut'] },
    anchor: 'start',
    end: { date: 'Fin' },
    dateFormat: 'dd/mm/yyyy',
    values: [{ column: 'Valeur (en kW)', quantity: 'imported', unit: 'kW' }],
  },
  {
    id: 'enedis-daily-workbook',
    provider: 'Enedis',
    exportTitles: ['Production', 'Export Production'],
    timestamp: { date: 'Date' },
    anchor: 'start',
    stepMs: DAY_MS,
    dateFormat: 'dd/mm/yyyy',
    values: [{ column: 'Valeur (en kWh)', quantity: 'imported', unit: 'kWh' }],
  },
  {
    id: 'edf-power',
    provider: 'EDF',
    hasDayBlocks: true,
    timestamp: {
      date: [
        'Date et heure de relève par le distributeur',
        'Date et heure de releve par le distributeur',
      ],
    },
    anchor: 'end',
    stepMs: HALF_HOUR_MS,
    dateFormat: 'dd/mm/yyyy',
    separator: ';',
    values: [{ column: 'Puissance atteinte (W)', quantity: 'imported', unit: 'W' }],
  },
  {
    id: 'edf-daily',
    provider: 'EDF',
    timestamp: { date: 'Date de consommation' },
    anchor: 'start',
    stepMs: DAY_MS,
    dateFormat: 'dd/mm/yyyy',
    separator: ';',
    values: [{ column: 'Consommation (kWh)', quantity: 'imported', unit: 'kWh' }],
  },
  {
    id: 'octopus',
    provider: 'Octopus Energy',
    timestamp: { date: 'Start' },
    anchor: 'start',
    end: { date: 'End' },
    values: [{ column: 'Consumption (kWh)', quantity: 'imported', unit: 'kWh' }],
    asksQuantity: true,
  },
  {
    id: 'home-assistant',
    provider: 'Home Assistant',
    isTransposed: true,
    // Once transposed, the sensor types form the header and `type` heads the times.
    timestamp: { date: 'type' },
    anchor: 'start',
    isUtc: true,
    canBeMonthly: true,
    values: [
      { column: 'grid_consumption', quantity: 'imported', unit: 'kWh', isOptional: true },
      { column: 'grid_return', quantity: 'exported', unit: 'kWh', isOptional: true },
      { column: 'solar_production', quantity: 'produced', unit: 'kWh', isOptional: true },
    ],
  },
  ...['1', '2'].map(createShellyLayout),
  ...['A', 'B', 'C'].map((phase) => ({ ...createShellyLayout(phase), id: 'shelly-3em', phase })),
  {
    id: 'homewizard-p1',
    provider: 'HomeWizard',
    timestamp: { date: 'time' },
    anchor: 'counter',
    values: [
      { column: 'Import T1 kWh', quantity: 'imported', unit: 'kWh' },
      { column: 'Import T2 kWh', quantity: 'imported', unit: 'kWh' },
      { column: 'Export T1 kWh', quantity: 'exported', unit: 'kWh' },
      { column: 'Export T2 kWh', quantity: 'exported', unit: 'kWh' },
    ],
  },
  {
    id: 'homewizard-kwh-meter',
    provider: 'HomeWizard',
    timestamp: { date: 'time' },
    anchor: 'counter',
    values: [
      { column: 'Import kWh', quantity: 'imported', unit: 'kWh' },
      { column: 'Export kWh', quantity: 'exported', unit: 'kWh' },
    ],
    asksQuantity: true,
  },
  {
    id: 'fluvius',
    provider: 'Fluvius',
    timestamp: { date: 'Van (datum)', time: 'Van (tijdstip)' },
    anchor: 'start',
    end: { date: 'Tot (datum)', time: 'Tot (tijdstip)' },
    dateFormat: 'dd-mm-yyyy',
    separator: ';',
    values: listFluviusValues('Eenheid', {
      'Afname Dag': 'imported',
      'Afname Nacht': 'imported',
      'Injectie Dag': 'exported',
      'Injectie Nacht': 'exported',
    }),
  },
  {
    id: 'fluvius-english',
    provider: 'Fluvius',
    timestamp: { date: 'From (date)', time: 'From (time)' },
    anchor: 'start',
    end: { date: 'Until (date)', time: 'Until (time)' },
    dateFormat: 'dd/mm/yyyy',
    separator: ';',
    values: listFluviusValues('Unit', {
      'Offtake Day': 'imported',
      'Offtake Night': 'imported',
      'Injection Day': 'exported',
      'Injection Night': 'exported',
    }),
  },
  {
    id: 'e-distribucion',
    provider: 'e-distribución',
    timestamp: { date: 'Fecha', time: 'Hora' },
    anchor: 'hour-number',
    stepMs: HOUR_MS,
    dateFormat: 'dd/mm/yyyy',
    separator: ';',
    values: [
      { column: 'AE_kWh', quantity: 'imported', unit: 'kWh' },
      { column: 'AS_kWh', quantity: 'exported', unit: 'kWh', isOptional: true },
    ],
  },
  {
    id: 'datadis',
    provider: 'Datadis',
    timestamp: { date: 'fecha', time: 'hora' },
    anchor: 'hour-ending',
    stepMs: HOUR_MS,
    values: [
      { column: 'consumo_kWh', quantity: 'imported', unit: 'kWh' },
      { column: 'energiaVertida_kWh', quantity: 'exported', unit: 'kWh', isOptional: true },
    ],
  },
  {
    id: 'esb-networks',
    provider: 'ESB Networks',
    timestamp: { date: 'Read Date and End Time' },
    anchor: 'end',
    stepMs: HALF_HOUR_MS,
    dateFormat: 'dd-mm-yyyy',
    separator: ',',
    values: [...listEsbValues('Import', 'imported'), ...listEsbValues('Export', 'exported')],
  },
  {
    id: 'pge',
    provider: 'PG&E',
    timestamp: { date: 'DATE', time: 'START TIME' },
    anchor: 'start',
    values: [
      { column: ['USAGE (kWh)', 'IMPORT (kWh)'], quantity: 'imported', unit: 'kWh', isNet: true },
      { column: 'EXPORT (kWh)', quantity: 'exported', unit: 'kWh', isOptional: true },
    ],
  },
  {
    id: 'pge-with-units',
    provider: 'PG&E',
    timestamp: { date: 'DATE', time: 'START TIME' },
    anchor: 'start',
    values: [
      {
        column: 'USAGE',
        quantity: 'imported',
        unit: 'kWh',
        isNet: true,
        where: [{ column: 'UNITS', text: 'kWh' }],
      },
    ],
  },
  {
    id: 'enphase',
    provider: 'Enphase',
    timestamp: { date: 'Date/Time' },
    anchor: 'start',
    dateFormat: 'mm/dd/yyyy',
    separator: ',',
    values: [
      { column: 'Energy Produced (Wh)', quantity: 'produced', unit: 'Wh' },
      { column: 'Imported from Grid (Wh)', quantity: 'imported', unit: 'Wh', isOptional: true },
      { column: 'Exported to Grid (Wh)', quantity: 'exported', unit: 'Wh', isOptional: true },
    ],
  },
];
