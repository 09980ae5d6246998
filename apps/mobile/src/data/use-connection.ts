import { getHubStatus } from '@home-energy/core/api/homes';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from './connection-slice.ts';
import { useAppSelector } from './store.ts';
import { useApiQuery } from './use-api-query.ts';
import { useOptionalHome } from './use-home.ts';

export interface Connection {
  /** The server answers, so settings can be saved. */
  canWrite: boolean;
  /** The hub is connected too, so devices can be controlled. */
  canControl: boolean;
  /** Why `canControl` is false, translated. */
  reason: string | undefined;
}

/** Whether the server answers. True while signed out, where only a new attempt can find out. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => !state.session.user || selectIsOnline(state));
}

export function useConnection(): Connection {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const homeId = useOptionalHome()?.id ?? '';
  const hubStatus = useApiQuery(getHubStatus, { params: { homeId } }, { skip: !homeId }).data;

  if (!isOnline) return { canWrite: false, canControl: false, reason: t('common.serverOffline') };
  if (hubStatus?.offlineSince) {
    return { canWrite: true, canControl: false, reason: t('common.hubOffline') };
  }
  return { canWrite: true, canControl: true, reason: undefined };
}
