import { endAway, getCalendar } from '@home-energy/core/api/calendar';
import { getAwayInstants, type AwayInstants } from '@home-energy/core/rules/schedules/away';
import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import {
  useHome,
  useHomeMutation,
  useHomeQuery,
  useIsOnline,
  useNowMs,
  usePermission,
} from '../../../data/index.ts';
import { Banner, useFormat } from '../../../ui/index.ts';

function getAwayPhase({ startMs, resumeMs, returnMs }: AwayInstants, nowMs: number) {
  if (nowMs < startMs) return 'upcoming';
  if (nowMs < resumeMs) return 'paused';
  return nowMs < returnMs ? 'resumed' : 'over';
}

export function AwayBanner({ showsUpcoming = false }: { showsUpcoming?: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { timezone } = useHome();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const canEdit = usePermission('rules.edit');
  const away = useHomeQuery(getCalendar).data?.away;
  const endMutation = useHomeMutation(endAway);
  if (!away) return null;

  const instants = getAwayInstants(away, timezone);
  const phase = getAwayPhase(instants, nowMs);
  const times = {
    start: formatDateTime(instants.startMs),
    resume: formatDateTime(instants.resumeMs),
    end: formatDateTime(instants.returnMs),
  };
  if (phase === 'over') return null;
  if (phase === 'upcoming') {
    return showsUpcoming && <Banner icon={Luggage} message={t('calendar.away.upcoming', times)} />;
  }

  const endAction = {
    label: t('calendar.away.endNow'),
    disabled: !isOnline,
    loading: endMutation.isPending,
    onPress: () => endMutation.mutate(),
  };
  return (
    <Banner
      icon={Luggage}
      title={t('calendar.away.until', times)}
      message={t(`calendar.away.${phase}`, times)}
      action={canEdit ? endAction : undefined}
    />
  );
}
