import { defineLocale } from '../../../locales/define-locale.ts';

export const deviceSettings = defineLocale({
  en: {
    title: 'Edit device',
    name: 'Name',
    notSet: 'Not set',
    keepOn: 'Keep on',
    keepOnHint:
      'For a freezer or a router. Nothing automatic turns it off, and you are alerted if it goes off.',
    coverType: 'Type',
    doorContact: 'Door sensor',
    doorContactHint:
      'Nothing automatic closes this while that door is open or its state is unknown, so nobody is locked out.',
    noContact: 'None',
    deletedContact: 'Deleted sensor',
    reversed: 'Reversed',
    reversedHint: 'Turn on if it closes when you tap Open.',
    meterRole: { title: 'Meter role' },
    favourite: {
      title: 'Favourite position',
      recordMessage:
        'Press My on the remote, then show here where the motor stops. The app uses this for its estimate. To change the favourite itself, hold My on the remote.',
      programMessage:
        'Storing moves the motor to this position and makes it the new favourite. If the My button already stops there, only record it.',
      program: 'Store in the motor',
      recordOnly: 'Only record it',
      running: 'Moving and storing…',
    },
    travelTimes: {
      title: 'Travel times',
      summary: '{{openSeconds, number}} s / {{closeSeconds, number}} s',
      message: 'Time a full opening and a full closing. The position is estimated from these.',
      open: 'Time to open',
      close: 'Time to close',
      copy: 'Copy from one of the same size',
      running: 'Saving…',
    },
    interview: {
      title: 'Re-interview',
      message:
        'The gateway asks {{name}} again what it is and what it can do. If it runs on a battery, press its button first to wake it.',
      start: 'Start the interview',
      running: 'Interviewing…',
      done: '{{name}} was interviewed',
    },
    deletion: {
      open: 'Delete device',
      title: 'Delete “{{name}}”?',
      used: 'These use it:',
      unused: 'No scenario, automation or routine uses it.',
      doorContact:
        'It is the door sensor of {{names}}. Automatic closing stops there until you choose another sensor, or none.',
      history: 'Its energy history stays, and pairing it again brings it back.',
      otherChannels: 'Unpairing also deletes the rest of the same unit: {{names}}.',
      staysPaired:
        'It stays paired with its gateway ({{gateway}}). Remove it in the maker’s app too, or the next search will find it again.',
      unpair: 'Unpair and delete',
      deleteOnly: 'Delete without unpairing',
      running: 'Unpairing…',
      force: 'Remove anyway',
      forceMessage:
        'The gateway can forget it without an answer. The device then keeps your network’s key, so reset it before you give it away.',
      done: '{{name}} was deleted',
    },
    usage: {
      scenario: 'Scenario',
      automation: 'Automation',
      routine: 'Routine',
      disabled: 'will be turned off',
      runsWithout: 'will run without it',
    },
  },
  fr: {
    title: 'Modifier l’appareil',
    name: 'Nom',
    notSet: 'À définir',
    keepOn: 'Garder allumé',
    keepOnHint:
      'Pour un congélateur ou un routeur. Aucun automatisme ne l’éteint, et vous êtes alerté s’il s’éteint.',
    coverType: 'Type',
    doorContact: 'Capteur de porte',
    doorContactHint:
      'Aucun automatisme ne le ferme si cette porte est ouverte ou son état inconnu : personne ne reste dehors.',
    noContact: 'Aucun',
    deletedContact: 'Capteur supprimé',
    reversed: 'Sens inversé',
    reversedHint: 'Activez s’il se ferme quand vous touchez Ouvrir.',
    meterRole: { title: 'Rôle du compteur' },
    favourite: {
      title: 'Position favorite',
      recordMessage:
        'Appuyez sur My sur la télécommande, puis indiquez ici où le moteur s’arrête. L’application s’en sert pour son estimation. Pour changer le favori lui-même, maintenez My.',
      programMessage:
        'Mémoriser amène le moteur à cette position et en fait le nouveau favori. Si le bouton My s’arrête déjà là, contentez-vous de la noter.',
      program: 'Mémoriser dans le moteur',
      recordOnly: 'Seulement la noter',
      running: 'Déplacement et mémorisation…',
    },
    travelTimes: {
      title: 'Temps de course',
      summary: '{{openSeconds, number}} s / {{closeSeconds, number}} s',
      message:
        'Chronométrez une ouverture et une fermeture complètes. Elles servent à estimer la position.',
      open: 'Durée d’ouverture',
      close: 'Durée de fermeture',
      copy: 'Copier d’un modèle de même taille',
      running: 'Enregistrement…',
    },
    interview: {
      title: 'Réinterroger',
      message:
        'La passerelle redemande à {{name}} son modèle et ses fonctions. S’il est à pile, réveillez-le d’abord avec son bouton.',
      start: 'Lancer l’interrogation',
      running: 'Interrogation…',
      done: '{{name}} a répondu',
    },
    deletion: {
      open: 'Supprimer l’appareil',
      title: 'Supprimer « {{name}} » ?',
      used: 'Il est utilisé par :',
      unused: 'Aucun scénario, automatisme ni routine ne l’utilise.',
      doorContact:
        'C’est le capteur de porte de {{names}}. La fermeture automatique y sera suspendue tant que vous n’aurez pas choisi un autre capteur, ou aucun.',
      history: 'Son historique d’énergie est conservé, et une nouvelle association le rétablit.',
      otherChannels: 'La dissociation supprime aussi le reste du même module : {{names}}.',
      staysPaired:
        'Il reste associé à sa passerelle ({{gateway}}). Retirez-le aussi dans l’application du fabricant, sinon la prochaine recherche le retrouvera.',
      unpair: 'Dissocier et supprimer',
      deleteOnly: 'Supprimer sans dissocier',
      running: 'Dissociation…',
      force: 'Retirer quand même',
      forceMessage:
        'La passerelle peut l’oublier sans sa réponse. L’appareil garde alors la clé de votre réseau : réinitialisez-le avant de le céder.',
      done: '{{name}} a été supprimé',
    },
    usage: {
      scenario: 'Scénario',
      automation: 'Automatisme',
      routine: 'Routine',
      disabled: 'ne s’exécutera plus',
      runsWithout: 's’exécutera sans lui',
    },
  },
});
