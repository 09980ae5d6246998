import { defineLocale } from '../../locales/define-locale.ts';

export const deviceTools = defineLocale({
  en: {
    title: 'Device tools',
    emptyTitle: 'No gateway yet',
    emptyMessage: 'Tools appear here once a gateway is added to the hub’s settings.',
    online: 'Online',
    offline: 'Offline',
    elsewhere: 'For {{tasks}}, use the app that came with this gateway.',
    noDevices: 'This gateway has no devices',
    noTools: 'This gateway needs no tools.',
    tools: {
      map: {
        title: 'Network map',
        subtitle: 'Who relays for whom, and how well',
        task: 'the network map',
      },
      interview: {
        title: 'Re-interview a device',
        subtitle: 'If some of its functions are missing',
        task: 're-interviewing',
      },
      discovery: {
        title: 'Discover IO devices',
        subtitle: 'Find motors that are not listed yet',
        task: 'discovery',
      },
      give: {
        title: 'Share the IO key',
        subtitle: 'Let another remote control your devices',
        task: 'key sharing',
      },
      take: {
        title: 'Receive an IO key',
        subtitle: 'Join the devices of an existing remote',
        task: 'key sharing',
      },
      remove: {
        title: 'Remove a device',
        subtitle: 'Unpair it from this gateway',
        task: 'unpairing',
      },
    },
    keys: {
      running: 'Waiting for the other controller…',
      give: {
        question: 'Share this home’s key?',
        consequence:
          'The controller that receives it can open every IO shutter and window here. This cannot be taken back from the app.',
        instruction:
          'After you confirm, set the other remote or box to receive a key, as its manual says.',
        confirm: 'Share the key',
        done: 'The key was shared.',
      },
      take: {
        question: 'Replace this home’s key?',
        consequence:
          'Your gateway and its devices change to the other controller’s key. Remotes that hold only the old key may stop working.',
        instruction:
          'First set the other remote or box to send its key, as its manual says. Then confirm here.',
        confirm: 'Replace the key',
        done: 'The key was received. Discover IO devices to add those that use it.',
      },
    },
    map: {
      emptyTitle: 'See how your devices connect',
      emptyMessage:
        'A scan asks each mains-powered device in turn. It can take a few minutes, and devices may answer more slowly meanwhile.',
      scan: 'Scan the network',
      scanAgain: 'Scan again',
      scanning: 'Scanning…',
      drawing: 'The ZigBee network, with the gateway in the middle and a ring for each hop',
      caption: 'Link quality, from 0 to 255. Scanned {{time}}.',
      advice:
        'To strengthen a weak link, put a ZigBee plug or bulb halfway along it. Check the power of a device that did not answer.',
      filter: 'Devices shown',
      all: 'All ({{total}})',
      problems: 'To check ({{total}})',
      parent: 'Via {{name}}',
      noParent: 'Parent unknown',
      silent: 'Did not answer',
      roles: { coordinator: 'Gateway', router: 'Relay', 'end-device': 'End device' },
    },
  },
  fr: {
    title: 'Outils',
    emptyTitle: 'Aucune passerelle',
    emptyMessage:
      'Les outils apparaissent dès qu’une passerelle est ajoutée aux réglages de la box.',
    online: 'En ligne',
    offline: 'Hors ligne',
    elsewhere: 'Pour {{tasks}}, utilisez l’application fournie avec cette passerelle.',
    noDevices: 'Cette passerelle n’a aucun appareil',
    noTools: 'Cette passerelle n’a besoin d’aucun outil.',
    tools: {
      map: {
        title: 'Carte du réseau',
        subtitle: 'Qui relaie qui, et avec quelle qualité',
        task: 'la carte du réseau',
      },
      interview: {
        title: 'Réinterroger un appareil',
        subtitle: 'S’il lui manque des fonctions',
        task: 'la réinterrogation',
      },
      discovery: {
        title: 'Détecter des appareils IO',
        subtitle: 'Trouver les moteurs qui manquent',
        task: 'la détection',
      },
      give: {
        title: 'Partager la clé IO',
        subtitle: 'Autoriser une autre télécommande',
        task: 'le partage de clé',
      },
      take: {
        title: 'Recevoir une clé IO',
        subtitle: 'Rejoindre les appareils d’une télécommande',
        task: 'le partage de clé',
      },
      remove: {
        title: 'Retirer un appareil',
        subtitle: 'Le dissocier de cette passerelle',
        task: 'la dissociation',
      },
    },
    keys: {
      running: 'En attente de l’autre commande…',
      give: {
        question: 'Partager la clé du logement ?',
        consequence:
          'La commande qui la reçoit pourra ouvrir tous vos volets et fenêtres IO. L’application ne permet pas de la lui retirer.',
        instruction:
          'Après avoir confirmé, mettez l’autre télécommande ou box en réception de clé, selon sa notice.',
        confirm: 'Partager la clé',
        done: 'La clé a été partagée.',
      },
      take: {
        question: 'Remplacer la clé du logement ?',
        consequence:
          'Votre passerelle et ses appareils adoptent la clé de l’autre commande. Les télécommandes qui n’ont que l’ancienne risquent de ne plus fonctionner.',
        instruction:
          'Mettez d’abord l’autre télécommande ou box en envoi de clé, selon sa notice. Confirmez ensuite ici.',
        confirm: 'Remplacer la clé',
        done: 'La clé a été reçue. Lancez une détection pour ajouter les appareils qui l’utilisent.',
      },
    },
    map: {
      emptyTitle: 'Voyez comment vos appareils sont reliés',
      emptyMessage:
        'L’analyse interroge tour à tour chaque appareil sur secteur. Elle peut durer quelques minutes et ralentir les appareils.',
      scan: 'Analyser le réseau',
      scanAgain: 'Relancer l’analyse',
      scanning: 'Analyse en cours…',
      drawing: 'Le réseau ZigBee, avec la passerelle au centre et un cercle par relais traversé',
      caption: 'Qualité de liaison, de 0 à 255. Analyse du {{time}}.',
      advice:
        'Pour renforcer une liaison faible, placez une prise ou une ampoule ZigBee à mi-chemin. Vérifiez l’alimentation d’un appareil sans réponse.',
      filter: 'Appareils affichés',
      all: 'Tous ({{total}})',
      problems: 'À vérifier ({{total}})',
      parent: 'Via {{name}}',
      noParent: 'Parent inconnu',
      silent: 'Sans réponse',
      roles: { coordinator: 'Passerelle', router: 'Relais', 'end-device': 'Terminal' },
    },
  },
});
