import type { RunSource } from '@home-energy/core/model/run';
import type { PhraseContext } from '../automate/parts/phrase-context.ts';

export function getSourceName(
  source: RunSource,
  { t, format }: Pick<PhraseContext, 't' | 'format'>,
): string {
  if (source.type === 'away') return t(`activity.away.${source.phase}`);
  if (source.type !== 'routine') return source.name;
  const name = source.mode ? t(`calendar.modes.${source.mode}`) : source.scenarioName;
  return t('calendar.routineName', { name, time: format.formatLocalTime(source.time) });
}
