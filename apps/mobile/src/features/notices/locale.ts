import { defineLocale } from '../../locales/define-locale.ts';

export const notices = defineLocale({
  en: {
    title: 'Notices',
    bell_one: 'Notices, {{count}} unread',
    bell_other: 'Notices, {{count}} unread',
    unread: 'Unread',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    markAllRead: 'Mark all as read',
    emptyTitle: 'Nothing to report',
    settings: {
      title: 'Notifications',
      open: 'Notification settings',
      topics:
        'You are told when an automation fails, the hub goes offline, a device marked to keep on goes off, or someone invites you.',
      enable: 'Alerts on this phone',
      enableHint: 'Shown while the app is open.',
      noticesHint: 'Every alert is kept here, whatever you choose.',
      deniedTitle: 'Notifications are blocked',
      deniedMessage: 'Alerts appear only in Notices until you allow them in the system’s settings.',
      openSystem: 'Open the settings',
      mail: 'Invitations come by email too. The owner also gets one when a device marked to keep on goes off, or the hub stays offline for 30 minutes.',
    },
    types: {
      'hub-offline': {
        title: 'The hub is offline',
        body: 'No contact since {{since}}. Check its power and its internet connection.',
      },
      'hub-online': {
        title: 'The hub is back online',
        body: 'Your devices can be controlled again.',
      },
      'keep-on-off': {
        title: '{{deviceName}} went off',
        body: 'It is marked to keep on. Turn it back on if that was not intended.',
      },
      'keep-on-restored': {
        title: '{{deviceName}} is on again',
        body: 'There is nothing more to do.',
      },
      'device-silent': {
        title: '{{deviceName}} is not answering',
        body: 'It has not taken its new temperature after 15 minutes. Check its battery.',
      },
      'run-failed': {
        partial: {
          title: '“{{sourceName}}” only partly ran',
          body: 'See which actions did not go through, and why.',
        },
        failed: {
          title: '“{{sourceName}}” failed',
          body: 'None of its actions went through. See why.',
        },
      },
      'run-recovered': {
        title: '“{{sourceName}}” works again',
        body: 'All of its actions went through.',
      },
      'automation-loop': {
        title: 'Automations set each other off',
        body: 'The loop between {{automationNames}} was stopped. Change one of them.',
      },
      'automation-paused': {
        title: '“{{automationName}}” was paused',
        body: 'It ran more than 30 times in a minute. Check it, then turn it back on.',
      },
      invitation: {
        member: {
          title: 'Invitation from {{ownerName}}',
          body: 'Accept it to join the home as a member.',
        },
        installer: {
          title: 'Invitation from {{ownerName}}',
          body: 'Accept it to become the home’s installer.',
        },
      },
      'invitation-answered': {
        accepted: {
          title: '{{personName}} accepted your invitation',
          body: 'They now have access to the home.',
        },
        declined: {
          title: '{{personName}} declined your invitation',
          body: 'You can invite them again.',
        },
      },
      'transfer-request': {
        swap: {
          title: '{{ownerName}} offers you the home',
          body: 'If you accept, you become its owner.',
        },
        'move-out': {
          title: '{{ownerName}} is handing the home over',
          body: 'If you accept, you take over its devices and start afresh.',
        },
      },
      'transfer-answered': {
        accepted: { title: '{{personName}} accepted the transfer', body: 'They now own the home.' },
        declined: {
          title: '{{personName}} declined the transfer',
          body: 'You are still the owner.',
        },
      },
      'deadline-missed': {
        title: '{{deviceName}} was not ready on time',
        body: 'At {{time}}, it still had {{duration}} to run.',
      },
      'always-on-rise': {
        title: 'Your always-on use has risen',
        body: 'It went from {{previousPower}} to {{power}}. Was something left on?',
      },
      'over-budget': {
        title: 'Heading over budget in {{month}}',
        body: 'The forecast is {{forecast}}, for a budget of {{budget}}.',
      },
    },
  },
  fr: {
    title: 'Alertes',
    bell_one: 'Alertes, {{count}} non lue',
    bell_other: 'Alertes, {{count}} non lues',
    unread: 'Non lue',
    unreadCount_one: '{{count}} non lue',
    unreadCount_other: '{{count}} non lues',
    markAllRead: 'Tout marquer comme lu',
    emptyTitle: 'Rien à signaler',
    settings: {
      title: 'Notifications',
      open: 'Réglage des notifications',
      topics:
        'Une alerte vous prévient quand un automatisme échoue, que la box est hors ligne, qu’un appareil à garder allumé s’éteint ou qu’on vous invite.',
      enable: 'Alertes sur ce téléphone',
      enableHint: 'Affichées quand l’application est ouverte.',
      noticesHint: 'Chaque alerte y est conservée, quel que soit votre choix.',
      deniedTitle: 'Les notifications sont bloquées',
      deniedMessage:
        'Les alertes restent dans l’application tant que les réglages du système ne les autorisent pas.',
      openSystem: 'Ouvrir les réglages',
      mail: 'Les invitations arrivent aussi par e-mail. Le propriétaire en reçoit un quand un appareil à garder allumé s’éteint, ou après 30 minutes sans la box.',
    },
    types: {
      'hub-offline': {
        title: 'La box est hors ligne',
        body: 'Aucun contact depuis le {{since}}. Vérifiez son alimentation et sa connexion à Internet.',
      },
      'hub-online': {
        title: 'La box est de nouveau en ligne',
        body: 'Vous pouvez de nouveau piloter vos appareils.',
      },
      'keep-on-off': {
        title: '« {{deviceName}} » est à l’arrêt',
        body: 'Cet appareil doit rester allumé. Rallumez-le si ce n’était pas voulu.',
      },
      'keep-on-restored': {
        title: '« {{deviceName}} » est de nouveau en marche',
        body: 'Vous n’avez plus rien à faire.',
      },
      'device-silent': {
        title: '« {{deviceName}} » ne répond pas',
        body: 'La nouvelle consigne n’est pas prise après 15 minutes. Vérifiez sa pile.',
      },
      'run-failed': {
        partial: {
          title: '« {{sourceName}} » a échoué en partie',
          body: 'Voyez quelles actions n’ont pas abouti, et pourquoi.',
        },
        failed: {
          title: '« {{sourceName}} » a échoué',
          body: 'Aucune de ses actions n’a abouti. Voyez pourquoi.',
        },
      },
      'run-recovered': {
        title: '« {{sourceName}} » fonctionne de nouveau',
        body: 'Toutes ses actions ont abouti.',
      },
      'automation-loop': {
        title: 'Des automatismes tournent en boucle',
        body: 'La boucle entre {{automationNames}} a été arrêtée. Modifiez l’un d’eux.',
      },
      'automation-paused': {
        title: '« {{automationName}} » est en pause',
        body: 'Il s’est exécuté plus de 30 fois en une minute. Vérifiez-le, puis réactivez-le.',
      },
      invitation: {
        member: {
          title: '{{ownerName}} vous invite',
          body: 'Acceptez pour devenir membre du logement.',
        },
        installer: {
          title: '{{ownerName}} vous invite',
          body: 'Acceptez pour devenir l’installateur du logement.',
        },
      },
      'invitation-answered': {
        accepted: {
          title: '{{personName}} a accepté votre invitation',
          body: 'Cette personne a maintenant accès au logement.',
        },
        declined: {
          title: '{{personName}} a refusé votre invitation',
          body: 'Vous pouvez l’inviter de nouveau.',
        },
      },
      'transfer-request': {
        swap: {
          title: '{{ownerName}} vous propose le logement',
          body: 'Si vous acceptez, vous en devenez propriétaire.',
        },
        'move-out': {
          title: '{{ownerName}} vous cède le logement',
          body: 'Si vous acceptez, vous reprenez ses appareils et repartez de zéro.',
        },
      },
      'transfer-answered': {
        accepted: {
          title: '{{personName}} a accepté le transfert',
          body: 'Le logement lui appartient désormais.',
        },
        declined: {
          title: '{{personName}} a refusé le transfert',
          body: 'Vous restez propriétaire.',
        },
      },
      'deadline-missed': {
        title: '{{deviceName}} n’a pas fini à temps',
        body: 'À {{time}}, il lui restait {{duration}} de marche.',
      },
      'always-on-rise': {
        title: 'Votre consommation de fond augmente',
        body: 'Elle est passée de {{previousPower}} à {{power}}. Un appareil est-il resté allumé ?',
      },
      'over-budget': {
        title: 'Dépassement de budget prévu en {{month}}',
        body: 'La prévision est de {{forecast}}, pour un budget de {{budget}}.',
      },
    },
  },
});
