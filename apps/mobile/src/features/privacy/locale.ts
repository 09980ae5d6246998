import { defineLocale } from '../../locales/define-locale.ts';

export const privacy = defineLocale({
  en: {
    section: 'Privacy',
    summary:
      'Your name, your email address and your homes’ settings and energy history are stored until you delete them. Activity and notices are erased after 90 days.',
    title: 'Your data',
    rowHint: 'See what is stored, and download it',
    intro:
      'Your data travels encrypted, and is used only to run your home. The app has no advertising and no tracking.',
    download: 'Download my data',
    downloadOffline: 'Downloading needs a connection',
    periods: {
      untilDeleted: 'Until you delete it',
      ninetyDays: 'For 90 days',
      sevenDays: 'For 7 days',
      untilSignOut: 'Until you sign out',
    },
    kinds: {
      account: {
        title: 'Account',
        details:
          'Your name, email address and language. The owner of each home sees your name and email. Your password is stored in a form that nobody can read.',
      },
      home: {
        title: 'Home',
        details:
          'Its people, rooms, devices, scenarios, automations, calendar and tariff, and its location to about a kilometre if the owner set it.',
      },
      energy: {
        title: 'Energy history',
        details:
          'What the home and its devices used and produced, and its diagnoses. The owner chooses who sees energy.',
      },
      activity: {
        title: 'Activity and notices',
        details:
          'Who or what controlled each device, the alerts you received, and who has left the home.',
      },
      sessions: {
        title: 'Sign-ins',
        details:
          'Counted from their last use. They hold no IP address and nothing about your phone.',
      },
      invitations: {
        title: 'Invitations',
        details: 'The invited address, unless it is answered sooner.',
      },
      cache: {
        title: 'On this phone',
        details: 'A copy of what you last saw, so that the app opens offline.',
      },
    },
    deleteAccount: {
      title: 'Delete account',
      intro:
        'Your profile, sign-ins and notices are erased at once. What you did in a home stays in its activity, without your name.',
      outcomes: {
        left: 'You leave this home.',
        deleted: 'This home is deleted, with all its data.',
        shared: 'It has other members. Transfer it to one of them first.',
      },
      transfer: 'Transfer',
      openHome: 'Open',
      submit: 'Delete my account',
      confirmTitle: 'Delete your account?',
      confirmMessage: '{{email}} will be erased. This cannot be undone.',
      done: 'Your account was deleted',
    },
  },
  fr: {
    section: 'Confidentialité',
    summary:
      'Votre nom, votre adresse e-mail, les réglages et l’historique d’énergie de vos logements sont conservés jusqu’à ce que vous les supprimiez. L’activité et les alertes sont effacées après 90 jours.',
    title: 'Vos données',
    rowHint: 'Voir ce qui est conservé, et le télécharger',
    intro:
      'Vos données circulent chiffrées, et ne servent qu’à faire fonctionner votre logement. L’application ne contient ni publicité ni traceur.',
    download: 'Télécharger mes données',
    downloadOffline: 'Téléchargement impossible hors ligne',
    periods: {
      untilDeleted: 'Jusqu’à leur suppression',
      ninetyDays: 'Pendant 90 jours',
      sevenDays: 'Pendant 7 jours',
      untilSignOut: 'Jusqu’à votre déconnexion',
    },
    kinds: {
      account: {
        title: 'Compte',
        details:
          'Votre nom, votre adresse e-mail et votre langue. Le propriétaire de chaque logement voit votre nom et votre e-mail. Votre mot de passe est conservé sous une forme illisible.',
      },
      home: {
        title: 'Logement',
        details:
          'Ses membres, pièces, appareils, scénarios et automatismes, son agenda, son tarif, et sa position à un kilomètre près si le propriétaire l’a indiquée.',
      },
      energy: {
        title: 'Historique d’énergie',
        details:
          'Ce que le logement et ses appareils ont consommé et produit, et ses diagnostics. Le propriétaire choisit qui voit l’énergie.',
      },
      activity: {
        title: 'Activité et alertes',
        details:
          'L’origine de chaque ordre, les alertes que vous avez reçues, et qui a quitté le logement.',
      },
      sessions: {
        title: 'Connexions',
        details:
          'À compter de leur dernière utilisation. Elles ne contiennent ni adresse IP ni information sur votre téléphone.',
      },
      invitations: {
        title: 'Invitations',
        details: 'L’adresse invitée, sauf réponse avant ce délai.',
      },
      cache: {
        title: 'Sur ce téléphone',
        details:
          'Une copie de ce que vous avez vu en dernier, pour ouvrir l’application hors ligne.',
      },
    },
    deleteAccount: {
      title: 'Supprimer le compte',
      intro:
        'Votre profil, vos connexions et vos alertes sont effacés aussitôt. Vos actions dans un logement restent dans son activité, sans votre nom.',
      outcomes: {
        left: 'Vous quittez ce logement.',
        deleted: 'Ce logement est supprimé, avec toutes ses données.',
        shared: 'Il compte d’autres membres. Transférez-le d’abord à l’un d’eux.',
      },
      transfer: 'Transférer',
      openHome: 'Ouvrir',
      submit: 'Supprimer mon compte',
      confirmTitle: 'Supprimer votre compte ?',
      confirmMessage: 'Le compte {{email}} sera effacé. Cette action est irréversible.',
      done: 'Votre compte a été supprimé',
    },
  },
});
