import { getHubStatus, HUB_OFFLINE_GRACE_MS } from '@home-energy/core/api/homes';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useClock, useHomeQuery, useIsOnline } from '../../data/index.ts';
import { Banner, CacheNotice, ConnectionBanner, useFormat } from '../../ui/index.ts';

/** Reports this phone's outage at once, and the hub's after its grace period. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const statusQuery = useHomeQuery(getHubStatus);
  const offlineSince = statusQuery.data?.offlineSince;
  const isLongOutage = useClock(
    (nowMs) => !!offlineSince && nowMs - Date.parse(offlineSince) > HUB_OFFLINE_GRACE_MS,
  );

  if (!isOnline) {
    return (
      <>
        <ConnectionBanner />
        <CacheNotice query={statusQuery} />
      </>
    );
  }
  if (!offlineSince || !isLongOutage) return null;
  return (
    <Banner
      tone="warning"
      icon={Unplug}
      title={t('common.hubUnreachable')}
      message={t('dashboard.hubOfflineSince', { time: formatDateTime(offlineSince) })}
    />
  );
}
