import { defineLocale } from '../../locales/define-locale.ts';

export const carbon = defineLocale({
  en: {
    title: 'Grid carbon',
    typical: 'Grid carbon, typical for this hour',
    levels: {
      low: 'Low',
      medium: 'Medium',
      high: 'High',
    },
  },
  fr: {
    title: 'Carbone du réseau',
    typical: 'Carbone du réseau, typique à cette heure',
    levels: {
      low: 'Faible',
      medium: 'Moyen',
      high: 'Élevé',
    },
  },
});
