import { defineLocale } from '../../locales/define-locale.ts';

export const ownership = defineLocale({
  en: {
    erased: 'Erased for good',
    kept: 'Kept',
    parts: {
      history: 'Energy history, diagnoses, activity and notices',
      rules: 'Scenarios, automations, the calendar and smart scheduling',
      people: 'Everyone else’s access, and invitations',
      tariff: 'Your tariff',
      equipment: 'Devices, rooms and zones',
    },
    typeName: 'Type “{{name}}” to confirm.',
    sendRequest: 'Send request',
    pending: {
      badge: 'Pending',
      title: 'Waiting for an answer',
      swap: '{{email}} has until {{date}} to accept. Until then, you remain the owner.',
      'move-out':
        '{{email}} has until {{date}} to accept. At that moment your household loses access, and its history is erased.',
      cancel: 'Cancel request',
    },
    transfer: {
      title: 'Transfer ownership',
      summary: 'To a member of your household',
      intro:
        'Once the new owner accepts, they manage the home and you become a member. Nothing is erased.',
      recipient: 'New owner',
      selling: 'I am selling or leaving this home',
      noMember: 'No member yet',
      noMemberHint: 'The new owner must first join this home as a member.',
    },
    moveOut: {
      title: 'Move out',
      summary: 'Hand the home to its next occupant',
      intro:
        'The next occupant sees nothing until they accept. They then become the owner of a fresh home, and you lose access.',
      email: 'Next occupant’s email',
      emailHint: 'Check it carefully: whoever reads this address can take over the home.',
    },
    replaceHub: {
      title: 'Replace the hub',
      intro:
        'Enter the codes printed on the new hub. It takes the place of {{hubSerial}}, and the home keeps its history, people and settings.',
      gatewaysHint:
        'Connect the new hub to the same gateways, and your devices come back as they were. Those that it does not find stay unreachable.',
      submit: 'Use this hub',
      done: 'Hub replaced',
    },
    reset: {
      title: 'Reset data',
      intro: 'Start again from zero, with your devices still paired. This cannot be undone.',
      submit: 'Reset this home',
      done: 'Your home starts again from zero',
      inProgress: 'This home is being reset. You can make changes again in a moment.',
    },
    deleteHome: {
      title: 'Delete home',
      intro: 'This cannot be undone. Afterwards, the hub can be restarted and added to a new home.',
      submit: 'Delete this home',
      done: '“{{name}}” was deleted',
    },
  },
  fr: {
    erased: 'Effacé définitivement',
    kept: 'Conservé',
    parts: {
      history: 'Historique d’énergie, diagnostics, activité et alertes',
      rules: 'Scénarios, automatismes, agenda et planification intelligente',
      people: 'Accès des autres personnes, et invitations',
      tariff: 'Votre tarif',
      equipment: 'Appareils, pièces et zones',
    },
    typeName: 'Saisissez « {{name}} » pour confirmer.',
    sendRequest: 'Envoyer la demande',
    pending: {
      badge: 'En attente',
      title: 'En attente d’une réponse',
      swap: '{{email}} a jusqu’au {{date}} pour accepter. D’ici là, vous restez propriétaire.',
      'move-out':
        '{{email}} a jusqu’au {{date}} pour accepter. Votre foyer perdra alors son accès, et son historique sera effacé.',
      cancel: 'Annuler la demande',
    },
    transfer: {
      title: 'Transférer la propriété',
      summary: 'À un membre de votre foyer',
      intro:
        'Dès que le nouveau propriétaire accepte, il gère le logement et vous en devenez membre. Rien n’est effacé.',
      recipient: 'Nouveau propriétaire',
      selling: 'Je vends ou je quitte ce logement',
      noMember: 'Aucun membre',
      noMemberHint:
        'Le nouveau propriétaire doit d’abord rejoindre ce logement en tant que membre.',
    },
    moveOut: {
      title: 'Déménager',
      summary: 'Céder le logement à son prochain occupant',
      intro:
        'Le prochain occupant ne voit rien avant d’avoir accepté. Il devient alors propriétaire d’un logement remis à zéro, et vous perdez votre accès.',
      email: 'E-mail du prochain occupant',
      emailHint:
        'Vérifiez-le bien : la personne qui lit cette adresse pourra reprendre le logement.',
    },
    replaceHub: {
      title: 'Remplacer la box',
      intro:
        'Saisissez les codes imprimés sur la nouvelle box. Elle remplace {{hubSerial}}, et le logement garde son historique, ses membres et ses réglages.',
      gatewaysHint:
        'Reliez la nouvelle box aux mêmes passerelles, et vos appareils reviennent tels quels. Ceux qu’elle ne trouve pas restent injoignables.',
      submit: 'Utiliser cette box',
      done: 'Box remplacée',
    },
    reset: {
      title: 'Réinitialiser les données',
      intro:
        'Repartez de zéro, avec vos appareils toujours associés. Cette action est irréversible.',
      submit: 'Réinitialiser ce logement',
      done: 'Votre logement repart de zéro',
      inProgress:
        'Réinitialisation en cours. Vous pourrez de nouveau faire des modifications dans un instant.',
    },
    deleteHome: {
      title: 'Supprimer le logement',
      intro:
        'Cette action est irréversible. La box pourra ensuite être redémarrée et ajoutée à un nouveau logement.',
      submit: 'Supprimer ce logement',
      done: 'Le logement « {{name}} » a été supprimé',
    },
  },
});
