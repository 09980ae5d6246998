import { defineLocale } from '../../locales/define-locale.ts';

export const diagnosis = defineLocale({
  en: {
    title: 'Diagnosis',
    emptyTitle: 'How efficient is your home?',
    emptyMessage:
      'Answer a few questions to get a class from A to G, and the works that would save you the most.',
    start: 'Start the diagnosis',
    runAgain: 'Update the diagnosis',
    noReadings: 'Not enough readings yet',
    className: 'Class {{energyClass}}',
    scaleLabel: 'On a scale from A, the best, to G, your home is {{energyClass}}',
    yourHome: 'Your home',
    unit: 'kWh/m² a year',
    provisional: 'Provisional',
    electricity: 'Electricity',
    electricityOnly: 'Electricity only',
    allEnergy: 'All energy',
    fullYear: 'From 12 months of readings, {{first}} to {{last}}.',
    partYear_one:
      'Estimated from 1 month of readings ({{first}} to {{last}}), allowing for the seasons.',
    partYear_other:
      'Estimated from {{count}} months of readings ({{first}} to {{last}}), allowing for the seasons.',
    partMonth: 'A rough estimate, from less than a month of readings ({{first}} to {{last}}).',
    notOfficial: 'This is not an official energy certificate.',
    fuelMissing:
      'This class leaves out your heating, so it flatters your home. Update the diagnosis with your yearly fuel use to rate all its energy.',
    lowerBound:
      'Some of your use was not measured, such as solar power used at home or appliances without a meter. The real figure may be higher.',
    earlierResults: 'Earlier results',
    works: {
      title: 'Recommended works',
      footer:
        'Likely savings for a house like yours, largest first. They overlap, so they cannot be added up. Before grants, a low cost is under €1,000 and a high one over €7,500.',
      names: {
        thermostat: 'Fit a programmable thermostat',
        'water-heater': 'Fit a heat-pump water heater',
        roof: 'Insulate the roof',
        floor: 'Insulate the ground floor',
        walls: 'Insulate the walls',
        glazing: 'Fit modern double glazing',
        'heat-pump': 'Switch to a heat pump',
      },
      saves: {
        electricity: 'Saves {{percent}} of your electricity',
        'heating-fuel': 'Saves {{percent}} of your heating fuel',
      },
      perYear: 'About {{amount}} a year',
      costBands: { low: 'Low cost', medium: 'Medium cost', high: 'High cost' },
      noTariff: 'With your prices, savings also show in money.',
      noneTitle: 'No works to recommend',
      noneMessage: 'Going by your answers, none of the usual works would save even 1%.',
    },
    form: {
      title: 'About your home',
      area: 'Surface area',
      yearBuilt: 'Year built',
      heating: 'Main heating',
      heatingTypes: {
        'electric-heaters': 'Electric heaters',
        'heat-pump': 'Heat pump',
        gas: 'Gas',
        oil: 'Oil',
        wood: 'Wood',
        other: 'District heating or another fuel',
      },
      thermostat: 'It has a programmable thermostat',
      fuel: 'Fuel used in a year (optional)',
      fuelHint: 'See your yearly bill. Without it, the class counts electricity only.',
      hotWater: 'Hot water',
      hotWaterTypes: {
        'electric-tank': 'Electric tank',
        'heat-pump': 'Heat pump',
        other: 'Gas, solar or other',
      },
      glazing: 'Glazing',
      glazingTypes: { single: 'Single', double: 'Older double', modern: 'Modern double or triple' },
      insulation: 'Insulation',
      insulationHint: 'If unsure, leave it unticked: we then go by the year built.',
      insulationItems: {
        roof: 'Insulated roof or loft',
        walls: 'Insulated walls',
        floor: 'Insulated ground floor',
      },
      submit: 'Run the diagnosis',
    },
  },
  fr: {
    title: 'Diagnostic',
    emptyTitle: 'Votre logement est-il économe ?',
    emptyMessage:
      'Répondez à quelques questions pour obtenir une classe de A à G et les travaux qui vous feraient le plus économiser.',
    start: 'Commencer le diagnostic',
    runAgain: 'Actualiser le diagnostic',
    noReadings: 'Pas encore assez de relevés',
    className: 'Classe {{energyClass}}',
    scaleLabel:
      'Sur une échelle de A, la meilleure classe, à G, votre logement est en {{energyClass}}',
    yourHome: 'Chez vous',
    unit: 'kWh/m² par an',
    provisional: 'Provisoire',
    electricity: 'Électricité',
    electricityOnly: 'Électricité seule',
    allEnergy: 'Toutes énergies',
    fullYear: 'D’après 12 mois de relevés, du {{first}} au {{last}}.',
    partYear_one:
      'Estimé d’après 1 mois de relevés (du {{first}} au {{last}}), en tenant compte des saisons.',
    partYear_other:
      'Estimé d’après {{count}} mois de relevés (du {{first}} au {{last}}), en tenant compte des saisons.',
    partMonth:
      'Estimation approximative, d’après moins d’un mois de relevés (du {{first}} au {{last}}).',
    notOfficial: 'Ce n’est pas un DPE officiel.',
    fuelMissing:
      'Cette classe ignore votre chauffage et avantage donc votre logement. Actualisez le diagnostic avec votre consommation annuelle de combustible pour tout compter.',
    lowerBound:
      'Une partie de votre consommation n’a pas été mesurée, comme le solaire consommé sur place ou les appareils sans compteur. Le chiffre réel peut être plus élevé.',
    earlierResults: 'Résultats précédents',
    works: {
      title: 'Travaux conseillés',
      footer:
        'Économies probables pour une maison comme la vôtre, par ordre décroissant. Elles se recoupent et ne s’additionnent pas. Hors aides, un coût faible est inférieur à 1 000 € et un coût élevé dépasse 7 500 €.',
      names: {
        thermostat: 'Poser un thermostat programmable',
        'water-heater': 'Poser un chauffe-eau thermodynamique',
        roof: 'Isoler la toiture',
        floor: 'Isoler le plancher bas',
        walls: 'Isoler les murs',
        glazing: 'Poser un double vitrage récent',
        'heat-pump': 'Passer à une pompe à chaleur',
      },
      saves: {
        electricity: '{{percent}} d’électricité en moins',
        'heating-fuel': '{{percent}} de combustible de chauffage en moins',
      },
      perYear: 'Environ {{amount}} par an',
      costBands: { low: 'Coût faible', medium: 'Coût moyen', high: 'Coût élevé' },
      noTariff: 'Avec vos prix, les économies sont aussi chiffrées.',
      noneTitle: 'Pas de travaux à conseiller',
      noneMessage: 'D’après vos réponses, aucun des travaux courants ne ferait économiser 1 %.',
    },
    form: {
      title: 'Votre logement',
      area: 'Surface habitable',
      yearBuilt: 'Année de construction',
      heating: 'Chauffage principal',
      heatingTypes: {
        'electric-heaters': 'Radiateurs électriques',
        'heat-pump': 'Pompe à chaleur',
        gas: 'Gaz',
        oil: 'Fioul',
        wood: 'Bois',
        other: 'Réseau de chaleur ou autre combustible',
      },
      thermostat: 'Il a un thermostat programmable',
      fuel: 'Combustible consommé par an (facultatif)',
      fuelHint: 'Voir votre facture annuelle. Sans ce chiffre, seule l’électricité compte.',
      hotWater: 'Eau chaude',
      hotWaterTypes: {
        'electric-tank': 'Ballon électrique',
        'heat-pump': 'Chauffe-eau thermodynamique',
        other: 'Gaz, solaire ou autre',
      },
      glazing: 'Vitrage',
      glazingTypes: {
        single: 'Simple',
        double: 'Double, ancien',
        modern: 'Double récent ou triple',
      },
      insulation: 'Isolation',
      insulationHint:
        'Dans le doute, ne cochez pas : l’année de construction sert alors de repère.',
      insulationItems: {
        roof: 'Toiture ou combles isolés',
        walls: 'Murs isolés',
        floor: 'Plancher bas isolé',
      },
      submit: 'Lancer le diagnostic',
    },
  },
});
