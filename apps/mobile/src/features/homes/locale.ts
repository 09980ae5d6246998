import { defineLocale } from '../../locales/define-locale.ts';

export const homes = defineLocale({
  en: {
    title: 'Your homes',
    empty: 'No home yet. Add your hub.',
    emptyHint:
      'You need the serial and the claim code printed on it. To join someone else’s home, ask its owner to invite {{email}}.',
    accessEnded: 'You no longer have access to the home that was open.',
    add: 'Add home',
    addIntro: 'The serial and the claim code are printed on your hub.',
    current: 'Current',
    hubSerial: 'Hub serial',
    claimCode: 'Claim code',
    defaultName: '{{name}}’s home',
    details: 'Home details',
    name: 'Home name',
    timezone: 'Time zone',
    timezoneHint: 'Schedules and charts follow it, wherever you are.',
    gridZone: 'Electricity grid',
    gridZoneHint: 'Sets the carbon intensity shown on the dashboard.',
    noGridZone: 'Not listed',
    location: {
      title: 'Location',
      unset: 'Not set',
      intro:
        'Sunrise and sunset depend on where the home is. Its location is stored to about a kilometre.',
      hint: 'To find it, press and hold your home in a maps app. South and west are negative.',
      latitude: 'Latitude',
      longitude: 'Longitude',
      useCurrent: 'Use where I am now',
      unavailable: 'Your location is not available. Allow it in your settings, or enter it below.',
      useCity: 'I live near {{city}}',
    },
  },
  fr: {
    title: 'Vos logements',
    empty: 'Aucun logement. Ajoutez votre box.',
    emptyHint:
      'Il vous faut le numéro de série et le code d’association imprimés dessus. Pour rejoindre un logement, demandez à son propriétaire d’inviter {{email}}.',
    accessEnded: 'Vous n’avez plus accès au logement qui était ouvert.',
    add: 'Ajouter un logement',
    addIntro: 'Le numéro de série et le code d’association sont imprimés sur votre box.',
    current: 'Actuel',
    hubSerial: 'Numéro de série de la box',
    claimCode: 'Code d’association',
    defaultName: 'Chez {{name}}',
    details: 'Détails du logement',
    name: 'Nom du logement',
    timezone: 'Fuseau horaire',
    timezoneHint: 'Les programmations et les graphiques le suivent, où que vous soyez.',
    gridZone: 'Réseau électrique',
    gridZoneHint: 'Détermine l’intensité carbone affichée sur l’accueil.',
    noGridZone: 'Absent de la liste',
    location: {
      title: 'Position',
      unset: 'Non indiquée',
      intro:
        'Le lever et le coucher du soleil dépendent de la position du logement. Elle est enregistrée à un kilomètre près.',
      hint: 'Pour la trouver, faites un appui long sur votre logement dans une application de cartes. Le sud et l’ouest sont négatifs.',
      latitude: 'Latitude',
      longitude: 'Longitude',
      useCurrent: 'Utiliser ma position actuelle',
      unavailable:
        'Votre position est indisponible. Autorisez-la dans vos réglages, ou saisissez-la ci-dessous.',
      useCity: 'J’habite près de {{city}}',
    },
  },
});
