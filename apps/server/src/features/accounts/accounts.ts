import type { Runtime } from '../../runtime/runtime.ts';
import type { Live } from '../live/live.ts';
import { createAccessTokens } from './access-tokens.ts';
import { createChallenges } from './challenges.ts';
import { createCredentials } from './credentials.ts';
import { createSessions } from './sessions.ts';
import { createSignIn } from './sign-in.ts';

export function createAccounts(runtime: Runtime, { live }: { live: Live }) {
  const accessTokens = createAccessTokens(runtime);
  const sessions = createSessions(runtime, { accessTokens, live });
  const challenges = createChallenges(runtime);
  return {
    accessTokens,
    sessions,
    challenges,
    signIn: createSignIn(runtime, { sessions, challenges }),
    credentials: createCredentials(runtime, { sessions, challenges }),
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
