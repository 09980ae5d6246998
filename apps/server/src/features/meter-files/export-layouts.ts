import { LANGUAGES, type Language } from '@home-energy/core/model/fields';
import { QUANTITIES, type Quantity } from '@home-energy/core/model/meter-file';
import type { Layout } from './layout.ts';

/** Users keep their exports, so a change of these terms must leave a layout for the old ones. */
export const EXPORT_TERMS: Record<
  Language,
  Record<Quantity | 'start' | 'end' | 'measured', string>
> = {
  en: {
    start: 'Start',
    end: 'End',
    imported: 'Imported',
    exported: 'Exported',
    produced: 'Produced',
    consumed: 'Consumed',
    measured: 'Measured',
  },
  fr: {
    start: 'Début',
    end: 'Fin',
    imported: 'Soutirage',
    exported: 'Injection',
    produced: 'Production',
    consumed: 'Consommation',
    measured: 'Mesures',
  },
};

export function getEnergyColumnName(quantity: Quantity, language: Language): string {
  return `${EXPORT_TERMS[language][quantity]} (Wh)`;
}

export function listExportColumnNames(language: Language): string[] {
  const { start, end, measured } = EXPORT_TERMS[language];
  return [
    start,
    end,
    ...QUANTITIES.map((quantity) => getEnergyColumnName(quantity, language)),
    measured,
  ];
}

/** Each row has all four figures. Its last cell names those that the others are derived from. */
function createExportLayout(language: Language): Layout {
  const terms = EXPORT_TERMS[language];
  return {
    id: 'home-energy-control',
    provider: 'Home Energy Control',
    timestamp: { date: terms.start },
    anchor: 'start',
    end: { date: terms.end },
    values: QUANTITIES.map((quantity) => ({
      column: getEnergyColumnName(quantity, language),
      quantity,
      unit: 'Wh',
      where: [{ column: terms.measured, text: terms[quantity], isPartial: true }],
    })),
  };
}

export const EXPORT_LAYOUTS = LANGUAGES.map(createExportLayout);
