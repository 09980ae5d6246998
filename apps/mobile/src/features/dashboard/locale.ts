import { defineLocale } from '../../locales/define-locale.ts';

export const dashboard = defineLocale({
  en: {
    title: 'Dashboard',
    switchHome: 'Switch home',
    hubOfflineSince: 'Offline since {{time}}. Check its power and its internet connection.',
    firstSteps: {
      title: 'First steps',
      hide: 'Hide',
      done: 'Done',
      steps: {
        devices: 'Pair your devices',
        rooms: 'Put them in rooms',
        rules: 'Automate a daily task',
        tariff: 'Enter your electricity price',
        people: 'Invite your household',
      },
    },
    power: {
      title: 'Live power',
      waiting: 'Waiting for the first reading',
      noMeter: 'Add a meter, or a plug that measures, to see what your home uses.',
      unavailable: 'No live reading while offline',
      measured: 'Measured {{age}}',
      deviceSum: 'The sum of your metered devices, as the home has no meter of its own.',
      summary:
        '{{gridImport}} from the grid, {{solarUsed}} of solar used, {{gridExport}} to the grid',
      surplus: 'All from solar, with {{power}} to spare',
      solarShare: '{{percent}} from solar',
      solar: 'Solar',
      grid: 'Grid',
      home: 'Home',
      export: 'Export',
      production: 'Solar produced',
      solarUsed: 'Solar used',
      gridImport: 'From the grid',
      gridExport: 'To the grid',
    },
  },
  fr: {
    title: 'Accueil',
    switchHome: 'Changer de logement',
    hubOfflineSince:
      'Hors ligne depuis le {{time}}. Vérifiez son alimentation et sa connexion à Internet.',
    firstSteps: {
      title: 'Premiers pas',
      hide: 'Masquer',
      done: 'Fait',
      steps: {
        devices: 'Associer vos appareils',
        rooms: 'Les ranger par pièce',
        rules: 'Automatiser un geste',
        tariff: 'Indiquer votre tarif',
        people: 'Inviter votre foyer',
      },
    },
    power: {
      title: 'Puissance en direct',
      waiting: 'En attente du premier relevé',
      noMeter: 'Ajoutez un compteur, ou une prise qui mesure, pour voir ce que vous consommez.',
      unavailable: 'Pas de mesure en direct hors ligne',
      measured: 'Mesurée {{age}}',
      deviceSum: 'Somme de vos appareils mesurés, car le logement n’a pas de compteur général.',
      summary:
        '{{gridImport}} tirés du réseau, {{solarUsed}} de solaire consommé, {{gridExport}} injectés',
      surplus: 'Tout en solaire, avec {{power}} de surplus',
      solarShare: '{{percent}} de solaire',
      solar: 'Solaire',
      grid: 'Réseau',
      home: 'Logement',
      export: 'Injection',
      production: 'Solaire produit',
      solarUsed: 'Solaire consommé',
      gridImport: 'Tiré du réseau',
      gridExport: 'Injecté sur le réseau',
    },
  },
});
