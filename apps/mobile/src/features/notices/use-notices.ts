import { listNotices } from '@home-energy/core/api/notices';
import { MINUTE_MS } from '@home-energy/core/durations';
import { useEffect, useEffectEvent } from 'react';
import { useApiQuery, useClock, useIsOnline } from '../../data/index.ts';

/** The user's notices. No alert arrives while the socket is down, so they are then polled. */
export function useNotices() {
  const query = useApiQuery(listNotices);
  const isOnline = useIsOnline();
  const pollMinute = useClock((nowMs) => (isOnline ? undefined : Math.floor(nowMs / MINUTE_MS)));
  const refetchNotices = useEffectEvent(query.refetch);
  useEffect(() => {
    if (pollMinute !== undefined) refetchNotices();
  }, [pollMinute]);
  return query;
}
