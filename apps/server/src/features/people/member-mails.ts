import type { Language } from '@home-energy/core/model/fields';
import type { Database } from '../../db/database.ts';
import type { Mail } from '../../ports/mailer.ts';
import { createMailQueue } from '../../runtime/mail-queue.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { getUser } from '../accounts/users.ts';

type MemberEvent = 'removed' | 'reset' | 'removed-by-reset' | 'moved-out' | 'swapped' | 'deleted';

interface MemberMail {
  event: MemberEvent;
  userId: string;
  /** Queued with the mail, because the home may be gone or renamed when it is sent. */
  homeName: string;
}

type MemberTexts = Record<MemberEvent, Omit<Mail, 'to'>>;

export const MEMBER_TEXT_BUILDERS: Record<Language, (homeName: string) => MemberTexts> = {
  en: (homeName) => ({
    removed: {
      subject: `You no longer have access to “${homeName}”`,
      text: `The owner of “${homeName}” has ended your access. Your account and your other homes are unchanged.`,
    },
    reset: {
      subject: `“${homeName}” was reset`,
      text: `As you asked, the history, scenarios, automations and calendar of “${homeName}” were erased, and everyone else was removed. Its devices are still paired.\n\nIf this was not you, change your password now.`,
    },
    'removed-by-reset': {
      subject: `“${homeName}” was reset`,
      text: `The owner has reset “${homeName}”, which ended your access. To use it again, ask for a new invitation.`,
    },
    'moved-out': {
      subject: `“${homeName}” has a new owner`,
      text: `“${homeName}” was handed over to its new occupant, so you no longer have access to it. Your household’s history was erased first.`,
    },
    swapped: {
      subject: `“${homeName}” has a new owner`,
      text: `Your transfer of “${homeName}” was accepted. You are now a member of this home.`,
    },
    deleted: {
      subject: `“${homeName}” was deleted`,
      text: `The owner has deleted “${homeName}” and all its data.`,
    },
  }),
  fr: (homeName) => ({
    removed: {
      subject: `Vous n’avez plus accès à « ${homeName} »`,
      text: `Le propriétaire de « ${homeName} » a mis fin à votre accès. Votre compte et vos autres logements ne changent pas.`,
    },
    reset: {
      subject: `Le logement « ${homeName} » a été réinitialisé`,
      text: `À votre demande, l’historique, les scénarios, les automatismes et l’agenda de « ${homeName} » ont été effacés, et les autres personnes retirées. Ses appareils restent associés.\n\nSi ce n’était pas vous, changez votre mot de passe sans attendre.`,
    },
    'removed-by-reset': {
      subject: `Le logement « ${homeName} » a été réinitialisé`,
      text: `Le propriétaire a réinitialisé « ${homeName} », ce qui a mis fin à votre accès. Pour y revenir, demandez une nouvelle invitation.`,
    },
    'moved-out': {
      subject: `« ${homeName} » a changé de propriétaire`,
      text: `Le logement « ${homeName} » a été cédé à son nouvel occupant : vous n’y avez donc plus accès. L’historique de votre foyer a d’abord été effacé.`,
    },
    swapped: {
      subject: `« ${homeName} » a changé de propriétaire`,
      text: `Votre transfert de « ${homeName} » a été accepté. Vous êtes désormais membre de ce logement.`,
    },
    deleted: {
      subject: `Le logement « ${homeName} » a été supprimé`,
      text: `Le propriétaire a supprimé « ${homeName} » et toutes ses données.`,
    },
  }),
};

/** Returns a function that mails a user what has happened to their home or their access. */
export function createMemberMails(runtime: Runtime) {
  const queue = createMailQueue<MemberMail>(runtime, 'member', async (mail) => {
    const { email, language } = await getUser(runtime.db, mail.userId);
    return { to: email, ...MEMBER_TEXT_BUILDERS[language](mail.homeName)[mail.event] };
  });

  return function mailMember(transaction: Database, mail: MemberMail) {
    return queue.schedule(transaction, mail, { userId: mail.userId });
  };
}
