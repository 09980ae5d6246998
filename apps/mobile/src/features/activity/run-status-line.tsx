import type { RunStatus } from '@home-energy/core/model/run';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../data/index.ts';
import { useFormat, type Tone } from '../../ui/index.ts';
import { StatusLine } from '../automate/parts/status-line.tsx';
import { joinPhrases } from '../devices/index.ts';

export const RUN_STATUS_STYLES: Record<RunStatus, { icon: LucideIcon; tone: Tone }> = {
  running: { icon: CircleDashed, tone: 'neutral' },
  ok: { icon: CircleCheck, tone: 'success' },
  partial: { icon: CircleAlert, tone: 'warning' },
  failed: { icon: CircleX, tone: 'danger' },
  cancelled: { icon: CircleMinus, tone: 'neutral' },
  skipped: { icon: CircleMinus, tone: 'neutral' },
};

export function RunStatusLine({ status, detail }: { status: RunStatus; detail?: string }) {
  const { t } = useTranslation();
  const text = joinPhrases([t(`activity.runStatuses.${status}`), detail]);
  return <StatusLine {...RUN_STATUS_STYLES[status]} text={text} />;
}

/** "Partial · 5 min ago" */
export function LastRunLine({ status, startedAt }: { status: RunStatus; startedAt: string }) {
  const { formatAge } = useFormat();
  const age = useClock((nowMs) => formatAge(nowMs - Date.parse(startedAt)));
  return <RunStatusLine status={status} detail={status === 'running' ? undefined : age} />;
}
