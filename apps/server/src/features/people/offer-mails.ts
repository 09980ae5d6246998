import {
  APP_URL_SCHEME,
  OFFER_LIFETIME_DAYS,
  OFFERS_LINK_PATH,
  type AssignableRole,
} from '@home-energy/core/api/people';
import type { TransferKind } from '@home-energy/core/api/ownership';
import type { Language } from '@home-energy/core/model/fields';
import type { Mail } from '../../ports/mailer.ts';

export interface OfferMail {
  kind: AssignableRole | TransferKind;
  email: string;
  language: Language;
  ownerName: string;
  homeName: string;
}

interface OfferTexts {
  offers: Record<OfferMail['kind'], { subject: string; details: string }>;
  instructions: string;
  appLinkIntroduction: string;
  footer: string;
}

export const OFFER_TEXT_BUILDERS: Record<Language, (mail: OfferMail) => OfferTexts> = {
  en: ({ ownerName, homeName, email }) => ({
    offers: {
      member: {
        subject: `${ownerName} invites you to “${homeName}”`,
        details: 'As a member, you can control its devices and launch its scenarios.',
      },
      installer: {
        subject: `${ownerName} invites you to be the installer of “${homeName}”`,
        details: 'As the installer, you can pair, set up and control its devices.',
      },
      swap: {
        subject: `${ownerName} asks you to become the owner of “${homeName}”`,
        details: `If you accept, you manage the home and ${ownerName} becomes a member. Nothing is erased.`,
      },
      'move-out': {
        subject: `${ownerName} is handing “${homeName}” over to you`,
        details:
          'If you accept, you become its owner. Its devices and rooms stay. The previous household loses access, and its history is erased.',
      },
    },
    instructions: `To answer, open Home Energy Control and sign in, or create an account, with ${email}:`,
    appLinkIntroduction: 'If the app is on your phone:',
    footer: `You have ${OFFER_LIFETIME_DAYS} days to answer. If you do not know the sender, you can ignore this email.`,
  }),
  fr: ({ ownerName, homeName, email }) => ({
    offers: {
      member: {
        subject: `${ownerName} vous invite à rejoindre « ${homeName} »`,
        details: 'En tant que membre, vous pourrez piloter ses appareils et lancer ses scénarios.',
      },
      installer: {
        subject: `${ownerName} vous invite à devenir l’installateur de « ${homeName} »`,
        details: 'En tant qu’installateur, vous pourrez associer, régler et piloter ses appareils.',
      },
      swap: {
        subject: `${ownerName} vous propose de devenir propriétaire de « ${homeName} »`,
        details: `Si vous acceptez, vous gérez le logement et ${ownerName} en devient membre. Rien n’est effacé.`,
      },
      'move-out': {
        subject: `${ownerName} vous cède « ${homeName} »`,
        details:
          'Si vous acceptez, vous en devenez propriétaire. Ses appareils et ses pièces sont conservés. Les anciens occupants perdent leur accès, et leur historique est effacé.',
      },
    },
    instructions: `Pour répondre, ouvrez Home Energy Control et connectez-vous, ou créez un compte, avec ${email} :`,
    appLinkIntroduction: 'Si l’application est sur votre téléphone :',
    footer: `Vous avez ${OFFER_LIFETIME_DAYS} jours pour répondre. Si vous ne connaissez pas l’expéditeur, ignorez cet e-mail.`,
  }),
};

/** The links hold no secret: the recipient proves the address by signing in. */
export function composeOfferMail(mail: OfferMail, publicUrl: string): Mail {
  const texts = OFFER_TEXT_BUILDERS[mail.language](mail);
  const { subject, details } = texts.offers[mail.kind];
  const paragraphs = [
    `${subject}. ${details}`,
    texts.instructions,
    new URL(OFFERS_LINK_PATH, publicUrl).href,
    texts.appLinkIntroduction,
    `${APP_URL_SCHEME}:/${OFFERS_LINK_PATH}`,
    texts.footer,
  ];
  return { to: mail.email, subject, text: paragraphs.join('\n\n') };
}
