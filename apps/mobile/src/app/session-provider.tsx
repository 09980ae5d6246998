import { getProfile } from '@home-energy/core/api/accounts';
import { listHomes, type Home } from '@home-energy/core/api/homes';
import { useEffect, type PropsWithChildren } from 'react';
import { useApiQuery, useAppSelector, useRuntime } from '../data/index.ts';
import { getAccessKey } from '../data/offline-cache.ts';
import { reloadQueries } from '../data/store.ts';
import { HomeContext } from '../data/use-home.ts';
import { useLiveSocket } from '../data/use-live.ts';
import { UserContext } from '../data/use-user.ts';
import { Spinner } from '../ui/index.ts';

/** Applies profile changes to the stored session, including those made on another phone. */
function useProfileSync(isSignedIn: boolean) {
  const { session } = useRuntime();
  const profile = useApiQuery(getProfile, {}, { skip: !isSignedIn }).data;
  useEffect(() => {
    if (profile) void session.updateUser(profile);
  }, [session, profile]);
}

/** Drops the responses in memory after a reset or a change of access. */
function useReloadOnAccessChange(home: Home | undefined) {
  const { store } = useRuntime();
  const accessKey = home && getAccessKey(home);
  useEffect(() => {
    if (accessKey) return () => void reloadQueries(store, ['all']);
  }, [store, accessKey]);
}

/** Provides the user and the open home, and keeps them live. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { isRestored, user } = useAppSelector((state) => state.session);
  const homeId = useAppSelector((state) => state.preferences.homeId);
  const homesQuery = useApiQuery(listHomes, {}, { skip: !user });
  const home = user ? homesQuery.data?.find(({ id }) => id === homeId) : undefined;

  useLiveSocket(user?.id, homesQuery.data ? (home?.id ?? null) : homeId);
  useProfileSync(user !== null);
  useReloadOnAccessChange(home);

  // A deep link is resolved once, so navigation waits until the home's screens exist.
  const isLoadingHome = user !== null && homeId !== null && !homesQuery.data && !homesQuery.error;
  if (!isRestored || isLoadingHome) return <Spinner />;

  return (
    <UserContext value={user}>
      <HomeContext value={home}>{children}</HomeContext>
    </UserContext>
  );
}
