import type { Language } from '@home-energy/core/model/fields';
import type { Mail } from '../../ports/mailer.ts';
import type { ChallengePurpose } from './tables.ts';

interface ChallengeTexts {
  purposes: Record<ChallengePurpose, { subject: string; introduction: string }>;
  linkIntroduction: string;
  footer: string;
}

export const CHALLENGE_TEXTS: Record<Language, ChallengeTexts> = {
  en: {
    purposes: {
      'confirm-email': {
        subject: 'Confirm your email address',
        introduction: 'Enter this code in Home Energy Control to confirm your address:',
      },
      'magic-link': {
        subject: 'Sign in to Home Energy Control',
        introduction: 'Enter this code in the app to sign in:',
      },
      'password-reset': {
        subject: 'Choose a new password',
        introduction: 'Enter this code in Home Energy Control to choose a new password:',
      },
    },
    linkIntroduction: 'Or open this link:',
    footer: 'It works once, for 15 minutes. If you did not ask for it, you can ignore this email.',
  },
  fr: {
    purposes: {
      'confirm-email': {
        subject: 'Confirmez votre adresse e-mail',
        introduction: 'Saisissez ce code dans Home Energy Control pour confirmer votre adresse :',
      },
      'magic-link': {
        subject: 'Connectez-vous à Home Energy Control',
        introduction: 'Saisissez ce code dans l’application pour vous connecter :',
      },
      'password-reset': {
        subject: 'Choisissez un nouveau mot de passe',
        introduction:
          'Saisissez ce code dans Home Energy Control pour choisir un nouveau mot de passe :',
      },
    },
    linkIntroduction: 'Ou ouvrez ce lien :',
    footer:
      'Il est valable une seule fois, pendant 15 minutes. Si vous n’avez rien demandé, ignorez cet e-mail.',
  },
};

export function composeChallengeMail(
  { email, purpose, language }: { email: string; purpose: ChallengePurpose; language: Language },
  { code, link }: { code: string; link: string | undefined },
): Mail {
  const { purposes, linkIntroduction, footer } = CHALLENGE_TEXTS[language];
  const { subject, introduction } = purposes[purpose];
  const linkParagraphs = link ? [linkIntroduction, link] : [];
  return { to: email, subject, text: [introduction, code, ...linkParagraphs, footer].join('\n\n') };
}
