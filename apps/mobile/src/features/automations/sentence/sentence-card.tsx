import type { AutomationDraft } from '@home-energy/core/api/automations';
import { triggerSchema, type Trigger } from '@home-energy/core/model/automation';
import { isSchedule } from '@home-energy/core/rules/automations/trigger-types';
import { previewSchedule } from '@home-energy/core/rules/schedules/occurrences';
import { useMemo } from 'react';
import { useHome, useNowMs } from '../../../data/index.ts';
import { Card, Column, Text } from '../../../ui/index.ts';
import { NextRunLine } from '../../automate/parts/next-run-line.tsx';
import { usePhraseContext } from '../../automate/parts/use-phrase-context.ts';
import { buildSentence } from './build-sentence.ts';

function useNextRun(draftTrigger: Trigger) {
  const home = useHome();
  const nowMs = useNowMs();
  return useMemo(() => {
    const trigger = triggerSchema.safeParse(draftTrigger).data;
    return trigger && isSchedule(trigger) ? previewSchedule(trigger, home, nowMs) : null;
  }, [draftTrigger, home, nowMs]);
}

/** An automation or its draft as one sentence, with its next run if that is known. */
export function SentenceCard({ rule }: { rule: AutomationDraft }) {
  const clauses = buildSentence(rule, usePhraseContext());
  const nextRun = useNextRun(rule.trigger);
  return (
    <Card>
      <Column accessible gap="xs">
        {clauses.map(({ keyword, text }) => (
          <Text key={keyword} variant="heading" style={{ fontWeight: '400' }}>
            <Text variant="heading">{keyword}</Text> {text}{' '}
          </Text>
        ))}
      </Column>
      {rule.enabled && nextRun && <NextRunLine nextRun={nextRun} />}
    </Card>
  );
}
