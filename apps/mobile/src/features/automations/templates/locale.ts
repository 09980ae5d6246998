import { defineLocale } from '../../../locales/define-locale.ts';

export const templates = defineLocale({
  en: {
    title: 'Start from a template',
    create: 'Create',
    sunset: {
      title: 'Shutters at sunset',
      summary: 'Keep the warmth in every evening.',
      covers: 'Shutters and blinds',
      hint: 'Link a door sensor to any shutter over a door, so that nobody is locked out.',
    },
    surplus: {
      title: 'Water heater on solar surplus',
      summary: 'Heat water with the power that you would export.',
      heater: 'Water heater',
      power: 'Its power',
      hint: 'Printed on its label, and often near 2,000 W.',
      startName: 'Solar water heating: start',
      stopName: 'Solar water heating: stop',
    },
    window: {
      title: 'Heating down while a window is open',
      summary: 'Air a room without heating the street.',
      contact: 'Window sensor',
      openName: 'Window open: heating down',
      closedName: 'Window closed: heating back',
    },
  },
  fr: {
    title: 'Partir d’un modèle',
    create: 'Créer',
    sunset: {
      title: 'Volets au coucher du soleil',
      summary: 'Gardez la chaleur chaque soir.',
      covers: 'Volets et stores',
      hint: 'Liez un capteur de porte à tout volet de porte-fenêtre, pour n’enfermer personne dehors.',
    },
    surplus: {
      title: 'Chauffe-eau sur le surplus solaire',
      summary: 'Chauffez l’eau avec ce que vous auriez injecté.',
      heater: 'Chauffe-eau',
      power: 'Sa puissance',
      hint: 'Indiquée sur son étiquette, souvent proche de 2 000 W.',
      startName: 'Eau chaude solaire : marche',
      stopName: 'Eau chaude solaire : arrêt',
    },
    window: {
      title: 'Chauffage réduit, fenêtre ouverte',
      summary: 'Aérez sans chauffer la rue.',
      contact: 'Capteur de fenêtre',
      openName: 'Fenêtre ouverte : chauffage réduit',
      closedName: 'Fenêtre fermée : chauffage rétabli',
    },
  },
});
