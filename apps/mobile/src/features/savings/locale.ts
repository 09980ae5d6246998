import { defineLocale } from '../../locales/define-locale.ts';

export const savings = defineLocale({
  en: {
    title: 'Savings',
    noTariff: 'Savings and the forecast bill need your prices.',
    scheduling: {
      gain: 'Scheduling saved you',
      loss: 'Scheduling cost you an extra',
      gainShare: '{{share}} off your bill',
      lossShare: '{{share}} on top of your bill',
      period_one: 'Over {{count}} fully measured day, {{date}}',
      period_other: 'Over {{count}} fully measured days since {{date}}',
      measuredBaseline:
        'Against the same energy at its hours from {{firstDate}} to {{lastDate}}, when it usually started at {{time}}.',
      statedBaseline: 'Against the same energy in one run from {{time}}, its earlier start time.',
      estimated: 'Estimated from its time switched on.',
      noLoads: 'Schedule an appliance, and see here what it saves.',
      pending: 'What it saves appears after the first full day measured by your home’s meter.',
    },
    forecast: {
      title: 'This month’s bill',
      total: 'Forecast',
      soFar: 'So far',
      method: 'If the rest of the month is like the last two weeks.',
      pending: 'The forecast needs three full days of readings and prices from the last two weeks.',
    },
    budget: {
      title: 'Budget alert',
      unset: 'Off',
      field: 'Monthly budget',
      hint: 'You get one notice in a month whose forecast is higher. Leave it empty for no alert.',
      exceeded: 'That is {{amount}} over your budget.',
    },
    alwaysOn: {
      title: 'Always on',
      power: 'Day and night',
      cost: 'Cost a year',
      method:
        'What your home drew in its quietest hours last week: the fridge, the router and everything on standby.',
      risen: 'It has risen from {{power}}. Has something been left on?',
      pending:
        'This needs three full days of hourly readings of the whole home from the last week.',
    },
    comparison: {
      title: 'Compare tariffs',
      editorTitle: 'Tariff to compare',
      name: 'Name',
      add: 'Add a tariff to compare',
      remove: 'Delete this tariff',
      current: 'Your tariff',
      livedTotal: '{{lived}}',
      bothTotals: '{{lived}} with your habits\n{{scheduled}} with scheduling',
      cheapest: {
        livedTotal: 'Cheapest with your habits: {{name}}',
        scheduledTotal: 'Cheapest with scheduling: {{name}}',
      },
      exclusions: {
        'missing-prices': 'Not ranked: some of its past prices are unknown.',
        'other-currency': 'Not ranked: it is in another currency.',
      },
      period_one: 'What your {{count}} day of readings in the last year would have cost.',
      period_other: 'What your {{count}} days of readings in the last year would have cost.',
      hindsight: 'The cost with scheduling is a best case, worked out with hindsight.',
      approximate: 'Many readings are daily totals, so prices that vary by the hour are averaged.',
      noReadings: 'Tariffs are compared on your own readings. Import them, or come back tomorrow.',
    },
  },
  fr: {
    title: 'Économies',
    noTariff: 'Les économies et la prévision de facture ont besoin de vos prix.',
    scheduling: {
      gain: 'La planification vous a fait économiser',
      loss: 'La planification vous a coûté en plus',
      gainShare: '{{share}} de moins sur votre facture',
      lossShare: '{{share}} de plus sur votre facture',
      period_one: 'Sur {{count}} jour entièrement mesuré, le {{date}}',
      period_other: 'Sur {{count}} jours entièrement mesurés depuis le {{date}}',
      measuredBaseline:
        'Par rapport à la même énergie à ses horaires du {{firstDate}} au {{lastDate}}, quand il démarrait vers {{time}}.',
      statedBaseline:
        'Par rapport à la même énergie d’une traite dès {{time}}, son ancien horaire.',
      estimated: 'Estimé d’après son temps de marche.',
      noLoads: 'Planifiez un appareil, et voyez ici ce qu’il fait économiser.',
      pending: 'Les économies s’affichent après un premier jour entier mesuré par votre compteur.',
    },
    forecast: {
      title: 'Facture du mois',
      total: 'Prévision',
      soFar: 'À ce jour',
      method: 'Si la fin du mois ressemble aux deux dernières semaines.',
      pending: 'Il faut trois jours entiers de relevés et de prix sur les deux dernières semaines.',
    },
    budget: {
      title: 'Alerte budget',
      unset: 'Désactivée',
      field: 'Budget mensuel',
      hint: 'Une alerte vous prévient, une fois par mois, si la prévision le dépasse. Laissez vide pour ne pas en recevoir.',
      exceeded: 'C’est {{amount}} de plus que votre budget.',
    },
    alwaysOn: {
      title: 'Consommation de fond',
      power: 'Jour et nuit',
      cost: 'Coût par an',
      method:
        'Ce que votre logement a consommé aux heures les plus calmes de la semaine, avec le réfrigérateur, le routeur et les veilles.',
      risen: 'Elle était de {{power}}. Un appareil est-il resté allumé ?',
      pending:
        'Il faut trois jours entiers de relevés horaires de tout le logement sur la dernière semaine.',
    },
    comparison: {
      title: 'Comparer des tarifs',
      editorTitle: 'Tarif à comparer',
      name: 'Nom',
      add: 'Ajouter un tarif à comparer',
      remove: 'Supprimer ce tarif',
      current: 'Votre tarif',
      livedTotal: '{{lived}}',
      bothTotals: '{{lived}} sans rien changer\n{{scheduled}} avec la planification',
      cheapest: {
        livedTotal: 'Le moins cher sans rien changer : {{name}}',
        scheduledTotal: 'Le moins cher avec la planification : {{name}}',
      },
      exclusions: {
        'missing-prices': 'Non classé, car certains de ses prix passés sont inconnus.',
        'other-currency': 'Non classé, car il est dans une autre devise.',
      },
      period_one: 'Ce qu’aurait coûté {{count}} jour de relevés de l’année écoulée.',
      period_other: 'Ce qu’auraient coûté vos {{count}} jours de relevés de l’année écoulée.',
      hindsight: 'Le coût avec la planification est le meilleur cas, calculé après coup.',
      approximate:
        'Beaucoup de relevés sont des totaux par jour, donc les prix qui varient selon l’heure sont moyennés.',
      noReadings: 'Les tarifs sont comparés sur vos relevés. Importez-les, ou revenez demain.',
    },
  },
});
