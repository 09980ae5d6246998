import { defineLocale } from '../../locales/define-locale.ts';

export const offers = defineLocale({
  en: {
    title: 'Invitations',
    empty: 'No invitation is waiting',
    emptyHint:
      'You are signed in as {{email}}. If you expected one, it went to another address, was cancelled or has expired: ask the owner to send it again.',
    confirmFirst: 'Confirm your address to see your invitations',
    answerBy: 'Answer by {{date}}',
    accept: 'Accept',
    decline: 'Decline',
    details: {
      member:
        '{{ownerName}} invites you as a member. You can control devices and launch scenarios.',
      installer:
        '{{ownerName}} invites you as the installer. You can pair, set up and control devices.',
      swap: '{{ownerName}} asks you to become the owner, and will stay on as a member. Nothing is erased.',
      'move-out':
        '{{ownerName}} is handing this home over to you. You become its owner, with its devices and rooms. The previous household loses access, and its history is erased.',
    },
    accepted: {
      member: 'You have joined “{{homeName}}”',
      installer: 'You are now the installer of “{{homeName}}”',
      swap: 'You are now the owner of “{{homeName}}”',
      'move-out': 'Welcome to “{{homeName}}”',
    },
  },
  fr: {
    title: 'Invitations',
    empty: 'Aucune invitation en attente',
    emptyHint:
      'Vous utilisez le compte {{email}}. Si vous en attendiez une, elle a été envoyée à une autre adresse, a été annulée ou a expiré : demandez au propriétaire de la renvoyer.',
    confirmFirst: 'Confirmez votre adresse pour voir vos invitations',
    answerBy: 'Répondez d’ici le {{date}}',
    accept: 'Accepter',
    decline: 'Refuser',
    details: {
      member:
        '{{ownerName}} vous invite en tant que membre. Vous pourrez piloter les appareils et lancer les scénarios.',
      installer:
        '{{ownerName}} vous invite en tant qu’installateur. Vous pourrez associer, régler et piloter les appareils.',
      swap: '{{ownerName}} vous propose de devenir propriétaire, et restera membre. Rien n’est effacé.',
      'move-out':
        '{{ownerName}} vous cède ce logement. Vous en devenez propriétaire, avec ses appareils et ses pièces. Les anciens occupants perdent leur accès, et leur historique est effacé.',
    },
    accepted: {
      member: 'Vous avez rejoint « {{homeName}} »',
      installer: 'Vous êtes désormais l’installateur de « {{homeName}} »',
      swap: 'Vous êtes désormais propriétaire de « {{homeName}} »',
      'move-out': 'Bienvenue dans « {{homeName}} »',
    },
  },
});
