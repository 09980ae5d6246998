import { failureReasonSchema, type FailureReason } from '@home-energy/core/model/command';
import type { Run, RunSource, StepReason } from '@home-energy/core/model/run';
import type { TFunction } from 'i18next';
import type { PhraseContext } from '../automate/parts/phrase-context.ts';
import { describeCondition } from '../automations/condition-definitions.tsx';
import { describeTrigger } from '../automations/triggers/trigger-definitions.ts';

/** Who or what started a run. */
export function describeRunCause(
  source: RunSource,
  userName: string | null,
  context: PhraseContext,
): string {
  const { t } = context;
  if (source.type === 'automation') {
    return t('activity.triggeredBy', { trigger: describeTrigger(source.trigger, context) });
  }
  return userName === null
    ? t(`activity.causes.${source.type}`)
    : t('activity.launchedBy', { userName });
}

export function describeSkipReason({ skipReason, unmetCondition }: Run, context: PhraseContext) {
  if (!skipReason) return undefined;
  const condition = unmetCondition && describeCondition(unmetCondition, context);
  return context.t(`activity.skipReasons.${skipReason}`, { condition });
}

function isCommandFailure(reason: StepReason): reason is FailureReason | 'timeout' {
  return reason === 'timeout' || failureReasonSchema.safeParse(reason).success;
}

export function describeStepReason(reason: StepReason, t: TFunction): string {
  return isCommandFailure(reason)
    ? t(`devices.failures.${reason}`)
    : t(`activity.stepReasons.${reason}`);
}
