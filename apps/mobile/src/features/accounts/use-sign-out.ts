import { revokeRefreshCookie, signOut } from '@home-energy/core/api/accounts';
import { useEffect, useEffectEvent } from 'react';
import { useApiMutation, useAppSelector, usePreference, useRuntime } from '../../data/index.ts';

/** Only the server can delete a browser's HttpOnly cookie, so an offline sign-out leaves it. */
const LEFTOVER_COOKIE_PREFERENCE = 'accounts.hasLeftoverCookie';

/** Forgets the session and its cache, even if the server cannot be told. */
export function useSignOut() {
  const { session, services } = useRuntime();
  const { mutateAsync, isPending } = useApiMutation(signOut);
  const [, setHasLeftoverCookie] = usePreference(LEFTOVER_COOKIE_PREFERENCE);

  async function signOutHere() {
    await mutateAsync({ body: { everywhere: false } }).catch(() =>
      setHasLeftoverCookie(services.tokenDelivery === 'cookie'),
    );
    await session.end();
  }

  return { signOutHere, isPending };
}

/** Completes an offline sign-out once the server is reachable. Use it only while signed out. */
export function useLeftoverCookieRevocation() {
  const { apiClient } = useRuntime();
  const isReachable = useAppSelector((state) => state.connection.isApiReachable);
  const [hasLeftoverCookie, setHasLeftoverCookie] = usePreference(LEFTOVER_COOKIE_PREFERENCE);

  const revokeCookie = useEffectEvent(async () => {
    await apiClient.callEndpoint(revokeRefreshCookie, {});
    setHasLeftoverCookie(false);
  });

  useEffect(() => {
    if (hasLeftoverCookie && isReachable) revokeCookie().catch(console.warn);
  }, [hasLeftoverCookie, isReachable]);
}
