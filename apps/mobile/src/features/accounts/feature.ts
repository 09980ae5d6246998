import { MAILED_LINK_PATHS } from '@home-energy/core/api/accounts';
import type { Feature } from '../../app/navigation.ts';
import { ChangePasswordScreen } from './change-password-screen.tsx';
import { ConfirmEmailScreen } from './confirm-email-screen.tsx';
import type { MailProofParams } from './mail-proof-flow.tsx';
import { MagicLinkScreen, PasswordResetScreen } from './mail-proof-screens.tsx';
import { ProfileScreen } from './profile-screen.tsx';
import { SignInScreen } from './sign-in-screen.tsx';
import { SignUpScreen } from './sign-up-screen.tsx';

declare module '../../app/navigation.ts' {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    MagicLink: MailProofParams | undefined;
    PasswordReset: MailProofParams | undefined;
    ConfirmEmail: undefined;
    Profile: undefined;
    ChangePassword: undefined;
  }
}

export const accountsFeature: Feature = {
  screens: {
    SignIn: {
      component: SignInScreen,
      title: 'accounts.signIn',
      path: 'sign-in',
      access: 'signed-out',
      headerShown: false,
    },
    SignUp: {
      component: SignUpScreen,
      title: 'accounts.signUp',
      path: 'sign-up',
      access: 'signed-out',
    },
    MagicLink: {
      component: MagicLinkScreen,
      title: 'accounts.magicLink.title',
      path: MAILED_LINK_PATHS['magic-link'],
      access: 'public',
    },
    PasswordReset: {
      component: PasswordResetScreen,
      title: 'accounts.passwordReset.title',
      path: MAILED_LINK_PATHS['password-reset'],
      access: 'public',
    },
    ConfirmEmail: {
      component: ConfirmEmailScreen,
      title: 'accounts.confirmEmail.title',
      path: 'confirm-email',
      access: 'signed-in',
    },
    Profile: {
      component: ProfileScreen,
      title: 'accounts.profile',
      path: 'settings/account/profile',
      access: 'signed-in',
    },
    ChangePassword: {
      component: ChangePasswordScreen,
      title: 'accounts.changePassword.title',
      path: 'settings/account/password',
      access: 'signed-in',
    },
  },
};
