import type { NextRun } from '@home-energy/core/model/schedule';
import Clock from 'lucide-react-native/icons/clock';
import { describeNextRun } from './describe-schedule.ts';
import { StatusLine } from './status-line.tsx';
import { usePhraseContext } from './use-phrase-context.ts';

export function NextRunLine({ nextRun }: { nextRun: NextRun }) {
  const text = describeNextRun(nextRun, usePhraseContext());
  return <StatusLine icon={Clock} tone={nextRun.reason ? 'warning' : 'neutral'} text={text} />;
}
